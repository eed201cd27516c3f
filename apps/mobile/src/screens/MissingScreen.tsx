import type { ReactElement } from 'react';

import { EmptyState } from '@components/ui/EmptyState';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { resetNavigation } from '@routes/navigation';

export function MissingScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('navigation.missing.title')}
        hint={t('navigation.missing.hint')}
        action={{ label: t('navigation.missing.goHome'), onPress: resetNavigation }}
      />
    </Screen>
  );
}
