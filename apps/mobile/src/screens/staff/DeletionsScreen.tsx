import { daysBetween } from '@center/core';
import type { Profile } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { MemberRow } from '@components/members/MemberRow';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { Pill } from '@components/ui/Pill';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useDeletionQueue } from '@hooks/useMembers';
import { useToday } from '@hooks/useToday';
import { navigate } from '@routes/navigation';
import { deletionDueOn } from '@utils/members';

function DeletionRow({ member }: { member: Profile }): ReactElement | null {
  const { t, format } = useWording();
  const zone = useCenter().time_zone;
  const today = useToday();
  if (!member.deletion_requested_at) return null;

  const due = deletionDueOn(member.deletion_requested_at, zone);
  const daysLeft = daysBetween(today, due);
  return (
    <MemberRow
      member={member}
      subtitle={t('desk.deletions.due', { date: format.shortDate(due) })}
      trailing={
        <Pill
          tone={daysLeft > 0 ? 'warning' : 'danger'}
          label={
            daysLeft < 0
              ? t('desk.deletions.overdue')
              : t('desk.deletions.daysLeft', { count: daysLeft })
          }
        />
      }
      onPress={() => navigate('MemberFile', { id: member.id })}
    />
  );
}

export function DeletionsScreen(): ReactElement {
  const { t } = useWording();
  const queue = useDeletionQueue();

  return (
    <Screen header={<DetailHeader title={t('desk.deletions.title')} />} onRefresh={queue.refetch}>
      <QueryView query={queue}>
        {(members) =>
          members.length === 0 ? (
            <EmptyState
              icon="checkmark-done"
              title={t('desk.deletions.empty')}
              hint={t('desk.deletions.emptyHint')}
            />
          ) : (
            <Card>
              {members.map((member) => (
                <DeletionRow key={member.id} member={member} />
              ))}
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
