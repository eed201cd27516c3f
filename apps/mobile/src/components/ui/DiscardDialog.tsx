import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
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
