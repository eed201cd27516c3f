import type { ReactElement } from 'react';

import { colors, type Tone } from '@constants/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { View } from './View';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  testID?: string;
}

/** Reads on the canvas and inside a card. */
export function EmptyState({
  icon,
  title,
  hint,
  tone = 'brand',
  action,
  testID,
}: Props): ReactElement {
  return (
    <View testID={testID} className="items-center gap-2 px-4 py-8">
      <View
        className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full"
        style={{ backgroundColor: colors[`${tone}-soft`] }}
      >
        <Icon name={icon} size={32} color={tone} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" className="w-full max-w-xs text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 max-w-full" />}
    </View>
  );
}
