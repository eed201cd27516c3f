import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@components/ui/OfflineNotice';

export function StaffOffline(): ReactElement {
  const { t } = useTranslation();
  return <OfflineNotice message={t('staff.offline')} />;
}
