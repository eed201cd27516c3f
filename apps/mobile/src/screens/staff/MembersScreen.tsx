import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberSearch } from '@components/members/MemberSearch';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { Screen } from '@components/ui/Screen';
import { navigate } from '@routes/navigation';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('desk.members.title')} />}>
      <Card>
        <MemberSearch onPick={({ id }) => navigate('MemberFile', { id })} />
      </Card>
    </Screen>
  );
}
