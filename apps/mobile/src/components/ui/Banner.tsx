import type { ReactElement } from 'react';

import { colors, type Tone } from '@constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Banner({
  message,
  tone = 'warning',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  action,
  testID,
}: Props): ReactElement {
  const ink = `${tone}-ink` as const;
  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-2xl px-3.5"
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      <Icon name={icon} color={ink} />
      <Text variant="label" color={ink} className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} className="min-w-11 max-w-[40%] justify-center">
          <Text variant="label" weight="bold" color={ink} className="text-center underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
