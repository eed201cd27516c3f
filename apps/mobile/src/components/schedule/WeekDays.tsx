import { localDate, weekDates, type LocalDate } from '@center/core';
import type { ReactElement } from 'react';

import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useWeek } from '@hooks/useSchedule';
import { useToday } from '@hooks/useToday';

import { DayButton } from './DayButton';

interface Props {
  monday: LocalDate;
  selected?: LocalDate;
  onSelect: (day: LocalDate) => void;
}

/** Monday to Sunday, with a dot on each day on which I have a booking. */
export function WeekDays({ monday, selected, onSelect }: Props): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const zone = useCenter().time_zone;
  const bookedDays = (useWeek(monday).data?.sessions ?? [])
    .filter(({ my_booking }) => my_booking)
    .map(({ starts_at }) => localDate(starts_at, zone));

  return (
    <ChoiceGroup label={t('schedule.day')} className="flex-row">
      {weekDates(monday).map((day, weekday) => (
        <DayButton
          key={weekday}
          day={day}
          today={today}
          isSelected={day === selected}
          isBooked={bookedDays.includes(day)}
          onSelect={onSelect}
        />
      ))}
    </ChoiceGroup>
  );
}
