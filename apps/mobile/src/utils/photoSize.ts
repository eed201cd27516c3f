interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.85;

/** The size to upload a photo at: the same shape, never larger than it was. */
export function uploadSize({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
