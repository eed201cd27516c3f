import type { Product, Purchase, Sale } from '@center/core/contracts';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { shopService } from '@services/shop.service';

import { usePagedList } from './usePagedList';

export const shopKeys = {
  products: ['catalog', 'products'] as const,
  purchases: ['access', 'purchases'] as const,
  sale: (id: string) => ['access', 'sale', id] as const,
  listings: (products: Product[] | undefined) => ['listings', products] as const,
  openPayments: ['open-payments'] as const,
};

export function useProducts(): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: shopKeys.products,
    queryFn: shopService.products,
    meta: { persist: true },
  });
}

export function usePurchases(): UseInfiniteQueryResult<Purchase[]> {
  return usePagedList(shopKeys.purchases, shopService.purchases);
}

export function useSale(id: string): UseQueryResult<Sale> {
  return useQuery({ queryKey: shopKeys.sale(id), queryFn: () => shopService.sale(id) });
}
