import type { ReactElement } from 'react';

import { LanguagePicker } from '@components/language/LanguagePicker';
import { LeaveButtons } from '@components/preferences/LeaveButtons';
import { NotificationSettings } from '@components/preferences/NotificationSettings';
import { PrivacySettings } from '@components/preferences/PrivacySettings';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { Screen } from '@components/ui/Screen';
import { SectionTitle } from '@components/ui/SectionTitle';
import { useWording } from '@contexts/Wording';

export function PreferencesScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Screen header={<DetailHeader title={t('preferences.title')} />}>
      <OfflineNotice message={t('preferences.offline')} />
      <SectionTitle title={t('common.language')} />
      <Card>
        <LanguagePicker />
      </Card>
      <SectionTitle title={t('inbox.title')} />
      <NotificationSettings />
      <SectionTitle title={t('preferences.privacy')} />
      <PrivacySettings />
      <LeaveButtons />
    </Screen>
  );
}
