import type { ReactElement } from 'react';

import { colors, type ColorName } from '@constants/theme';

import { BareText, type BareTextProps } from './BareText';

const WEIGHTS = { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  display: { size: 'text-3xl', weight: 'bold', color: 'ink' },
  title: { size: 'text-2xl', weight: 'bold', color: 'ink' },
  heading: { size: 'text-lg leading-6', weight: 'bold', color: 'ink' },
  body: { size: 'text-base', weight: 'regular', color: 'ink' },
  strong: { size: 'text-base', weight: 'semibold', color: 'ink' },
  label: { size: 'text-sm', weight: 'semibold', color: 'ink' },
  small: { size: 'text-sm', weight: 'regular', color: 'muted' },
  caption: { size: 'text-xs', weight: 'regular', color: 'muted' },
} as const;

interface Props extends BareTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  color?: ColorName;
}

/** Size, weight and colour are props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = VARIANTS[variant].color,
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <BareText
      className={`font-sans ${VARIANTS[variant].size} ${WEIGHTS[weight]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...rest}
    />
  );
}
