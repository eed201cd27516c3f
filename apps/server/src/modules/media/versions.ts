import { MAX_PHOTO_SIDE } from '@center/core';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

import { Refusal } from '../../refusal';

const SMALL_SIDE = 720;
const MAX_INPUT_SIDE = 16_384;
/** A plain JPEG or PNG is decoded a strip at a time; the others are held in memory whole. */
const MAX_MEGAPIXELS = { streamed: 52, whole: 17 };
/** Told by their first bytes, so that no other decoder ever sees an upload. */
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

/** No upload is ever decoded twice, so the cache would only hold memory. */
sharp.cache(false);
const inTurn = pLimit(1);

export interface PhotoVersions {
  full: Buffer;
  /** For lists and avatars. */
  small: Buffer;
}

function requireBoundedSize({ width, height, format, isProgressive }: Metadata): void {
  const limit = MAX_MEGAPIXELS[isProgressive || format === 'webp' ? 'whole' : 'streamed'];
  if (width * height <= limit * 1e6 && Math.max(width, height) <= MAX_INPUT_SIDE) return;
  throw new Refusal(
    'too_large',
    `The image is ${width}×${height}. The limit is ${limit} megapixels, and ${MAX_INPUT_SIDE} pixels a side.`,
  );
}

/** Upright, in sRGB and on white. Sharp writes no metadata unless asked, so the GPS position goes. */
function toJpeg(image: Buffer, side: number): Promise<Buffer> {
  // Many cameras write files that make the decoder warn, and that look fine.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

function refuseDamaged(): never {
  throw new Refusal('invalid_image', 'The image is damaged or incomplete.');
}

/** Only pixels that we decoded and encoded again are ever stored. */
export async function versionsOf(upload: Buffer): Promise<PhotoVersions> {
  if (!JPEG_PNG_OR_WEBP.test(upload.toString('latin1', 0, 12))) {
    throw new Refusal('invalid_image', 'Send a JPEG, PNG or WebP. Export a HEIC photo as JPEG.');
  }
  const header = sharp(upload, { failOn: 'error', limitInputPixels: false }).metadata();
  requireBoundedSize(await header.catch(refuseDamaged));
  return inTurn(async () => {
    const full = await toJpeg(upload, MAX_PHOTO_SIDE).catch(refuseDamaged);
    return { full, small: await toJpeg(full, SMALL_SIDE) };
  });
}
