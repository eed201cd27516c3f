import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

const SOURCES = {
  camera: { ask: requestCameraPermissionsAsync, open: launchCameraAsync },
  library: { ask: requestMediaLibraryPermissionsAsync, open: launchImageLibraryAsync },
};

/** The addresses of what was chosen, none if cancelled. Not every picker keeps to the limit. */
export async function choosePhotos(
  source: PhotoSource,
  limit: number,
): Promise<string[] | 'denied'> {
  const { ask, open } = SOURCES[source];
  if (!(await ask()).granted) return 'denied';
  const { assets } = await open({ allowsMultipleSelection: limit > 1, selectionLimit: limit });
  return assets?.map(({ uri }) => uri) ?? [];
}
