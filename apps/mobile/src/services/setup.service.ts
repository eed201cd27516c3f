import type {
  Discipline,
  Door,
  EndpointInput,
  EndpointOutput,
  Product,
} from '@center/core/contracts';

import { callApi } from './api';

export type DisciplineDraft = EndpointInput<'POST /staff/disciplines'>['body'];
export type ProductDraft = EndpointInput<'POST /staff/products'>['body'];
export type KeyedDoor = EndpointOutput<'POST /staff/doors'>;

export const setupService = {
  saveDiscipline: (body: DisciplineDraft, id?: string): Promise<Discipline> =>
    id
      ? callApi('PATCH /staff/disciplines/:id', { params: { id }, body })
      : callApi('POST /staff/disciplines', { body }),

  products: async (): Promise<Product[]> => (await callApi('GET /staff/products')).items,

  saveProduct: ({ kind, ...body }: ProductDraft, id?: string): Promise<Product> =>
    id
      ? callApi('PATCH /staff/products/:id', { params: { id }, body })
      : callApi('POST /staff/products', { body: { kind, ...body } }),

  doors: async (): Promise<Door[]> => (await callApi('GET /staff/doors')).items,

  addDoor: (id: string): Promise<KeyedDoor> => callApi('POST /staff/doors', { body: { id } }),

  revokeDoor: (id: string): Promise<void> => callApi('DELETE /staff/doors/:id', { params: { id } }),
};
