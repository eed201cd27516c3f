import type { ReactElement } from 'react';

import { EmptyState } from '@components/ui/EmptyState';
import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';
import { navigate } from '@routes/navigation';

/** What an account that has never held a plan sees in place of the community. */
export function MembersOnly(): ReactElement {
  const { t } = useWording();
  const online = useOnline();
  return (
    <EmptyState
      icon="lock-closed"
      title={t('community.locked.title')}
      hint={t('community.locked.hint')}
      action={{
        label: t('profile.plan.toShop'),
        onPress: () => navigate('Shop'),
        disabled: !online,
      }}
    />
  );
}
