import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { openProductionCenter, startServe } from '../support/production';

async function connect({ env }) {
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  return async (text) => (await client.query(text)).rows;
}

const ITEMS_PER_INBOX = `select distinct count(n.id)::int as items
  from profiles p left join notifications n on n.profile_id = p.id group by p.id`;
const BLOCKED =
  'select from pg_locks l join pg_stat_activity a using (pid) where not granted and datname = current_database()';

/** A center whose announcement is answered, and held up on its way by a deletion. */
async function announceDuringDeletion() {
  const center = await openProductionCenter();
  const [query, deletion] = [await connect(center), await connect(center)];
  await query(`insert into profiles (email, locale, created_at)
    select n || '@example.test', 'en', now() from generate_series(1, 20) n`);
  await deletion(`begin`);
  await deletion(`delete from profiles where email = '10@example.test'`);
  await center.staff.call('POST /staff/announcements', { title: 'Closed', body: 'On Friday.' });
  await expect.poll(() => query(BLOCKED)).toHaveLength(1);
  return { center, query, finishDeletion: () => deletion('commit') };
}

test('a member deleted while an announcement goes out costs nobody else theirs', async () => {
  const { center, query, finishDeletion } = await announceDuringDeletion();
  await finishDeletion();
  await expect.poll(() => query(ITEMS_PER_INBOX)).toEqual([{ items: 1 }]);
  expect(center.server.printed.stdout).not.toContain('failed');
});

test('killed while it goes out, two new processes put it in every inbox once', async () => {
  const { center, query, finishDeletion } = await announceDuringDeletion();
  await center.server.stop('SIGKILL');
  await Promise.all([center.startAgain(), startServe(center.env)]);
  await expect.poll(async () => (await query(BLOCKED)).length).toBeGreaterThanOrEqual(2);
  expect(await query(ITEMS_PER_INBOX)).toEqual([{ items: 0 }]);

  await finishDeletion();
  await center.mail.take('20@example.test');
  await expect.poll(() => query(BLOCKED)).toEqual([]);
  await center.staff.call('GET /notifications');
  expect(await query(ITEMS_PER_INBOX)).toEqual([{ items: 1 }]);
});
