import { classEnd } from '@center/core';
import type { ReactElement } from 'react';

import { ActionBar } from '@components/booking/ActionBar';
import { AttendeeCard } from '@components/booking/AttendeeCard';
import { ClassFacts } from '@components/booking/ClassFacts';
import { ClassStaffCard } from '@components/staff/ClassStaffCard';
import { DetailHeader } from '@components/ui/DetailHeader';
import { Pill } from '@components/ui/Pill';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';
import { useClass } from '@hooks/useSchedule';
import type { ScreenProps } from '@routes/defineScreen';

export function ClassDetailScreen({ route }: ScreenProps<{ id: string }>): ReactElement {
  const { t, format } = useWording();
  const lookOf = useDisciplineLook();
  const { session, detail } = useClass(route.params.id);

  if (!session) {
    return (
      <Screen header={<DetailHeader title={t('schedule.class')} />}>
        <QueryView query={detail}>{() => null}</QueryView>
      </Screen>
    );
  }

  const header = (
    <DetailHeader
      title={lookOf(session.discipline_id).name}
      subtitle={`${format.day(session.starts_at)} · ${format.timeRange(session.starts_at, classEnd(session))}`}
      badge={<Pill label={t(`common.level.${session.level}`)} />}
    />
  );
  return (
    <Screen
      key={session.id}
      header={header}
      footer={<ActionBar session={session} />}
      onRefresh={detail.refetch}
    >
      <ClassFacts session={session} />
      <ClassStaffCard session={session} />
      {session.status === 'scheduled' && <AttendeeCard session={session} detail={detail} />}
    </Screen>
  );
}
