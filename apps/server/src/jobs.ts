import type { FastifyBaseLogger } from 'fastify';

import type { Context } from './context';
import { rootCause } from './db/failures';
import { forgetExpiredCodes } from './modules/auth/codes';
import { settleClasses } from './modules/bookings/settle';
import { sweepUnclaimedPhotos } from './modules/media/ownership';
import { deliverAnnouncements } from './modules/notifications/announce';

/** Each looks at what is due by the clock, so it is safe to run late, twice or in two processes. */
const JOBS = [deliverAnnouncements, settleClasses, forgetExpiredCodes, sweepUnclaimedPhotos];

export async function runDueWork(ctx: Context): Promise<void> {
  for (const job of JOBS) await job(ctx);
}

export function reportRetry(name: string, log: FastifyBaseLogger): (error: Error) => void {
  return (error) =>
    log.error({ stack: rootCause(error).stack }, `${name} failed, and will run again`);
}

/** Runs `task` now and at every interval, until the returned function is called. */
export function keepRunning(
  name: string,
  task: () => Promise<void>,
  intervalMs: number,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const run = (): Promise<void> => task().catch(reportRetry(name, log));
  let running = run();
  const timer = setInterval(() => (running = running.then(run)), intervalMs);
  return () => {
    clearInterval(timer);
    return running;
  };
}
