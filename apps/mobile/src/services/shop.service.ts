import type { EndpointInput, Page, Product, Purchase, Sale } from '@center/core/contracts';

import { callApi } from './api';

export const shopService = {
  products: async (): Promise<Product[]> => (await callApi('GET /products')).items,
  purchases: (cursor?: string): Promise<Page<Purchase>> =>
    callApi('GET /purchases', { query: { cursor, limit: 10 } }),
  sale: (id: string): Promise<Sale> => callApi('GET /purchases/:id', { params: { id } }),
  confirm: (body: EndpointInput<'POST /purchases/confirm'>['body']): Promise<Sale> =>
    callApi('POST /purchases/confirm', { body }),
};
