import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDanglingReference, isDatabaseUnreachable, isDuplicate, rootCause } from '../db/failures';
import { Refusal } from '../refusal';

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 429) return new Refusal('rate_limited');
  if (statusCode < 500) return new Refusal('invalid_request', error.message);
  if (isDuplicate(error)) return new Refusal('already_exists');
  if (isDanglingReference(error)) return new Refusal('not_found');
  return new Refusal(isDatabaseUnreachable(error) ? 'unavailable' : 'server_error');
}

/** Every failure leaves as `{code, message}`. */
export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = toRefusal(error);
  if (status >= 500) {
    // Only the root's stack: the wrapper and the other fields quote the query's values.
    request.log.error({ route: request.routeOptions.url, stack: rootCause(error).stack }, code);
  }
  // Fastify would hang up on a client that is still sending, which then never reads the refusal.
  if (code === 'too_large') reply.removeHeader('connection');
  void reply.code(status).type('application/json').send(JSON.stringify({ code, message }));
}
