import type { ReactElement } from 'react';

import { PurchaseStatusPill } from '@components/shop/PurchaseStatusPill';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { Skeleton } from '@components/ui/Skeleton';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { usePurchases } from '@hooks/useShop';
import { navigate } from '@routes/navigation';

export function PurchaseHistory(): ReactElement {
  const { t, format } = useWording();
  const purchases = usePurchases();

  return (
    <Card testID="purchases">
      <QueryView query={purchases} skeleton={<Skeleton className="h-11" />}>
        {(items) =>
          items.length === 0 ? (
            <Text color="muted">{t('profile.noPurchases')}</Text>
          ) : (
            items.map(({ id, product, amount_cents, created_at, status }) => (
              <ListRow
                key={id}
                title={`${format.name(product)} · ${format.price(amount_cents)}`}
                subtitle={format.date(created_at)}
                trailing={<PurchaseStatusPill status={status} />}
                onPress={() => navigate('Receipt', { id })}
              />
            ))
          )
        }
      </QueryView>
      {purchases.hasNextPage && (
        <Button
          variant="ghost"
          label={t('profile.olderPurchases')}
          loading={purchases.isFetchingNextPage}
          onPress={() => void purchases.fetchNextPage()}
        />
      )}
    </Card>
  );
}
