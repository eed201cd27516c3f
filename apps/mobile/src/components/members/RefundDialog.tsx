import type { Purchase } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { ConfirmWrite } from '@components/staff/ConfirmWrite';
import { Banner } from '@components/ui/Banner';
import { useWording } from '@contexts/Wording';
import { useRefund } from '@hooks/useMembers';

const WHO_PAYS_BACK = {
  cash: 'desk',
  card: 'desk',
  transfer: 'desk',
  app_store: 'store',
  play_store: 'store',
  free: 'nobody',
  local: 'nobody',
} as const;

interface Props {
  purchase: Purchase;
  onClose: () => void;
}

export function RefundDialog({ purchase, onClose }: Props): ReactElement {
  const { t, format } = useWording();
  const refund = useRefund(purchase.id);

  return (
    <ConfirmWrite
      destructive
      title={t('desk.refund.title', { product: format.name(purchase.product) })}
      message={t('desk.refund.effect', { date: format.date(purchase.created_at) })}
      confirmLabel={t('desk.refund.action')}
      done={t('desk.refund.done')}
      write={refund}
      input={undefined}
      onClose={onClose}
    >
      <Banner
        icon="cash"
        message={t(`desk.refund.money.${WHO_PAYS_BACK[purchase.method]}`, {
          price: format.price(purchase.amount_cents),
          method: t(`shop.method.${purchase.method}`),
        })}
      />
    </ConfirmWrite>
  );
}
