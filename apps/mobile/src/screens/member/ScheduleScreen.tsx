import { addDays, weekStart, type LocalDate } from '@center/core';
import { useScrollToTop } from '@react-navigation/native';
import { Activity, useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ClassesOf, type ScheduleView } from '@components/schedule/ClassesOf';
import { DatePager } from '@components/schedule/DatePager';
import { DayClasses } from '@components/schedule/DayClasses';
import { DisciplineFilter } from '@components/schedule/DisciplineFilter';
import { AXIS_WIDTH } from '@components/schedule/GridHours';
import { LastUpdated } from '@components/schedule/LastUpdated';
import { WeekDays } from '@components/schedule/WeekDays';
import { WeekGrid } from '@components/schedule/WeekGrid';
import { WeekNavigator } from '@components/schedule/WeekNavigator';
import { ZoneNotice } from '@components/schedule/ZoneNotice';
import { ListHeader } from '@components/ui/ListHeader';
import { Screen } from '@components/ui/Screen';
import { Segmented } from '@components/ui/Segmented';
import { Skeleton } from '@components/ui/Skeleton';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useNeighbouringWeeks, useWeek } from '@hooks/useSchedule';
import { useToday } from '@hooks/useToday';

export function ScheduleScreen(): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const [view, setView] = useState<ScheduleView>('day');
  const [disciplineId, setDisciplineId] = useState<string | null>(null);
  // Until a day is chosen, the schedule follows today across midnight.
  const [chosenDay, setChosenDay] = useState<LocalDate | null>(null);
  const day = chosenDay ?? today;
  const monday = weekStart(day);
  const week = useWeek(monday);
  const scrollRef = useRef<ScrollView>(null);
  useNeighbouringWeeks(monday);
  useScrollToTop(scrollRef);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [chosenDay, view]);

  const move = useCallback(
    (days: number) => setChosenDay((chosen) => addDays(chosen ?? today, days)),
    [today],
  );
  const showDay = useCallback((date: LocalDate) => {
    setChosenDay(date);
    setView('day');
  }, []);
  const showToday = useCallback(() => setChosenDay(null), []);

  const choice = {
    disciplineId,
    onClearFilter: () => setDisciplineId(null),
    onSelectDay: showDay,
  };
  const views = [
    { value: 'day', label: t('schedule.day') },
    { value: 'week', label: t('schedule.week') },
  ] as const;

  return (
    <Screen wide sticky={[1]} scrollRef={scrollRef} onRefresh={week.refetch}>
      <View className="gap-3">
        <ListHeader
          icon="calendar"
          title={t('schedule.title')}
          trailing={
            <Segmented label={t('schedule.view')} options={views} value={view} onChange={setView} />
          }
        >
          <WeekNavigator monday={monday} onMove={move} onToday={showToday} />
          {view === 'day' && (
            <DatePager testID="week-strip" date={monday} step={7} onTurn={move} className="-my-1">
              {(date) => (
                <View className="-mx-3 min-[380px]:mx-0">
                  <WeekDays monday={date} selected={day} onSelect={showDay} />
                </View>
              )}
            </DatePager>
          )}
          <ZoneNotice />
        </ListHeader>
        <LastUpdated query={week} />
        <DisciplineFilter value={disciplineId} onChange={setDisciplineId} />
      </View>
      <View className={view === 'week' ? 'rounded-t-3xl bg-white px-1 pb-0.5 pt-2' : ''}>
        {view === 'week' && (
          <View style={{ marginLeft: AXIS_WIDTH }}>
            <WeekDays monday={monday} onSelect={showDay} />
          </View>
        )}
      </View>
      {/* The other view is kept up to date in the background, so that switching only paints it. */}
      <Activity mode={view === 'day' ? 'visible' : 'hidden'}>
        <DatePager
          testID="day-classes"
          date={day}
          step={1}
          onTurn={move}
          className="-my-3 grow pb-3"
        >
          {(date) => (
            <ClassesOf {...choice} view="day" date={date}>
              {(sessions) => <DayClasses sessions={sessions} />}
            </ClassesOf>
          )}
        </DatePager>
      </Activity>
      <Activity mode={view === 'week' ? 'visible' : 'hidden'}>
        <View className="-mt-3 grow overflow-hidden rounded-b-3xl bg-white px-1 pb-4">
          <DatePager
            testID="week-classes"
            date={monday}
            step={7}
            onTurn={move}
            className="grow pt-2.5"
          >
            {(date) => (
              <ClassesOf
                {...choice}
                view="week"
                date={date}
                skeleton={<Skeleton className="mx-3 h-80 rounded-2xl" />}
              >
                {(sessions) => <WeekGrid monday={date} sessions={sessions} />}
              </ClassesOf>
            )}
          </DatePager>
        </View>
      </Activity>
    </Screen>
  );
}
