import type { ReactElement } from 'react';

import { DoorReader } from '@components/door/DoorReader';
import { PairingForm } from '@components/door/PairingForm';
import { useDoorPairing } from '@hooks/useDoorPairing';

export function DoorKioskScreen(): ReactElement | null {
  const { data: pairing, isPending } = useDoorPairing();
  if (isPending) return null;
  return pairing ? <DoorReader pairing={pairing} /> : <PairingForm />;
}
