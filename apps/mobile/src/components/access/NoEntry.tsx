import type { AccessStatus } from '@center/core';
import type { ReactElement } from 'react';

import { EmptyState } from '@components/ui/EmptyState';
import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';
import { navigate } from '@routes/navigation';

interface Props {
  state: Extract<AccessStatus<unknown>, { admits: false }>['state'];
}

export function NoEntry({ state }: Props): ReactElement {
  const { t } = useWording();
  const isOnline = useOnline();
  return (
    <EmptyState
      testID="no-entry"
      icon="ticket"
      title={t(`access.noEntry.${state}.title`)}
      hint={t(`access.noEntry.${state}.hint`)}
      action={{ label: t('access.shop'), onPress: () => navigate('Shop'), disabled: !isOnline }}
    />
  );
}
