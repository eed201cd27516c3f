import { colors } from '@constants/theme';

export interface Shades {
  /** The colour as staff chose it, for stripes and dots. */
  color: string;
  soft: string;
  /** Reads on `soft` and on light grey, and carries white text, whichever colour was chosen. */
  ink: string;
}

const AA_CONTRAST = 4.5;

function channelsOf(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}

function mix(hex: string, grey: number, share: number): string {
  const mixed = channelsOf(hex).map((channel) => Math.floor(channel + (grey - channel) * share));
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(light: string, dark: string): number {
  return (luminance(light) + 0.05) / (luminance(dark) + 0.05);
}

function computeShades(color: string): Shades {
  const soft = mix(color, 255, 0.85);
  let ink = color;
  const grounds = [soft, colors['neutral-soft']];
  while (grounds.some((ground) => contrast(ground, ink) < AA_CONTRAST)) ink = mix(ink, 0, 0.08);
  return { color, soft, ink };
}

const known: Record<string, Shades> = {};

export function shadesOf(color: string): Shades {
  return (known[color] ??= computeShades(color));
}
