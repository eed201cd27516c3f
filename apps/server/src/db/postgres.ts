import { setTimeout as sleep } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { rootCause } from './failures';
import { type ChannelListener, type Db, LOCKS, migrationsFolder, type Store } from './store';

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 14_000;
const RELISTEN_DELAY_MS = 1000;

/** A lost connection also fails its query, which is where it gets reported. */
function reportedElsewhere(): void {}

function openPool(connectionString: string, max: number): pg.Pool {
  return new pg.Pool({
    connectionString,
    max,
    min: 1,
    // The default suits spinning disks, and has a class's 30 members found by reading them all.
    options: '-c random_page_cost=1.1 -c jit=off',
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  })
    .on('error', reportedElsewhere)
    .on('connect', (client) => client.on('error', reportedElsewhere));
}

function newClient(connectionString: string): pg.Client {
  const settings = {
    connectionString,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  };
  return new pg.Client(settings).on('error', reportedElsewhere);
}

/** Of two processes that start together, the second waits and then finds nothing to do. */
async function migrateAlone(url: string): Promise<void> {
  const client = newClient(url);
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to PostgreSQL: ${cause.message || cause.code}`, { cause });
  });
  try {
    await client.query('select pg_advisory_lock($1)', [LOCKS.migration]);
    await migrate(drizzle(client), { migrationsFolder }).catch((cause: Error) => {
      throw new Error(`Cannot migrate the database: ${rootCause(cause).message}`, { cause });
    });
  } finally {
    await client.end();
  }
}

async function keepListening(
  url: string,
  channel: string,
  listener: ChannelListener,
  closed: AbortSignal,
): Promise<void> {
  const client = newClient(url);
  const hangUp = (): void => void client.end();
  closed.addEventListener('abort', hangUp);
  client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
  client.once('end', () => {
    closed.removeEventListener('abort', hangUp);
    sleep(RELISTEN_DELAY_MS, undefined, { signal: closed })
      .then(() => keepListening(url, channel, listener, closed))
      .then(listener.onGap, reportedElsewhere);
  });
  await client.connect();
  await client.query(`listen ${client.escapeIdentifier(channel)}`);
}

export async function openPostgres(url: string): Promise<Store> {
  await migrateAlone(url);
  const pool = openPool(url, 10);
  const doorPool = openPool(url, 2);
  const dbOfClient = new WeakMap<pg.PoolClient, Db>();
  const closing = new AbortController();
  return {
    db: drizzle(pool),
    doorDb: drizzle(doorPool),
    // Drizzle's own checkout never returns the connection when BEGIN fails.
    async transaction(work) {
      const client = await pool.connect();
      const db = dbOfClient.get(client) ?? drizzle(client);
      dbOfClient.set(client, db);
      try {
        return await db.transaction(work);
      } finally {
        // A connection still inside its transaction, as after a timeout, must not be reused.
        client.release(client.getTransactionStatus() !== 'I');
      }
    },
    runScript: (script) => pool.query(script),
    listen: (channel, listener) => keepListening(url, channel, listener, closing.signal),
    async close() {
      closing.abort();
      await Promise.all([pool.end(), doorPool.end()]);
    },
  };
}
