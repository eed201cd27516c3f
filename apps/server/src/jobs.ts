import type { FastifyBaseLogger } from 'fastify';

import type { Context } from './context';
import { rootCause } from './db/failures';
import { forgetExpiredCodes } from './modules/auth/codes';
import { settleClasses } from './modules/bookings/settle';
import { sweepUnclaimedPhotos } from './modules/media/ownership';

/** Each looks at what is due by the clock, so it is safe to run late, twice or in two processes. */
const JOBS = [settleClasses, forgetExpiredCodes, sweepUnclaimedPhotos];

export async function runDueWork(ctx: Context): Promise<void> {
  for (const job of JOBS) await job(ctx);
}

/** Runs `task` now and at every interval, until the returned function is called. */
export function keepRunning(
  name: string,
  task: () => Promise<void>,
  intervalMs: number,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const run = (): Promise<void> =>
    task().catch((error: Error) => {
      log.error({ stack: rootCause(error).stack }, `${name} failed, and will run again`);
    });
  let running = run();
  const timer = setInterval(() => (running = running.then(run)), intervalMs);
  return () => {
    clearInterval(timer);
    return running;
  };
}
