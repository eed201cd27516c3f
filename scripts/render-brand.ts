// Draws every icon of the app from the belt knot: npx tsx scripts/render-brand.ts
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

import { BRAND_MARK } from '../apps/mobile/src/constants/brandMark';
import { colors } from '../apps/mobile/src/constants/theme';

interface Picture {
  file: string;
  pixels: number;
  /** The mark's share of the width. Launchers crop adaptive and maskable icons to a circle. */
  scale: number;
  /** The corner radius of the teal ground, out of 100. Without one, there is no ground. */
  radius?: number;
}

const PICTURES: Picture[] = [
  { file: 'assets/brand/icon.png', pixels: 1024, scale: 0.78, radius: 0 },
  { file: 'assets/brand/knot.png', pixels: 1024, scale: 0.54 },
  { file: 'assets/brand/notification.png', pixels: 96, scale: 1 },
  { file: 'assets/brand/favicon.png', pixels: 96, scale: 0.9, radius: 22 },
  { file: 'public/icons/apple-touch-icon.png', pixels: 180, scale: 0.78, radius: 0 },
  { file: 'public/icons/icon-192.png', pixels: 192, scale: 0.78, radius: 22 },
  { file: 'public/icons/icon-512.png', pixels: 512, scale: 0.78, radius: 22 },
  { file: 'public/icons/maskable-512.png', pixels: 512, scale: 0.68, radius: 0 },
];

// The mark is a mask, so that the gaps between its folds are see-through where there is no ground.
function svgOf({ pixels, scale, radius }: Picture): string {
  const [side, margin] = [100 * scale, 50 * (1 - scale)];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <mask id="knot">
      <svg x="${margin}" y="${margin}" width="${side}" height="${side}" viewBox="${BRAND_MARK.viewBox}"
        fill="white" stroke="black" stroke-width="${BRAND_MARK.gap}" stroke-linejoin="round">
        ${BRAND_MARK.shapes.map((shape) => `<path d="${shape}"/>`).join('')}
      </svg>
    </mask>
    ${radius === undefined ? '' : `<rect width="100" height="100" rx="${radius}" fill="${colors.brand}"/>`}
    <rect width="100" height="100" fill="${colors.white}" mask="url(#knot)"/>
  </svg>`;
}

for (const picture of PICTURES) {
  const path = join(import.meta.dirname, '../apps/mobile', picture.file);
  await mkdir(dirname(path), { recursive: true });
  await sharp(Buffer.from(svgOf(picture)))
    .png({ palette: true })
    .toFile(path);
}
