import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';

import type { Db, Store } from '../../db/store';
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

/** Runs a statement with `$1` placeholders on a database or inside a transaction. */
function run(db: Db, text: string, values: unknown[]): Promise<{ rows: unknown[] }> {
  const pieces = text
    .split(/\$(\d+)/)
    .map((piece, index) => (index % 2 ? sql.param(values[Number(piece) - 1]) : sql.raw(piece)));
  return db.execute(sql.join(pieces));
}

export async function openMailQueue(store: Store): Promise<PgBoss> {
  const boss = new PgBoss({
    db: {
      executeSql: (text, values) => (values ? run(store.db, text, values) : store.runScript(text)),
    },
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  await boss.start();
  for (const kind of Object.keys(RETRIES)) await boss.createQueue(kind);
  return boss;
}

export function createOutbox(boss: PgBoss): Outbox {
  return {
    async enqueue(tx, orders) {
      if (orders.length === 0) return;
      const jobs = orders.map(({ kind, id }) => ({
        ...RETRIES[kind],
        name: kind,
        data: { id },
        expireInSeconds: HELD_SECONDS,
      }));
      await boss.insert(jobs, { db: { executeSql: (text, values) => run(tx, text, values) } });
    },
  };
}
