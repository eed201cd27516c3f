import { addDays, DAY_PASS_MAX_DAYS_AHEAD } from '@center/core';
import type { ReactElement } from 'react';

import { ProductList } from '@components/shop/ProductList';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { useProducts } from '@hooks/useShop';
import { useToday } from '@hooks/useToday';
import type { ScreenProps } from '@routes/defineScreen';
import { navigate } from '@routes/navigation';

/** Class Detail names its class and that class's day. */
type Params = { day?: string; classId?: string } | undefined;

export function ShopScreen({ route: { params } }: ScreenProps<Params>): ReactElement {
  const { t } = useWording();
  const products = useProducts();
  const today = useToday();
  const days = Array.from({ length: DAY_PASS_MAX_DAYS_AHEAD + 1 }, (_, n) => addDays(today, n));

  return (
    <Screen
      header={<DetailHeader title={t('shop.title')} subtitle={t('shop.subtitle')} />}
      onRefresh={products.refetch}
    >
      <OfflineNotice message={t('shop.offline')} />
      <QueryView query={products}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="bag-handle" title={t('shop.empty')} hint={t('shop.emptyHint')} />
          ) : (
            <ProductList
              products={items}
              day={days.find((day) => day === params?.day) ?? today}
              onPaid={(id) => navigate('Receipt', { id, classId: params?.classId })}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
