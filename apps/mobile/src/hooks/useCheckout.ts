import type { LocalDate } from '@center/core';
import {
  skipToken,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useWording } from '@contexts/Wording';
import type { Billing, Listing } from '@gateways/billing';
import { localBilling } from '@gateways/localBilling';
import { storeBilling } from '@gateways/storeBilling';
import { checkOut, settleOpenPayments, type Checkout } from '@services/checkout.service';
import { useReceiptsStore } from '@stores/receipts.store';
import { showToast } from '@utils/toast';

import { accessKeys } from './useAccess';
import { useCenter } from './useCenter';
import { useMe } from './useMe';
import { shopKeys, useProducts } from './useShop';

const RETRY_MS = 10_000;
const CHECKOUT = { mutationKey: ['checkout'] };

/** Null where nothing can take a payment. The local one exists only against a demo server. */
function useBilling(): Billing | null {
  const { mode, stores } = useCenter();
  const profileId = useMe().id;
  const products = useProducts().data;
  return useMemo(() => {
    if (!products) return null;
    return mode === 'demo' ? localBilling(products) : storeBilling({ products, profileId, stores });
  }, [mode, products, profileId, stores]);
}

/** What can be paid for in the app; the rest is sold at reception. */
export function useListings(): UseQueryResult<Listing[]> {
  const billing = useBilling();
  const products = useProducts().data;
  return useQuery({
    queryKey: shopKeys.listings(billing ? products : undefined),
    queryFn: () => billing?.listProducts() ?? [],
  });
}

/** The products that this member has paid for and the server has yet to confirm. */
export function useUnsettledProducts(): string[] {
  const { id } = useMe();
  return useReceiptsStore(
    useShallow(({ held }) =>
      held.filter(({ profileId }) => profileId === id).map(({ productId }) => productId),
    ),
  );
}

export function useCheckout(): UseMutationResult<
  Checkout,
  Error,
  { productId: string; day?: LocalDate }
> {
  const client = useQueryClient();
  const billing = useBilling();
  const profileId = useMe().id;
  return useMutation({
    ...CHECKOUT,
    mutationFn: async (order): Promise<Checkout> =>
      billing ? checkOut(billing, { ...order, profileId }) : { outcome: 'failed' },
    async onSuccess(checkout) {
      if (checkout.outcome === 'paid') {
        client.setQueryData(shopKeys.sale(checkout.sale.purchase.id), checkout.sale);
      }
      if (checkout.outcome === 'paid' || checkout.outcome === 'failed') {
        await client.invalidateQueries({ queryKey: accessKeys.all });
      }
    },
  });
}

/** Looks for open payments at launch and in the foreground, and keeps trying while one is held. */
export function useOpenPayments(): void {
  const { t } = useWording();
  const client = useQueryClient();
  const billing = useBilling();
  const profileId = useMe().id;
  const isWaiting = useUnsettledProducts().length > 0;
  const isPaying = useIsMutating(CHECKOUT) > 0;

  async function settle(from: Billing): Promise<null> {
    const checkouts = await settleOpenPayments(from, profileId);
    if (checkouts.some(({ outcome }) => outcome === 'paid')) {
      await client.invalidateQueries({ queryKey: accessKeys.all });
      showToast(t('shop.confirmedLate'));
    }
    return null;
  }

  useQuery({
    queryKey: shopKeys.openPayments,
    queryFn: billing ? () => settle(billing) : skipToken,
    enabled: !isPaying,
    staleTime: 0,
    refetchInterval: isWaiting && RETRY_MS,
  });
}
