import type {
  AccessEvent,
  EndpointInput,
  MemberFile,
  Page,
  Profile,
  Purchase,
  Sale,
} from '@center/core/contracts';

import { callApi } from './api';

export type MemberChanges = EndpointInput<'PATCH /staff/members/:id'>['body'];
export type DeskSale = EndpointInput<'POST /staff/sales'>['body'];

export const membersService = {
  search: async (q: string): Promise<Profile[]> =>
    (await callApi('GET /staff/members', { query: { q } })).items,

  file: (id: string): Promise<MemberFile> => callApi('GET /staff/members/:id', { params: { id } }),

  change: (id: string, body: MemberChanges): Promise<Profile> =>
    callApi('PATCH /staff/members/:id', { params: { id }, body }),

  resetAccess: (id: string): Promise<void> =>
    callApi('POST /staff/members/:id/reset-access', { params: { id } }),

  checkIn: (id: string): Promise<AccessEvent> =>
    callApi('POST /staff/members/:id/check-in', { params: { id } }),

  entries: (cursor?: string): Promise<Page<AccessEvent>> =>
    callApi('GET /staff/entries', { query: { cursor } }),

  sell: (body: DeskSale): Promise<Sale> => callApi('POST /staff/sales', { body }),

  refund: (id: string): Promise<Purchase> =>
    callApi('POST /staff/purchases/:id/refund', { params: { id } }),

  deletions: async (): Promise<Profile[]> => (await callApi('GET /staff/deletions')).items,

  erase: (id: string): Promise<void> => callApi('DELETE /staff/members/:id', { params: { id } }),
};
