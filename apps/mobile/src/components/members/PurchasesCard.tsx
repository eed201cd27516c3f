import type { Purchase } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { PurchaseStatusPill } from '@components/shop/PurchaseStatusPill';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { SectionTitle } from '@components/ui/SectionTitle';
import { useWording } from '@contexts/Wording';

import { RefundDialog } from './RefundDialog';

const SHOWN_AT_FIRST = 4;

export function PurchasesCard({ purchases }: { purchases: Purchase[] }): ReactElement {
  const { t, format } = useWording();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const [refunding, setRefunding] = useState<Purchase>();

  return (
    <Card testID="member-purchases">
      <SectionTitle title={t('desk.file.purchases')} />
      {purchases.slice(0, limit).map((purchase) => {
        const { id, product, amount_cents, method, status, created_at } = purchase;
        const title = format.name(product);
        const refund = (
          <Button
            compact
            variant="danger"
            label={t('desk.refund.action')}
            aria-label={`${t('desk.refund.action')}: ${title}, ${format.date(created_at)}`}
            onPress={() => setRefunding(purchase)}
          />
        );
        return (
          <ListRow
            key={id}
            title={title}
            caption={format.date(created_at)}
            subtitle={`${format.price(amount_cents)} · ${t(`shop.method.${method}`)}`}
            trailing={status === 'paid' ? refund : <PurchaseStatusPill status={status} />}
          />
        );
      })}
      {purchases.length > limit && (
        <Button
          compact
          variant="ghost"
          label={t('booking.attendees.more', { number: purchases.length - limit })}
          onPress={() => setLimit(Infinity)}
        />
      )}
      {refunding && <RefundDialog purchase={refunding} onClose={() => setRefunding(undefined)} />}
    </Card>
  );
}
