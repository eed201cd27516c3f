import type { Purchase } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Pill } from '@components/ui/Pill';
import { useWording } from '@contexts/Wording';

export const PURCHASE_TONES = {
  paid: 'success',
  pending: 'warning',
  failed: 'danger',
  refunded: 'neutral',
} as const;

export function PurchaseStatusPill({ status }: Pick<Purchase, 'status'>): ReactElement {
  const { t } = useWording();
  return <Pill label={t(`shop.status.${status}`)} tone={PURCHASE_TONES[status]} />;
}
