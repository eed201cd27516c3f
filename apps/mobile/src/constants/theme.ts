/** Every colour of the app. Tailwind's palette is this object, so `bg-brand` is `colors.brand`. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  canvas: '#E2E2EF',
  inset: '#F9FAFB',
  line: '#E5E7EB',
  faded: '#C4C8D0',
  outline: '#858C9A',
  placeholder: '#6B7280',
  muted: '#4B5563',
  ink: '#111827',

  brand: '#0F766E',
  'brand-ink': '#115E59',
  'brand-deep': '#134E4A',
  'brand-soft': '#CCFBF1',
  'brand-wash': '#F0FDFA',
  'brand-glow': '#14B8A6',

  success: '#15803D',
  'success-ink': '#166534',
  'success-soft': '#DCFCE7',
  warning: '#B45309',
  'warning-ink': '#854D0E',
  'warning-soft': '#FEF9C3',
  danger: '#B91C1C',
  'danger-ink': '#991B1B',
  'danger-soft': '#FEE2E2',
  info: '#2563EB',
  'info-ink': '#1E40AF',
  'info-soft': '#DBEAFE',
  accent: '#7C3AED',
  'accent-ink': '#5B21B6',
  'accent-soft': '#EDE9FE',
  neutral: '#4B5563',
  'neutral-ink': '#374151',
  'neutral-soft': '#F3F4F6',
} as const;

export type ColorName = keyof typeof colors;

/** Each tone has a fill that carries white text, a soft ground, and an ink that reads on it. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'accent' | 'neutral';

/** What staff can choose from for a discipline. */
export const disciplineColors = [
  { name: 'blue', color: '#2563EB' },
  { name: 'red', color: '#DC2626' },
  { name: 'amber', color: '#B45309' },
  { name: 'purple', color: '#9333EA' },
  { name: 'teal', color: '#0F766E' },
  { name: 'pink', color: '#BE185D' },
  { name: 'green', color: '#4D7C0F' },
  { name: 'navy', color: '#1E3A8A' },
  { name: 'black', color: '#1F2937' },
] as const;

export const shadows = {
  card: { boxShadow: `0 3px 10px ${colors['brand-glow']}1F` },
  raised: { boxShadow: `0 4px 12px ${colors['brand-glow']}59` },
  bar: { boxShadow: `0 -3px 12px ${colors['brand-glow']}29` },
  overlay: { boxShadow: `0 8px 24px ${colors.ink}33` },
} as const;

/** Classes that centre content on a wide window. */
export const columns = {
  regular: 'mx-auto w-full max-w-2xl',
  wide: 'mx-auto w-full max-w-5xl',
} as const;
