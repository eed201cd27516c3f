import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

import { endpoints } from '@center/core/contracts';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { useCenter } from './support/center';
import { newPhoto } from './support/photos';

/** Every route that Fastify was given, whether or not core's table knows it. */
const registered = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && !url.startsWith('/docs')) registered.push(`${method} ${url}`);
  });
});

const center = useCenter();

const OUTSIDE_THE_TABLE = ['GET /live'];
const OPEN_TO_ALL = [
  'OPTIONS *',
  'GET /health',
  'GET /center',
  'PUT /demo/clock',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  // These have a secret of their own: a door's key, a random address or a store's signature.
  'POST /door/verify',
  'GET /door/pairing',
  'GET /media/:id',
  'GET /media/:id/small',
  'GET /calendar/:id.ics',
];

const guarded = () => registered.filter((route) => !OPEN_TO_ALL.includes(route));
const isForStaff = (route) => route.includes(' /staff/');
const at = (route, id = randomUUID()) => route.replace(/:\w+/, id);

test("the server has every endpoint of core's table, and few others", () => {
  const expected = [...Object.keys(endpoints), ...OUTSIDE_THE_TABLE, ...OPEN_TO_ALL];
  expect(new Set(registered)).toEqual(new Set(expected));
});

test('a stranger gets 401 on every route that is not open to all', async () => {
  for (const route of guarded()) {
    expect(await center.anonymous.refusal(at(route)), route).toBe('401 unauthorized');
  }
});

test('a member gets 403 on every staff route', async () => {
  const ana = await center.member('Ana');
  await ana.call('PATCH /me', { role: 'staff' });
  const routes = guarded().filter(isForStaff);
  expect(routes).toContain('DELETE /staff/members/:id');
  for (const route of routes) {
    expect(await ana.refusal(at(route, ana.id)), route).toBe('403 forbidden');
  }
});

/** A hidden member with one of everything, and all that she would not want known. */
async function privateMember() {
  const details = {
    phone: '+34611223344',
    birth_date: '1971-02-03',
    emergency_contact: 'Her brother',
  };
  const ana = await center.member('Quitèria', { ...details, show_in_attendee_lists: false });
  const avatar_url = await newPhoto(center, ana);
  await ana.call('PATCH /me', { avatar_url });
  const session = await center.addClass('2026-10-21T19:00');
  const booking = await center.book(ana, session);
  const order = { product_id: center.products[90].id, receipt: 'local:paid:hers' };
  const { purchase } = await ana.call('POST /purchases/confirm', order);
  await center.staff.call('POST /staff/announcements', {
    title: 'Hi',
    body: 'Hi',
    session_id: session.id,
  });
  const [notification] = (await ana.call('GET /notifications')).items;
  const device = await ana.call('POST /devices', { push_token: 'her-phone', platform: 'ios' });
  const feed = await ana.call('POST /me/calendar-feed');

  const ids = [ana, booking, purchase, ana.entitlement, notification, device].map(({ id }) => id);
  const secrets = [
    ana.email,
    'Quitèria',
    ana.secret,
    avatar_url,
    feed.url,
    ...Object.values(details),
  ];
  return { ana, session, order, ids, secrets };
}

async function rowsOwnedBy({ id }) {
  const tables = [
    'bookings',
    'purchases',
    'entitlements',
    'notifications',
    'devices',
    'sign_ins',
    'photos',
  ];
  const queries = [
    sql`select * from profiles where id = ${id}`,
    ...tables.map(
      (table) => sql`select * from ${sql.raw(table)} where profile_id = ${id} order by id`,
    ),
  ];
  return Promise.all(queries.map(async (query) => (await center.ctx.db.execute(query)).rows));
}

test("no route lets a member read or change another's records", async () => {
  const { ana, session, order, ids, secrets } = await privateMember();
  const { email } = await center.member('Biel');
  const before = await rowsOwnedBy(ana);
  // Valid for every route that takes a body, and pointing at her wherever it can.
  const pointer = { id: ana.id, profile_id: ana.id, email: ana.email };
  const fields = {
    display_name: 'Biel',
    text: 'Hi',
    reason: 'Hi',
    push_token: 'his',
    platform: 'ios',
  };
  const body = { ...pointer, ...fields, ...order };

  for (const route of guarded().filter((each) => each in endpoints && each !== 'POST /media')) {
    // Anew each time, since one of the routes signs him out.
    const biel = await center.signIn(email);
    for (const id of route.includes(':') ? [...ids, session.id] : [ana.id]) {
      const line = `${at(route, id)}?${new URLSearchParams(pointer)}`;
      const reply = await biel.request(line, endpoints[route].body && body);
      const isHers = route.includes(':') && id !== session.id;
      expect(isHers ? [403, 404] : [200, 204, 403, 404, 409], line).toContain(reply.status);
      const text = JSON.stringify(reply);
      expect(
        [...ids, ...secrets].filter((known) => text.includes(known)),
        line,
      ).toEqual([]);
    }
  }
  expect(await rowsOwnedBy(ana)).toEqual(before);
});
