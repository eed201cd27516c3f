import type { LocalDate } from '@center/core';
import { memo, type ReactElement } from 'react';

import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';

const LOOKS = {
  selected: { box: 'bg-brand', weekday: 'white', number: 'white', dot: 'bg-white' },
  today: { box: 'bg-brand-soft', weekday: 'brand-ink', number: 'brand-ink', dot: 'bg-brand' },
  past: { box: '', weekday: 'placeholder', number: 'placeholder', dot: 'bg-outline' },
  ahead: { box: '', weekday: 'muted', number: 'ink', dot: 'bg-brand' },
} as const;

/** Seven columns share the screen's width, so their text keeps its size. */
const WEEKDAY_SIZE = { fontSize: 12, lineHeight: 16 };
const NUMBER_SIZE = { fontSize: 17, lineHeight: 22 };

interface Props {
  day: LocalDate;
  today: LocalDate;
  isSelected: boolean;
  isBooked: boolean;
  onSelect: (day: LocalDate) => void;
}

function lookOf({ day, today, isSelected }: Props): keyof typeof LOOKS {
  if (isSelected) return 'selected';
  if (day === today) return 'today';
  return day < today ? 'past' : 'ahead';
}

export const DayButton = memo(function DayButton(props: Props): ReactElement {
  const { day, today, isSelected, isBooked, onSelect } = props;
  const { t, format } = useWording();
  const look = LOOKS[lookOf(props)];

  return (
    <Touchable
      testID={`day-${day}`}
      role="radio"
      aria-checked={isSelected}
      aria-current={day === today ? 'date' : undefined}
      aria-label={isBooked ? t('schedule.bookedDay', { day: format.day(day) }) : format.day(day)}
      onPress={() => onSelect(day)}
      className={`flex-1 items-center rounded-xl py-[6px] ${look.box}`}
    >
      <Text color={look.weekday} maxFontSizeMultiplier={1.2} style={WEEKDAY_SIZE}>
        {format.shortWeekday(day)}
      </Text>
      <Text weight="bold" color={look.number} maxFontSizeMultiplier={1.4} style={NUMBER_SIZE}>
        {Number(day.slice(-2))}
      </Text>
      <View className={`h-[6px] w-[6px] rounded-full ${isBooked ? look.dot : ''}`} />
    </Touchable>
  );
});
