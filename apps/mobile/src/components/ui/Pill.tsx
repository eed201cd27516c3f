import type { ReactElement } from 'react';

import { colors, type Tone } from '@constants/theme';

import { Text } from './Text';
import { View } from './View';

interface Props {
  label: string;
  tone?: Tone;
  className?: string;
  testID?: string;
}

export function Pill({ label, tone = 'brand', className = '', testID }: Props): ReactElement {
  return (
    <View
      testID={testID}
      className={`max-w-full rounded-full px-2.5 py-1 ${className}`}
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      <Text variant="caption" weight="semibold" color={`${tone}-ink`}>
        {label}
      </Text>
    </View>
  );
}
