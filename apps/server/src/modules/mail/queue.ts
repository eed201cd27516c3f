import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';

import { type Db, LOCKS, type Store } from '../../db/store';
import type { MailOrder, Outbox } from './outbox';

const DAY_SECONDS = 24 * 60 * 60;
/** How long a mail stays with a process that died while sending it. */
const HELD_SECONDS = 90;

const retryPolicy = (everySeconds: number, forSeconds: number): PgBoss.RetryOptions => ({
  retryDelay: everySeconds,
  retryLimit: forSeconds / everySeconds,
});

/** Each kind has its own queue and worker, so a sign-in code never waits behind an announcement. */
const RETRIES: Record<MailOrder['kind'], PgBoss.RetryOptions> = {
  sign_in: retryPolicy(3, 600),
  notification: retryPolicy(15, 3 * DAY_SECONDS),
};

/** Lets pg-boss, which writes `$1` placeholders, work on a database or inside a transaction. */
const adapt = (db: Db): PgBoss.Db => ({
  executeSql(text, values) {
    const pieces = text
      .split(/\$(\d+)/)
      .map((piece, index) => (index % 2 ? sql.param(values[Number(piece) - 1]) : sql.raw(piece)));
    return db.execute(sql.join(pieces));
  },
});

export async function openMailQueue(store: Store): Promise<PgBoss> {
  const { executeSql } = adapt(store.db);
  const boss = new PgBoss({
    db: {
      executeSql: (text, values) => (values ? executeSql(text, values) : store.runScript(text)),
    },
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  await boss.start();
  // Processes that create queues at the same time deadlock.
  await store.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS.seed})`);
    const creator = new PgBoss({ db: adapt(tx) });
    for (const kind of Object.keys(RETRIES)) await creator.createQueue(kind);
  });
  return boss;
}

export function createOutbox(boss: PgBoss): Outbox {
  return {
    async enqueue(tx, orders) {
      const jobs = orders.map(({ kind, id }) => ({
        ...RETRIES[kind],
        name: kind,
        data: { id },
        expireInSeconds: HELD_SECONDS,
      }));
      await boss.insert(jobs, { db: adapt(tx) });
    },
  };
}
