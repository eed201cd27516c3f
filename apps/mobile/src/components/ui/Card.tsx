import type { ReactElement } from 'react';

import { shadows } from '@constants/theme';

import { Touchable } from './Touchable';
import { View, type ViewProps } from './View';

interface Props extends Pick<ViewProps, 'children' | 'className' | 'testID'> {
  /** The colour of a stripe along the top. */
  stripe?: string;
  /** Drops the padding and the gap between children. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({ stripe, flush, className = '', children, ...rest }: Props): ReactElement {
  const Surface = rest.onPress ? Touchable : View;
  return (
    <Surface
      className={`overflow-hidden rounded-3xl bg-white ${flush ? '' : 'gap-3 p-4'} ${className}`}
      style={shadows.card}
      {...rest}
    >
      {stripe !== undefined && (
        <View className="absolute inset-x-0 top-0 h-1.5" style={{ backgroundColor: stripe }} />
      )}
      {children}
    </Surface>
  );
}
