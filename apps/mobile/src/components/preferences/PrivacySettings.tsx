import type { ReactElement } from 'react';

import { BiometricSwitch } from '@components/lock/BiometricSwitch';
import { Card } from '@components/ui/Card';
import { InlineError } from '@components/ui/InlineError';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useWording } from '@contexts/Wording';
import { useLocationSetting } from '@hooks/useNearby';
import { useProfileSetting } from '@hooks/useProfileSetting';

import { SettingsBanner } from './SettingsBanner';

export function PrivacySettings(): ReactElement {
  const { t } = useWording();
  const visibility = useProfileSetting('show_in_attendee_lists');
  const location = useLocationSetting();

  return (
    <Card>
      <BiometricSwitch />
      <SwitchRow
        testID="attendee-switch"
        icon="eye"
        tone="accent"
        label={t('preferences.attendeeLists')}
        hint={t('preferences.attendeeListsHint')}
        value={visibility.value}
        disabled={visibility.disabled}
        onValueChange={visibility.change}
      />
      <InlineError error={visibility.error} />
      <SwitchRow
        icon="location"
        tone="info"
        label={t('preferences.location')}
        hint={t('preferences.locationHint')}
        value={location.isOn}
        disabled={location.permission === 'unavailable'}
        onValueChange={location.change}
      />
      <SettingsBanner
        tone={location.permission === 'denied' ? 'warning' : 'neutral'}
        message={t(`preferences.locationPermission.${location.permission}`)}
      />
    </Card>
  );
}
