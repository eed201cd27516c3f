/** React Native's FormData takes a description of the file and streams it from disk. */
export async function photoFile(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
