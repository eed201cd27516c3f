import type { ReactElement } from 'react';

import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { useWording } from '@contexts/Wording';
import { useSetHidden } from '@hooks/useModeration';
import { showToast } from '@utils/toast';

export type Decision = 'hide' | 'restore';

interface Props {
  id: string;
  decision: Decision;
  onClose: () => void;
}

export function DecisionDialog({ id, decision, onClose }: Props): ReactElement {
  const { t } = useWording();
  const decide = useSetHidden(id, decision === 'hide', () => {
    showToast(t(`community.decision.${decision}.done`));
    onClose();
  });
  return (
    <ConfirmDialog
      visible
      destructive={decision === 'hide'}
      title={t(`community.decision.${decision}.question`)}
      message={t(`community.decision.${decision}.effect`)}
      confirmLabel={t(`community.decision.${decision}.action`)}
      loading={decide.isPending}
      error={decide.error}
      onConfirm={() => decide.mutate()}
      onClose={onClose}
    />
  );
}
