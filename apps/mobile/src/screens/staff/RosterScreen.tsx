import { classEnd } from '@center/core';
import type { ReactElement } from 'react';

import { AddMember } from '@components/roster/AddMember';
import { ClassActions } from '@components/roster/ClassActions';
import { RosterLists } from '@components/roster/RosterLists';
import { DetailHeader } from '@components/ui/DetailHeader';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';
import { useRoster } from '@hooks/useTimetable';
import type { ScreenProps } from '@routes/defineScreen';

export function RosterScreen({ route }: ScreenProps<{ id: string }>): ReactElement {
  const { t, format } = useWording();
  const lookOf = useDisciplineLook();
  const query = useRoster(route.params.id);
  const session = query.data?.session;

  const header = (
    <DetailHeader
      title={session ? lookOf(session.discipline_id).name : t('staff.roster.title')}
      subtitle={
        session &&
        `${format.day(session.starts_at)} · ${format.timeRange(session.starts_at, classEnd(session))}`
      }
    />
  );
  return (
    <Screen
      header={header}
      footer={session?.status === 'scheduled' && <AddMember classId={session.id} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(roster) => (
          <>
            <ClassActions roster={roster} />
            {roster.session.status === 'scheduled' && <RosterLists roster={roster} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
