import { colors } from '@constants/theme';
import { JPEG_QUALITY, uploadSize } from '@utils/photoSize';

/** Expo's manipulator resizes in JavaScript on the web, and turns what is transparent black. */
export async function encodeForUpload(uri: string, longestSide: number): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const { width, height } = uploadSize(image, longestSide);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas to draw on.');
  pen.fillStyle = colors.white;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return URL.createObjectURL(jpeg);
}
