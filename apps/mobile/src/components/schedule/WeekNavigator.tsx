import { addDays, daysBetween, type LocalDate } from '@center/core';
import { memo, type ReactElement } from 'react';

import { IconButton } from '@components/ui/IconButton';
import { Pill } from '@components/ui/Pill';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useToday } from '@hooks/useToday';

const DAYS_WITHOUT_YEAR = 180;

interface Props {
  monday: LocalDate;
  onMove: (days: number) => void;
  onToday: () => void;
}

export const WeekNavigator = memo(function WeekNavigator({
  monday,
  onMove,
  onToday,
}: Props): ReactElement {
  const { t, format } = useWording();
  const sunday = addDays(monday, 6);
  const isNear = Math.abs(daysBetween(useToday(), monday)) < DAYS_WITHOUT_YEAR;

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={t('schedule.previousWeek')}
        onPress={() => onMove(-7)}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2">
        <Text
          variant="strong"
          weight="bold"
          aria-live="polite"
          className="grow basis-20 text-center"
        >
          {isNear ? format.dayRange(monday, sunday) : format.dateRange(monday, sunday)}
        </Text>
        <Touchable onPress={onToday} className="min-w-11 justify-center rounded-xl">
          <Pill label={t('common.today')} />
        </Touchable>
      </View>
      <IconButton icon="chevron-forward" label={t('schedule.nextWeek')} onPress={() => onMove(7)} />
    </View>
  );
});
