import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { colors, type ColorName } from '@constants/theme';

import { View } from './View';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative. Its box holds the space while the icon font loads. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'ink',
}: IconProps): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
});
