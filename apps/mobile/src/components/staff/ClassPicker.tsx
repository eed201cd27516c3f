import { addDays, localDate, MINUTE, weekStart, type LocalDate } from '@center/core';
import type { ScheduledClass } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { StandingPill } from '@components/schedule/StandingPill';
import { IconButton } from '@components/ui/IconButton';
import { ListRow } from '@components/ui/ListRow';
import { Pill } from '@components/ui/Pill';
import { QueryView } from '@components/ui/QueryView';
import { Skeleton } from '@components/ui/Skeleton';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { colors } from '@constants/theme';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useNow } from '@hooks/useNow';
import { useWeek } from '@hooks/useSchedule';
import { isOver } from '@utils/standing';

interface RowProps {
  session: ScheduledClass;
  now: number;
  onPress: () => void;
}

function ClassRow({ session, now, onPress }: RowProps): ReactElement {
  const { t, format } = useWording();
  const { name, color } = useDisciplineLook()(session.discipline_id);
  const { capacity, spots_left, waitlist_count } = session;
  const over = isOver(session, now);
  const taken = t('staff.taken', { taken: capacity - spots_left, capacity });

  return (
    <ListRow
      title={name}
      subtitle={`${session.coach_name} · ${session.status === 'cancelled' ? session.room : taken}`}
      leading={
        <>
          <Text variant="strong" color={over ? 'muted' : 'ink'} className="min-w-12">
            {format.time(session.starts_at)}
          </Text>
          <View
            className="h-9 w-1 rounded-full"
            style={{ backgroundColor: over ? colors.faded : color }}
          />
        </>
      }
      trailing={
        session.status === 'cancelled' ? (
          <StandingPill standing="cancelled" />
        ) : (
          waitlist_count > 0 && (
            <Pill tone="warning" label={t('staff.waiting', { number: waitlist_count })} />
          )
        )
      }
      onPress={onPress}
    />
  );
}

interface Props {
  day: LocalDate;
  onDayChange: (day: LocalDate) => void;
  onPick: (classId: string) => void;
}

/** One day's classes to choose from, with arrows to the days around it. */
export function ClassPicker({ day, onDayChange, onPick }: Props): ReactElement {
  const { t, format } = useWording();
  const zone = useCenter().time_zone;
  const now = useNow(MINUTE);
  const week = useWeek(weekStart(day));

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite" className="flex-1">
          {t('staff.hub.classesOf', { day: format.relativeDay(day, now) })}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('staff.hub.previousDay')}
          onPress={() => onDayChange(addDays(day, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('staff.hub.nextDay')}
          onPress={() => onDayChange(addDays(day, 1))}
        />
      </View>
      <QueryView query={week} skeleton={<Skeleton className="h-24 rounded-2xl" />}>
        {({ sessions }) => {
          const classes = sessions.filter(({ starts_at }) => localDate(starts_at, zone) === day);
          if (classes.length === 0) return <Text color="muted">{t('schedule.emptyDay')}</Text>;
          return classes.map((session) => (
            <ClassRow
              key={session.id}
              session={session}
              now={now}
              onPress={() => onPick(session.id)}
            />
          ));
        }}
      </QueryView>
    </>
  );
}
