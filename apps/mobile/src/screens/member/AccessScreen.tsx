import type { ReactElement } from 'react';

import { DoorQr } from '@components/access/DoorQr';
import { NextClassRow } from '@components/access/NextClassRow';
import { NoEntry } from '@components/access/NoEntry';
import { PassHeader } from '@components/access/PassHeader';
import { PassPending } from '@components/access/PassPending';
import { Banner } from '@components/ui/Banner';
import { Card } from '@components/ui/Card';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { useAccessSync } from '@hooks/useAccess';
import { useDoorPass } from '@hooks/useDoorPass';
import { useNextBooking } from '@hooks/useMyBookings';

export function AccessScreen(): ReactElement {
  const { t } = useWording();
  const { status, code, isSecretOld } = useDoorPass();
  const { refetch } = useAccessSync();
  const next = useNextBooking();

  return (
    <Screen onRefresh={refetch}>
      {code && isSecretOld ? (
        <Banner testID="old-secret" icon="time" message={t('access.oldSecret')} />
      ) : (
        <OfflineNotice message={t(code ? 'access.offline' : 'access.offlineNoCode')} />
      )}
      <Card flush>
        <PassHeader status={status} />
        {!status && <PassPending />}
        {status && !status.admits && <NoEntry state={status.state} />}
        {code && <DoorQr code={code} />}
      </Card>
      {next && <NextClassRow booking={next} />}
    </Screen>
  );
}
