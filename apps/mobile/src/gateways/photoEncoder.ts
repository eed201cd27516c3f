import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, uploadSize } from '@utils/photoSize';

/** Always encodes anew: a picker can hand over HEIC, with the position where it was taken. */
export async function encodeForUpload(uri: string, longestSide: number): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  // Measured once decoded, since a picker may report the sides from before rotation.
  const upright = await editor.renderAsync();
  const resized = await editor.resize(uploadSize(upright, longestSide)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const bitmap of [upright, resized, editor]) bitmap.release();
  return saved.uri;
}
