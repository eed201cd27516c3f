import { entitlementAt, MINUTE, planPeriod, type LocalDate, type Period } from '@center/core';
import type { Product } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Banner } from '@components/ui/Banner';
import { Button } from '@components/ui/Button';
import { InlineError } from '@components/ui/InlineError';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useEntitlements } from '@hooks/useAccess';
import { useCenter } from '@hooks/useCenter';
import { useCheckout, useListings, useUnsettledProducts } from '@hooks/useCheckout';
import { useNow } from '@hooks/useNow';
import { useOnline } from '@hooks/useOnline';

import { DemoPaymentSheet } from './DemoPaymentSheet';
import { ProductCard } from './ProductCard';

interface Props {
  products: Product[];
  /** The day that a pass would be for. */
  day: LocalDate;
  onPaid: (purchaseId: string) => void;
}

export function ProductList({ products, day, onPaid }: Props): ReactElement {
  const { t, format } = useWording();
  const online = useOnline();
  const now = useNow(MINUTE);
  const zone = useCenter().time_zone;
  const held = useEntitlements();
  const listings = useListings();
  const unsettled = useUnsettledProducts();
  const checkout = useCheckout();

  const dayOf = ({ kind }: Product): LocalDate | undefined =>
    kind === 'day_pass' ? day : undefined;
  const periodOf = (product: Product): Period =>
    planPeriod({ product, held, firstDay: dayOf(product), now, zone });

  function buy(product: Product): void {
    checkout.mutate(
      { productId: product.id, day: dayOf(product) },
      { onSuccess: (result) => result.outcome === 'paid' && onPaid(result.sale.purchase.id) },
    );
  }

  function action(product: Product, isListed: boolean): ReactElement {
    if (dayOf(product) && entitlementAt(held, periodOf(product).valid_from)) {
      return <Banner tone="success" icon="checkmark-circle" message={t('shop.covered')} />;
    }
    const isOrdered = checkout.variables?.productId === product.id;
    const isPaying = isOrdered && checkout.isPending;
    if (unsettled.includes(product.id) && !isPaying) {
      return <Banner icon="time" message={t('shop.pending')} />;
    }
    if (!isListed && listings.isSuccess) {
      return (
        <Text variant="label" color="muted" className="text-center">
          {t('shop.atReception')}
        </Text>
      );
    }
    const outcome = isOrdered ? checkout.data?.outcome : undefined;
    return (
      <>
        {outcome === 'failed' && <Banner tone="danger" message={t('shop.notCompleted')} />}
        {outcome === 'awaited' && <Banner icon="time" message={t('shop.pending')} />}
        <InlineError error={isOrdered && checkout.error} />
        <Button
          label={t('shop.buy')}
          aria-label={t('shop.buyNamed', { product: format.name(product) })}
          loading={isPaying || listings.isPending}
          disabled={!online || (!isListed && listings.isError) || (checkout.isPending && !isPaying)}
          onPress={() => buy(product)}
        />
      </>
    );
  }

  return (
    <>
      {listings.isError && online && (
        <Banner
          message={t('shop.storeDown')}
          action={{ label: t('common.retry'), onPress: () => void listings.refetch() }}
        />
      )}
      {products.map((product) => {
        const listing = listings.data?.find(({ productId }) => productId === product.id);
        const price = listing?.price ?? format.price(product.price_cents);
        return (
          <ProductCard key={product.id} product={product} price={price} period={periodOf(product)}>
            {action(product, listing !== undefined)}
          </ProductCard>
        );
      })}
      <Text variant="small" className="px-1 text-center">
        {t('shop.renewal')}
      </Text>
      <DemoPaymentSheet products={products} periodOf={periodOf} />
    </>
  );
}
