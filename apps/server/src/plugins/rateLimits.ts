import { MINUTE } from '@center/core';
import type { Endpoint } from '@center/core/contracts';
import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const per = (minutes: number, max: number): RateLimitOptions => ({
  max,
  timeWindow: minutes * MINUTE,
});

/** In place of the general limit. Those counted by address leave room for a whole gym behind one. */
const OWN_LIMITS: Partial<Record<string, RateLimitOptions | false>> = {
  'GET /health': false,
  // Otherwise anyone on the gym's network could keep its door shut.
  'POST /door/verify': false,
  'POST /auth/code': per(10, 300),
  'POST /auth/verify': per(10, 600),
  'POST /purchases/confirm': per(1, 30),
  'POST /media': per(10, 60),
  'POST /posts': per(10, 30),
  'POST /posts/:id/comments': per(10, 60),
  'POST /posts/:id/reports': per(10, 30),
} satisfies Partial<Record<Endpoint, RateLimitOptions | false>>;

const REQUESTS_PER_MINUTE = { member: 1200, address: 6000 };

/** The limiter runs after sign-in is checked, so a member's requests count as theirs alone. */
const memberOf = (request: FastifyRequest): string | undefined => request.caller?.id;

/** Applies to the routes added after it. Each process counts on its own. */
export async function limitRates(app: FastifyInstance): Promise<void> {
  app.addHook('onRoute', (route) => {
    const own = OWN_LIMITS[`${route.method} ${route.url}`];
    if (own !== undefined) route.config = { ...route.config, rateLimit: own };
  });
  await app.register(rateLimit, {
    timeWindow: MINUTE,
    max: (request) => REQUESTS_PER_MINUTE[memberOf(request) ? 'member' : 'address'],
    keyGenerator: (request) => memberOf(request) ?? normalizeIP(request.ip),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
