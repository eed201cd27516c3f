import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { openEmbedded } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database in the cluster of TEST_DATABASE_URL. */
export async function createDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** An empty store: on PostgreSQL when TEST_DATABASE_URL is set, else on PGlite. */
export async function openTestStore() {
  if (!process.env.TEST_DATABASE_URL) return openEmbedded();
  const database = await createDatabase();
  const store = await openPostgres(database.url);
  return { ...store, close: () => store.close().then(database.drop) };
}
