import type { ReactElement } from 'react';

import { Greeting } from '@components/home/Greeting';
import { NearbyShortcut } from '@components/home/NearbyShortcut';
import { NextClass } from '@components/home/NextClass';
import { Shortcuts } from '@components/home/Shortcuts';
import { StatTiles } from '@components/home/StatTiles';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { Screen } from '@components/ui/Screen';
import { useRefreshTopics } from '@hooks/useRefreshTopics';

export function DashboardScreen(): ReactElement {
  return (
    <Screen onRefresh={useRefreshTopics('bookings', 'schedule', 'notifications')}>
      <NearbyShortcut />
      <Greeting />
      <OfflineNotice />
      <StatTiles />
      <NextClass />
      <Shortcuts />
    </Screen>
  );
}
