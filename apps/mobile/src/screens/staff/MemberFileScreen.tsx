import type { ReactElement } from 'react';

import { AccountCard } from '@components/members/AccountCard';
import { DeletionNotice } from '@components/members/DeletionNotice';
import { PurchasesCard } from '@components/members/PurchasesCard';
import { StandingCard } from '@components/members/StandingCard';
import { PersonalRows } from '@components/profile/PersonalRows';
import { StaffOffline } from '@components/staff/StaffOffline';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { SectionTitle } from '@components/ui/SectionTitle';
import { useWording } from '@contexts/Wording';
import { useMemberFile } from '@hooks/useMembers';
import type { ScreenProps } from '@routes/defineScreen';

export function MemberFileScreen({ route }: ScreenProps<{ id: string }>): ReactElement {
  const { t } = useWording();
  const query = useMemberFile(route.params.id);

  return (
    <Screen
      key={route.params.id}
      header={<DetailHeader title={t('desk.file.title')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(file) => (
          <>
            <StaffOffline />
            <DeletionNotice profile={file.profile} />
            <StandingCard file={file} />
            {file.purchases.length > 0 && <PurchasesCard purchases={file.purchases} />}
            <Card>
              <SectionTitle title={t('profile.details')} />
              <PersonalRows profile={file.profile} />
            </Card>
            <AccountCard profile={file.profile} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
