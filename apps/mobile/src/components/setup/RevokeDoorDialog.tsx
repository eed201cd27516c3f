import type { ReactElement } from 'react';

import { ConfirmWrite } from '@components/staff/ConfirmWrite';
import { useWording } from '@contexts/Wording';
import { useRevokeDoor } from '@hooks/useSetup';

interface Props {
  door: string;
  onRevoked: () => void;
  onClose: () => void;
}

export function RevokeDoorDialog({ door, onRevoked, onClose }: Props): ReactElement {
  const { t } = useWording();
  const revoke = useRevokeDoor(door);
  return (
    <ConfirmWrite
      destructive
      title={t('desk.doors.revokeTitle', { door })}
      message={t('desk.doors.revokeHint')}
      confirmLabel={t('desk.doors.revoke')}
      done={t('desk.doors.revoked')}
      write={revoke}
      input={undefined}
      onDone={onRevoked}
      onClose={onClose}
    />
  );
}
