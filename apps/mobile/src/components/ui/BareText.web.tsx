import type { ReactElement } from 'react';

import { cssOf } from '@utils/cssOf';

import type { BareTextProps } from './BareText';

/** The style below puts the true number of lines in place of the class's two. */
function clampTo(lines: number | undefined): string {
  if (lines === undefined) return '';
  return lines === 1 ? 'max-w-full truncate' : 'line-clamp-2 max-w-full';
}

export function BareText({
  className,
  style,
  testID,
  numberOfLines,
  selectable,
  adjustsFontSizeToFit,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...shared
}: BareTextProps): ReactElement {
  return (
    <div
      dir="auto"
      className={`bare-text ${clampTo(numberOfLines)} ${className}`}
      style={{ ...cssOf(style), WebkitLineClamp: numberOfLines }}
      data-testid={testID}
      aria-level={shared.role === 'heading' ? 1 : undefined}
      {...shared}
    />
  );
}
