import type { ReactElement } from 'react';

import { OfflineNotice } from '@components/ui/OfflineNotice';
import { useWording } from '@contexts/Wording';

export function StaffOffline(): ReactElement {
  const { t } = useWording();
  return <OfflineNotice message={t('staff.offline')} />;
}
