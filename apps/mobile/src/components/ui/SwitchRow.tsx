import type { ReactElement } from 'react';
import { Platform, Pressable, Switch, type SwitchProps } from 'react-native';

import { colors, type Tone } from '@constants/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { View } from './View';

/** A phone's own switch has its size, and dims when it is disabled. */
const webLook = (disabled?: boolean): SwitchProps | undefined =>
  Platform.select({
    web: {
      activeThumbColor: colors.white,
      style: { width: 48, height: 26, opacity: disabled ? 0.4 : 1 },
    },
  });

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function SwitchRow({ label, hint, icon, tone, ...toggle }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {/* The text widens the target for a thumb; keyboards and screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="min-h-11 flex-1 justify-center"
        onPress={toggle.disabled ? undefined : () => toggle.onValueChange(!toggle.value)}
      >
        <ListRow title={label} subtitle={hint} icon={icon} tone={tone} />
      </Pressable>
      <Switch
        aria-label={label}
        trackColor={{ false: colors.outline, true: colors.brand }}
        thumbColor={colors.white}
        {...webLook(toggle.disabled)}
        {...toggle}
      />
    </View>
  );
}
