import type { ReactElement } from 'react';

import { DeletionRequest } from '@components/profile/DeletionRequest';
import { DetailsCard } from '@components/profile/DetailsCard';
import { IdentityCard } from '@components/profile/IdentityCard';
import { PlansCard } from '@components/profile/PlansCard';
import { PurchaseHistory } from '@components/profile/PurchaseHistory';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { SectionTitle } from '@components/ui/SectionTitle';
import { useWording } from '@contexts/Wording';
import { useRefreshTopics } from '@hooks/useRefreshTopics';
import { navigate } from '@routes/navigation';

export function AccountScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Screen onRefresh={useRefreshTopics('profile', 'access')}>
      <IdentityCard />
      <Card>
        <ListRow
          icon="calendar"
          title={t('booking.mine.title')}
          onPress={() => navigate('MyBookings')}
        />
        <ListRow
          icon="notifications"
          tone="warning"
          title={t('inbox.title')}
          onPress={() => navigate('Notifications')}
        />
        <ListRow
          icon="settings"
          tone="neutral"
          title={t('preferences.title')}
          onPress={() => navigate('Preferences')}
        />
      </Card>
      <SectionTitle title={t('profile.plan.title')} />
      <PlansCard />
      <SectionTitle title={t('profile.details')} />
      <DetailsCard />
      <SectionTitle title={t('profile.purchases')} />
      <PurchaseHistory />
      <DeletionRequest />
    </Screen>
  );
}
