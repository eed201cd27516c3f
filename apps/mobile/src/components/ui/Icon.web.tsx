import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';

import { colors } from '@constants/theme';

import type { IconProps } from './Icon';

export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  return (
    <span aria-hidden className="icon" style={{ fontSize: size, color: colors[color] }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
