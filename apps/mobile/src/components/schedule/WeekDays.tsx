import { localDate, weekDates, type LocalDate } from '@center/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useCenter } from '@hooks/useCenter';
import { useFormat } from '@hooks/useFormat';
import { useWeek } from '@hooks/useSchedule';
import { useToday } from '@hooks/useToday';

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
  monday: LocalDate;
  selected?: LocalDate;
  onSelect: (day: LocalDate) => void;
}

/** Monday to Sunday, with a dot on each day on which I have a booking. */
export function WeekDays({ monday, selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const zone = useCenter().time_zone;
  const bookedDays = (useWeek(monday).data?.sessions ?? [])
    .filter(({ my_booking }) => my_booking)
    .map(({ starts_at }) => localDate(starts_at, zone));

  function lookOf(day: LocalDate): keyof typeof LOOKS {
    if (day === selected) return 'selected';
    if (day === today) return 'today';
    return day < today ? 'past' : 'ahead';
  }

  return (
    <ChoiceGroup label={t('schedule.day')} className="flex-row">
      {weekDates(monday).map((day) => {
        const look = LOOKS[lookOf(day)];
        const isBooked = bookedDays.includes(day);
        return (
          <Touchable
            key={day}
            testID={`day-${day}`}
            role="radio"
            aria-checked={day === selected}
            aria-current={day === today ? 'date' : undefined}
            aria-label={
              isBooked ? t('schedule.bookedDay', { day: format.day(day) }) : format.day(day)
            }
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
      })}
    </ChoiceGroup>
  );
}
