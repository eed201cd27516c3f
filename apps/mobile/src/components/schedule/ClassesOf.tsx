import { addDays, localDate, weekStart, type LocalDate } from '@center/core';
import type { ScheduledClass } from '@center/core/contracts';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useOnline } from '@hooks/useOnline';
import { useWeek } from '@hooks/useSchedule';

export type ScheduleView = 'day' | 'week';

interface Props {
  view: ScheduleView;
  date: LocalDate;
  disciplineId: string | null;
  onClearFilter: () => void;
  onSelectDay: (day: LocalDate) => void;
  skeleton?: ReactNode;
  children: (sessions: ScheduledClass[]) => ReactNode;
}

/** The classes of a day or a week that pass the filter, or the reason why there are none. */
export function ClassesOf({
  view,
  date,
  disciplineId,
  onClearFilter,
  onSelectDay,
  skeleton,
  children,
}: Props): ReactNode {
  const { t, format } = useWording();
  const online = useOnline();
  const zone = useCenter().time_zone;
  const lookOf = useDisciplineLook();
  const week = useWeek(weekStart(date));
  const sessions = week.data?.sessions;

  const { all, shown } = useMemo(() => {
    const all = (sessions ?? []).filter(
      (one) => view === 'week' || localDate(one.starts_at, zone) === date,
    );
    return {
      all,
      shown: disciplineId ? all.filter((one) => one.discipline_id === disciplineId) : all,
    };
  }, [sessions, view, date, disciplineId, zone]);

  function nothingShown(): ReactElement {
    if (disciplineId && all.length > 0) {
      const discipline = lookOf(disciplineId).name;
      return (
        <EmptyState
          icon="funnel"
          title={t(view === 'day' ? 'schedule.filteredDay' : 'schedule.filteredWeek', {
            discipline,
          })}
          hint={t('schedule.otherClasses', { count: all.length })}
          action={{ label: t('schedule.clearFilter'), onPress: onClearFilter }}
        />
      );
    }
    if (view === 'week') return <EmptyState icon="cafe" title={t('schedule.emptyWeek')} />;

    const next =
      sessions?.map((one) => localDate(one.starts_at, zone)).find((day) => day > date) ??
      addDays(weekStart(date), 7);
    const action = {
      label: t('schedule.goToDay', { day: format.weekday(next) }),
      onPress: () => onSelectDay(next),
    };
    return <EmptyState icon="cafe" title={t('schedule.emptyDay')} action={action} />;
  }

  if (!sessions && !online) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('schedule.notDownloaded')}
        hint={t('schedule.notDownloadedHint')}
      />
    );
  }
  return (
    <QueryView query={week} skeleton={skeleton}>
      {() => (shown.length > 0 ? children(shown) : nothingShown())}
    </QueryView>
  );
}
