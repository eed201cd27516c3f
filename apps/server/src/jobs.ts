import { MINUTE } from '@center/core';
import type { FastifyBaseLogger } from 'fastify';

import type { Context } from './context';
import { rootCause } from './db/failures';
import { forgetExpiredCodes } from './modules/auth/codes';
import { settleClasses } from './modules/bookings/settle';

/** Each looks at what is due by the clock, so it is safe to run late, twice or in two processes. */
const JOBS = [settleClasses, forgetExpiredCodes];

export async function runDueWork(ctx: Context): Promise<void> {
  for (const job of JOBS) await job(ctx);
}

/** Runs the jobs now and every minute, until the returned function is called. */
export function keepRunningDueWork(ctx: Context, log: FastifyBaseLogger): () => Promise<void> {
  const run = (): Promise<void> =>
    runDueWork(ctx).catch((error: Error) => {
      log.error({ stack: rootCause(error).stack }, 'due work failed, and runs again in a minute');
    });
  let running = run();
  const timer = setInterval(() => (running = running.then(run)), MINUTE);
  return () => {
    clearInterval(timer);
    return running;
  };
}
