import type { LiveTopic } from '@center/core/contracts';

import type { Context } from './context';
import type { Db } from './db/store';
import type { Audience } from './modules/live/hub';
import type { Outbox } from './modules/mail/outbox';

/** One transaction, with one reading of the clock. */
export interface Unit {
  tx: Db;
  now: number;
  zone: string;
  outbox: Outbox;
  /** Tells open apps what to refetch, once the transaction has committed. */
  signal: (audience: Audience, ...topics: LiveTopic[]) => void;
}

export async function transact<T>(ctx: Context, work: (unit: Unit) => Promise<T>): Promise<T> {
  const signals: Parameters<Unit['signal']>[] = [];
  const result = await ctx.transaction((tx) =>
    work({
      tx,
      now: ctx.clock.now(),
      zone: ctx.center.time_zone,
      outbox: ctx.outbox,
      signal: (...signal) => void signals.push(signal),
    }),
  );
  for (const signal of signals) ctx.live.publish(...signal);
  return result;
}
