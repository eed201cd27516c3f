import type { ReactElement } from 'react';

import { ErrorLine } from '@components/ui/ErrorLine';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useWording } from '@contexts/Wording';
import { useLockSetting } from '@hooks/useLock';

export function BiometricSwitch(): ReactElement {
  const { t } = useWording();
  const { support, isEnabled, wasRefused, change } = useLockSetting();
  return (
    <>
      <SwitchRow
        testID="biometric-switch"
        icon="finger-print"
        label={t('lock.setting')}
        hint={t(`lock.support.${support ?? 'ready'}`)}
        value={isEnabled}
        // It can always be turned off, also once the fingerprints are gone from the phone.
        disabled={support !== 'ready' && !isEnabled}
        onValueChange={change}
      />
      {wasRefused && <ErrorLine message={t('lock.notConfirmed')} />}
    </>
  );
}
