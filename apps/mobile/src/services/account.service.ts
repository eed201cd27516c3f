import type { Access, Center, Profile, ProfileChanges } from '@center/core/contracts';

import { callApi } from './api';

export const accountService = {
  center: (): Promise<Center> => callApi('GET /center'),
  me: (): Promise<Profile> => callApi('GET /me'),
  update: (body: ProfileChanges): Promise<Profile> => callApi('PATCH /me', { body }),
  access: (): Promise<Access> => callApi('GET /me/access'),
};
