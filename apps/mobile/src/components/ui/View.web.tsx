import type { ComponentProps, ReactElement } from 'react';

import { cssOf } from '@utils/cssOf';

import type { ViewProps } from './View';

export function View({
  className = '',
  style,
  testID,
  accessible,
  accessibilityIgnoresInvertColors,
  ...shared
}: ViewProps): ReactElement {
  return (
    <div
      className={`view ${className}`}
      style={cssOf(style)}
      data-testid={testID}
      {...(shared as ComponentProps<'div'>)}
    />
  );
}
