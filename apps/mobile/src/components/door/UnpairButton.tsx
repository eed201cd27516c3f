import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { IconButton } from '@components/ui/IconButton';
import { useWording } from '@contexts/Wording';
import { useUnpairDoor } from '@hooks/useDoorPairing';

export function UnpairButton(): ReactElement {
  const { t } = useWording();
  const [isAsking, setAsking] = useState(false);
  const unpair = useUnpairDoor();
  return (
    <>
      <IconButton
        icon="unlink"
        variant="onBrand"
        label={t('door.unpair.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('door.unpair.title')}
        message={t('door.unpair.message')}
        confirmLabel={t('door.unpair.action')}
        error={unpair.error}
        onConfirm={() => unpair.mutate()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
