import { LOCALE_TAGS } from '@center/core/language';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { colors } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import { useLocale } from '@stores/language.store';

export interface WallClockProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. A browser gives an empty text while it is half typed. */
  value: string;
  onChange: (value: string) => void;
  invalid: boolean;
  disabled?: boolean;
  ref?: Ref<HTMLInputElement>;
}

const MONDAY = 1;

/**
 * The system's picker. It runs in UTC, where clocks never change, so that what it shows is the
 * center's wall time whatever the phone's zone.
 */
export function WallClockInput(props: WallClockProps): ReactElement {
  const { mode, label, value, onChange, invalid, disabled } = props;
  const { format } = useWording();
  const locale = useLocale();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: new Date(isDate ? `${value}T12:00Z` : `2000-01-01T${value}Z`),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, picked: Date) =>
      onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'ios') {
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          display="compact"
          locale={LOCALE_TAGS[locale]}
          themeVariant="light"
          accentColor={colors.brand}
          disabled={disabled}
        />
      </View>
    );
  }

  const shown = isDate ? format.shortDay(value) : value;
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      disabled={disabled}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour: true, firstDayOfWeek: MONDAY })
      }
      className={`bg-inset flex-row items-center gap-2 rounded-xl border px-3.5 py-3 ${invalid ? 'border-danger' : 'border-outline'}`}
    >
      <Text color={disabled ? 'muted' : 'ink'} className="flex-1">
        {shown}
      </Text>
      <Icon name={isDate ? 'calendar' : 'time'} color="muted" />
    </Touchable>
  );
}
