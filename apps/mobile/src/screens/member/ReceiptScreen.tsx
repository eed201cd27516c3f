import { entitlementAt, MINUTE } from '@center/core';
import type { ReactElement } from 'react';

import { ReceiptCard } from '@components/shop/ReceiptCard';
import { Button } from '@components/ui/Button';
import { DetailHeader } from '@components/ui/DetailHeader';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { SkeletonCards } from '@components/ui/Skeleton';
import { useWording } from '@contexts/Wording';
import { useNow } from '@hooks/useNow';
import { useSale } from '@hooks/useShop';
import type { ScreenProps } from '@routes/defineScreen';
import { navigate, returnTo } from '@routes/navigation';

type Props = ScreenProps<{ id: string; classId?: string }>;

export function ReceiptScreen({ route: { params } }: Props): ReactElement {
  const { t } = useWording();
  const sale = useSale(params.id);
  const now = useNow(MINUTE);

  function nextStep(): ReactElement | null {
    const { classId } = params;
    const entitlement = sale.data?.entitlement;
    if (!entitlement) return null;
    if (classId) {
      const backToClass = (): void => returnTo('ClassDetail', { id: classId });
      return <Button icon="calendar" label={t('shop.receipt.toClass')} onPress={backToClass} />;
    }
    if (!entitlementAt([entitlement], now)) return null;
    return (
      <Button icon="qr-code" label={t('shop.receipt.toCode')} onPress={() => navigate('Access')} />
    );
  }

  return (
    <Screen header={<DetailHeader title={t('shop.receipt.title')} />} footer={nextStep()}>
      <QueryView query={sale} skeleton={<SkeletonCards count={1} />}>
        {(data) => <ReceiptCard {...data} />}
      </QueryView>
    </Screen>
  );
}
