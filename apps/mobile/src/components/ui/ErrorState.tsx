import type { ReactElement } from 'react';

import { useWording } from '@contexts/Wording';
import { useErrorText } from '@hooks/useErrorText';
import { useOnline } from '@hooks/useOnline';
import { resetNavigation } from '@routes/navigation';
import { isGone } from '@utils/isGone';

import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useWording();
  const errorText = useErrorText();
  const online = useOnline();
  if (isGone(error)) {
    return (
      <EmptyState
        icon="compass"
        title={t('errors.request.not_found')}
        action={{ label: t('navigation.missing.goHome'), onPress: resetNavigation }}
      />
    );
  }
  return (
    <EmptyState
      icon={online ? 'alert-circle' : 'cloud-offline'}
      tone={online ? 'danger' : 'warning'}
      title={t(online ? 'ui.loadFailed' : 'ui.notStored')}
      hint={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
