import type { ReactElement } from 'react';

import { MemberSearch } from '@components/members/MemberSearch';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { navigate } from '@routes/navigation';

export function MembersScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Screen header={<DetailHeader title={t('desk.members.title')} />}>
      <Card>
        <MemberSearch onPick={({ id }) => navigate('MemberFile', { id })} />
      </Card>
    </Screen>
  );
}
