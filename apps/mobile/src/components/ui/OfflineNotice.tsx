import type { ReactElement } from 'react';

import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';

import { Banner } from './Banner';

/** Says why something is disabled while the server is out of reach; nothing otherwise. */
export function OfflineNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useWording();
  if (useOnline()) return null;
  return (
    <Banner
      testID="offline-notice"
      icon="cloud-offline"
      message={message ?? t('navigation.offline')}
    />
  );
}
