/**
 * The belt knot on a 96-unit square, back to front. Each shape is filled with the ink and outlined
 * with the ground, which parts it from those behind. scripts/render-brand.ts draws the icons from it.
 */
export const BRAND_MARK = {
  viewBox: '0 0 96 96',
  gap: 2.6,
  shapes: [
    'M5 25.5Q48 35.5 91 25.5V41Q48 51 5 41Z',
    'M38 38L51 47Q40 61 30 79L15.5 71Q25 53 38 38Z',
    'M58 34L45 45Q58 61 67 79L81.5 71Q72 51 58 34Z',
    'M61.6 69L76.3 61L79 66L64.4 74Z',
    'M34 33L62.5 34Q64.5 45 60.5 53.5Q59 56.5 56 55L34.5 45Z',
    'M35.5 29L55 20.5Q58 19.3 59.5 22.3Q62.5 28 63 35L34.5 45Q32 38 33 32.5Q33.5 30 35.5 29Z',
  ],
} as const;
