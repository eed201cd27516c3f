import type { ReactElement } from 'react';

import { ConfirmWrite } from '@components/staff/ConfirmWrite';
import { useWording } from '@contexts/Wording';
import { useSetHidden } from '@hooks/useModeration';

const LEAVES_HIDDEN = { hide: true, keepHidden: true, restore: false, keepVisible: false };

export type Decision = keyof typeof LEAVES_HIDDEN;

interface Props {
  id: string;
  decision: Decision;
  onClose: () => void;
}

export function DecisionDialog({ id, decision, onClose }: Props): ReactElement {
  const { t } = useWording();
  const setHidden = useSetHidden(id);
  const hidden = LEAVES_HIDDEN[decision];
  return (
    <ConfirmWrite
      destructive={hidden}
      title={t(`community.decision.${decision}.question`)}
      message={t(`community.decision.${decision}.effect`)}
      confirmLabel={t(`community.decision.${decision}.action`)}
      done={t(hidden ? 'community.review.nowHidden' : 'community.review.nowVisible')}
      write={setHidden}
      input={hidden}
      onClose={onClose}
    />
  );
}
