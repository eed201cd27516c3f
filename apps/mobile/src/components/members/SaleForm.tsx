import { MINUTE, type LocalDate } from '@center/core';
import type { Entitlement, Sale } from '@center/core/contracts';
import { deskSaleInput } from '@center/core/contracts/passes';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Labelled } from '@components/staff/Labelled';
import { SubmitBar } from '@components/staff/SubmitBar';
import { Card } from '@components/ui/Card';
import { ChipGroup } from '@components/ui/ChipGroup';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Skeleton } from '@components/ui/Skeleton';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useDeskSale } from '@hooks/useMembers';
import { useNow } from '@hooks/useNow';
import { useProducts } from '@hooks/useShop';
import { returnTo } from '@routes/navigation';
import { saleTerms } from '@utils/saleTerms';
import { showToast } from '@utils/toast';

import { MemberRow, type Someone } from './MemberRow';
import { SaleDates } from './SaleDates';

const METHODS = deskSaleInput.shape.method.options;

interface Props {
  header: ReactNode;
  buyer: Someone;
  /** Nothing for someone who has no account yet. */
  plans?: Entitlement[];
}

export function SaleForm({ header, buyer, plans }: Props): ReactElement {
  const { t, format } = useWording();
  const zone = useCenter().time_zone;
  const now = useNow(MINUTE);
  const products = useProducts();
  const sell = useDeskSale();
  // Both stay fixed across tries: after a lost reply, sending again shows the same dates and
  // returns the first sale.
  const [requestId] = useState(randomUUID);
  const [heldBeforeSale, setHeldBeforeSale] = useState<Entitlement[]>();
  const [productId, setProductId] = useState<string>();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('cash');
  const [startsOn, setStartsOn] = useState<LocalDate>();

  const held = heldBeforeSale ?? plans ?? [];
  const product = products.data?.find(({ id }) => id === productId);
  const terms = product && saleTerms({ product, held, firstDay: startsOn || undefined, now, zone });

  function finish({ purchase }: Sale): void {
    showToast(t('desk.sale.done', { product: format.name(purchase.product) }));
    if (purchase.profile_id) returnTo('MemberFile', { id: purchase.profile_id });
  }

  function submit(product_id: string): void {
    setHeldBeforeSale(held);
    sell.mutate(
      { email: buyer.email, product_id, method, starts_on: startsOn, request_id: requestId },
      { onSuccess: finish },
    );
  }

  const footer = (
    <SubmitBar
      label={
        product
          ? t('desk.sale.confirm', {
              price: format.price(method === 'free' ? 0 : product.price_cents),
            })
          : t('desk.sale.pickProduct')
      }
      disabled={!terms || terms.obstacle !== undefined || startsOn === ''}
      error={sell.error}
      loading={sell.isPending}
      onPress={product && (() => submit(product.id))}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <MemberRow member={buyer} {...(!plans && { subtitle: t('desk.sale.newcomer') })} />
      </Card>
      <Card>
        <Labelled label={t('shop.receipt.product')}>
          <QueryView query={products} skeleton={<Skeleton className="h-24 rounded-2xl" />}>
            {(onSale) =>
              onSale.length === 0 ? (
                <Text color="muted">{t('shop.empty')}</Text>
              ) : (
                <ChipGroup
                  label={t('shop.receipt.product')}
                  options={onSale.map((one) => ({
                    value: one.id,
                    label: `${format.name(one)} · ${format.price(one.price_cents)}`,
                  }))}
                  value={productId}
                  onChange={setProductId}
                />
              )
            }
          </QueryView>
        </Labelled>
        <Labelled label={t('shop.receipt.method')}>
          <ChipGroup
            label={t('shop.receipt.method')}
            options={METHODS.map((value) => ({ value, label: t(`shop.method.${value}`) }))}
            value={method}
            onChange={setMethod}
          />
        </Labelled>
      </Card>
      {terms && <SaleDates terms={terms} startsOn={startsOn} onChange={setStartsOn} />}
    </Screen>
  );
}
