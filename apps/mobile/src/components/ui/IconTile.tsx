import type { ReactElement } from 'react';

import { colors, type Tone } from '@constants/theme';

import { Icon, type IconName } from './Icon';
import { View } from './View';

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'brand' }: Props): ReactElement {
  return (
    <View
      className="h-[40px] w-[40px] items-center justify-center rounded-xl"
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      <Icon name={icon} color={tone} />
    </View>
  );
}
