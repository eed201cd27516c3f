import type { Sale } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';

import { PURCHASE_TONES } from './PurchaseStatusPill';

const ICONS = {
  paid: 'checkmark-circle',
  pending: 'time',
  failed: 'close-circle',
  refunded: 'arrow-undo',
} as const;

function Line({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="small">{label}</Text>
      <Text variant="label" selectable className="grow text-right">
        {value}
      </Text>
    </View>
  );
}

export function ReceiptCard({ purchase, entitlement }: Sale): ReactElement {
  const { t, format } = useWording();
  const { status, created_at } = purchase;

  return (
    <Card flush>
      <EmptyState
        icon={ICONS[status]}
        tone={PURCHASE_TONES[status]}
        title={t(status === 'failed' ? 'shop.notCompleted' : `shop.receipt.${status}`)}
      />
      <View className="bg-inset mx-4 mb-4 gap-3 rounded-2xl p-4">
        <Line label={t('shop.receipt.product')} value={format.name(purchase.product)} />
        {entitlement && (
          <Line
            label={t('shop.validity')}
            value={format.dateRange(entitlement.valid_from, entitlement.valid_to)}
          />
        )}
        <Line label={t('shop.receipt.amount')} value={format.price(purchase.amount_cents)} />
        <Line label={t('shop.receipt.method')} value={t(`shop.method.${purchase.method}`)} />
        <Line
          label={t('shop.receipt.date')}
          value={`${format.date(created_at)} · ${format.time(created_at)}`}
        />
        <Line label={t('shop.receipt.reference')} value={purchase.id.slice(0, 8).toUpperCase()} />
      </View>
    </Card>
  );
}
