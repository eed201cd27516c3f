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
    'M36 30L62 43.5L57.5 52Q56 54.5 53 53.5L35 45Z',
    'M34 31.5L55 21.5Q58 20 59.5 23Q63.5 31 63 39L42 52.5Q39 54.5 37.5 51Q33.5 42 34 31.5Z',
  ],
} as const;
