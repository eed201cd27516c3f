import type { NotificationCategory } from '@center/core/contracts';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { CATEGORY_LOOKS } from '@components/inbox/categoryLooks';
import { Card } from '@components/ui/Card';
import { InlineError } from '@components/ui/InlineError';
import { SwitchRow } from '@components/ui/SwitchRow';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useProfileSetting } from '@hooks/useProfileSetting';
import { usePushPermission } from '@hooks/usePush';

import { SettingsBanner } from './SettingsBanner';

const CATEGORIES: NotificationCategory[] = [
  'class',
  'schedule_change',
  'announcement',
  'community',
];

export function NotificationSettings(): ReactElement {
  const { t } = useWording();
  const { value: muted, change, error, disabled } = useProfileSetting('muted_categories');
  const isBlocked = usePushPermission().data === false && Platform.OS !== 'web';

  return (
    <Card>
      {CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          {...CATEGORY_LOOKS[category]}
          label={t(`preferences.category.${category}`)}
          value={!muted.includes(category)}
          disabled={disabled}
          onValueChange={(isOn) =>
            change(isOn ? muted.filter((other) => other !== category) : [...muted, category])
          }
        />
      ))}
      <InlineError error={error} />
      <Text variant="small">{t('preferences.notificationsHint')}</Text>
      {isBlocked && (
        <SettingsBanner tone="warning" message={t('preferences.notificationsBlocked')} />
      )}
    </Card>
  );
}
