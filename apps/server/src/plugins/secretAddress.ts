import { idParams } from '@center/core/contracts';
import type { RouteShorthandOptions } from 'fastify';

export interface SecretAddress {
  Params: { id: string };
}

/** For what is fetched without signing in, by whoever knows its random id: a photo or a calendar. */
export const SECRET_ADDRESS: RouteShorthandOptions = {
  config: { public: true },
  schema: { hide: true, params: idParams },
};
