import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { type Caller, createCallerLookup } from '../modules/auth/caller';
import { Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    public?: boolean;
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    caller: Caller;
  }
}

/** A browser cannot set headers on a WebSocket, so there the token rides as a subprotocol. */
export function bearerToken({ headers }: FastifyRequest): string {
  const credentials = headers.authorization ?? headers['sec-websocket-protocol'] ?? '';
  return /^bearer[ ,]+(\S+)$/i.exec(credentials)?.[1] ?? '';
}

/** Every route of `api` needs an access token unless it opts out, and /staff/ needs the role. */
export function requireSignIn(api: FastifyInstance, ctx: Context): void {
  const callerOf = createCallerLookup(ctx);
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (config.public) return;
    request.caller = await callerOf(bearerToken(request));
    if (config.url.startsWith('/staff/') && request.caller.role !== 'staff') {
      throw new Refusal('forbidden');
    }
  });
}
