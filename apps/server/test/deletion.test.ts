import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { wrongTries } from '../src/db/schema';
import { applyStoreRefunds } from '../src/modules/stores/refunds';
import { useCenter } from './support/center';
import { newPhoto, statusOf } from './support/photos';

const center = useCenter();

const rowsOf = async (query) => (await center.ctx.db.execute(query)).rows;
const remove = (account) => center.staff.call(`DELETE /staff/members/${account.id}`);

/** The tables, of any schema, in which some row holds one of the texts. */
async function tablesHolding(...texts) {
  const tables = await rowsOf(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const patterns = sql.param(texts.map((text) => `%${text}%`));
  const holding = [];
  for (const { name } of tables) {
    const search = sql`select from ${sql.raw(name)} t where t::text ilike any(${patterns}::text[])`;
    if ((await rowsOf(search)).length > 0) holding.push(name);
  }
  return holding;
}

/** Leaves a trace of the member in every table that can hold one. */
async function liveAFullLife(member, friend) {
  const order = { product_id: center.products[90].id, receipt: 'local:paid:once' };
  await member.call('POST /purchases/confirm', order);
  await center.book(member, await center.addClass('2026-10-20T10:30'));
  await center.enter(member);
  await member.call('POST /devices', { push_token: 'her-phone', platform: 'ios' });
  await member.call('POST /me/calendar-feed');
  await center.staff.call('POST /staff/announcements', { title: 'Closed', body: 'On Monday.' });

  const photos = [await newPhoto(center, member), await newPhoto(center, member)];
  await member.call('PATCH /me', { avatar_url: photos[0] });
  const own = await member.call('POST /posts', { text: 'Her words', photo_urls: [photos[1]] });
  await friend.call(`POST /posts/${own.id}/comments`, { text: 'Well done, Quitèria' });
  const { id } = await friend.call('POST /posts', { text: 'Stays' });
  await member.call(`PUT /posts/${id}/like`);
  await member.call(`POST /posts/${id}/comments`, { text: 'Her words' });
  await member.call(`POST /posts/${id}/reports`, { reason: 'Her words' });

  await member.call('POST /auth/code', { email: member.email });
  // The demo does not count wrong tries.
  await center.ctx.db.insert(wrongTries).values({ email: member.email, at: own.created_at });
  await member.call('POST /me/deletion-request');
  return { order, photos };
}

test('after a deletion no table names the person, and the takings are unchanged', async () => {
  const details = { phone: '+34611223344', emergency_contact: 'Her brother' };
  const member = await center.member('Quitèria Zabalza', details);
  const friend = await center.member('Biel');
  const { order, photos } = await liveAFullLife(member, friend);
  const traces = [member.id, member.email, 'Quitèria', 'zabalza', 'Her words', 'her-phone'];
  traces.push(...Object.values(details));
  const takings = () =>
    rowsOf(sql`select id, amount_cents, status, method from purchases order by seq`);
  const before = await takings();

  // A new table that points to people fails here until the life above fills it.
  const personal = await rowsOf(sql`
    select distinct format('%I.%I', table_schema, table_name) as name
    from information_schema.columns where column_name in ('profile_id', 'email')`);
  expect(new Set(await tablesHolding(...traces))).toEqual(
    new Set(personal.map(({ name }) => name)),
  );

  await remove(member);

  expect(await tablesHolding(...traces, order.receipt)).toEqual([]);
  expect(await takings()).toEqual(before);
  for (const url of photos) expect(await statusOf(center, url)).toBe(404);
  expect((await friend.call('GET /posts')).items).toMatchObject([
    { text: 'Stays', like_count: 0, comment_count: 0 },
  ]);
  expect(await member.refusal('GET /me')).toBe('401 unauthorized');
  expect(await center.enter(member)).toMatchObject({ reason: 'bad_signature', member: null });

  const returned = await center.signIn(member.email);
  expect(returned.id).not.toBe(member.id);
  expect(await returned.refusal('POST /purchases/confirm', order)).toBe('409 receipt_used');
});

test('a store’s refund, before the deletion or after it, keeps no reference to the buyer', async () => {
  const member = await center.member('Ana', { plan: null });
  const [before, after] = ['local:paid:refunded-before', 'local:paid:refunded-after'];
  const refund = (reference) => applyStoreRefunds(center.ctx, [{ provider: 'local', reference }]);
  for (const receipt of [before, after]) {
    await member.call('POST /purchases/confirm', { product_id: center.products[30].id, receipt });
  }

  await refund(before);
  await remove(member);
  await refund(after);

  expect(await tablesHolding(before, after)).toEqual([]);
  expect(await rowsOf(sql`select distinct status from purchases`)).toEqual([
    { status: 'refunded' },
  ]);
});

test('their places go to those waiting, and their face leaves past classes', async () => {
  const [ana, biel, carla] = await Promise.all(
    ['Ana', 'Biel', 'Carla'].map((name) => center.member(name)),
  );
  const past = await center.addClass('2026-10-20T12:00');
  const coming = await center.addClass('2026-10-22T19:00', { capacity: 1 });
  await center.book(ana, past);
  for (const account of [ana, biel, carla]) await center.book(account, coming);
  await center.setClock('2026-10-21T10:00');
  const week = async (account) => (await account.call('GET /schedule')).sessions;
  expect((await week(biel))[0].faces).toMatchObject([{ display_name: 'Ana' }]);

  await remove(ana);

  expect(await week(biel)).toMatchObject([
    { faces: [] },
    { faces: [{ display_name: 'Biel' }], my_booking: { status: 'booked' } },
  ]);
  expect((await week(carla))[1].my_booking).toMatchObject({ waitlist_pos: 1 });
  expect((await biel.call('GET /notifications')).items).toMatchObject([
    { notice: { key: 'promoted' } },
  ]);
});

test('the queue lists who has waited longest first, until it is done or withdrawn', async () => {
  const [ana, biel] = [await center.member('Ana'), await center.member('Biel')];
  const queue = async () =>
    (await center.staff.call('GET /staff/deletions')).items.map(({ id }) => id);
  await biel.call('POST /me/deletion-request');
  await center.setClock('2026-10-21T10:00');
  await ana.call('POST /me/deletion-request');
  expect(await queue()).toEqual([biel.id, ana.id]);
  await remove(biel);
  await ana.call('DELETE /me/deletion-request');
  expect(await queue()).toEqual([]);
});
