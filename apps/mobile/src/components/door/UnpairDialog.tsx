import { SECOND } from '@center/core';
import { useEffect, useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { useWording } from '@contexts/Wording';
import { isKeyOf, useUnpairDoor, type Pairing } from '@hooks/useDoorPairing';

import { KeyField } from './KeyField';

/** The scanner is not heard while this is open, so it does not wait for someone who has left. */
const ABANDONED_MS = 30 * SECOND;

interface Props {
  pairing: Pairing;
  /** Only staff can revoke a key, so a revoked one is not asked for. */
  isRevoked: boolean;
  onClose: () => void;
}

export function UnpairDialog({ pairing, isRevoked, onClose }: Props): ReactElement {
  const { t } = useWording();
  const unpair = useUnpairDoor();
  const [key, setKey] = useState('');
  const [refused, setRefused] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(onClose, ABANDONED_MS);
    return () => clearTimeout(timer);
  }, [key, onClose]);

  function confirm(): void {
    if (isRevoked || isKeyOf(pairing, key)) unpair.mutate();
    else setRefused(key);
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('door.unpair.title')}
      message={t('door.unpair.message')}
      confirmLabel={t('door.unpair.action')}
      error={unpair.error}
      onConfirm={confirm}
      onClose={onClose}
    >
      {!isRevoked && (
        <KeyField
          autoFocus
          hint={t('door.unpair.keyHint')}
          error={key === refused ? t('door.unpair.wrongKey') : undefined}
          value={key}
          onChangeText={setKey}
          onSubmitEditing={confirm}
        />
      )}
    </ConfirmDialog>
  );
}
