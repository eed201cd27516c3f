import type { ReactElement } from 'react';

import { useWording } from '@contexts/Wording';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: Props): ReactElement {
  const { t } = useWording();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('ui.discard.title')}
      message={t('ui.discard.message')}
      confirmLabel={t('ui.discard.confirm')}
      cancelLabel={t('ui.discard.keep')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
