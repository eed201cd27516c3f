import { endpoints } from '@center/core/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEMO } from '../src/demo/accounts';
import { useCenter } from './support/center';
import { clientFor } from './support/client';
import { inputFor } from './support/inputs';

const RUNS = 200;

const center = useCenter();

/** A center with something of every kind, so that requests get past "not found". */
async function populate() {
  const [coach, ana, berta] = [
    await center.member('Coach'),
    await center.member('Ana'),
    await center.member('Berta'),
  ];
  await center.staff.call(`PATCH /staff/members/${coach.id}`, { role: 'staff' });
  const soon = await center.addClass('2026-10-20T10:30', { capacity: 1 });
  const series = await center.addClasses('2026-10-21T19:00', { capacity: 1, repeat_weeks: 2 });
  const bookings = [];
  for (const member of [coach, ana, berta]) {
    for (const session of [soon, series[0]]) bookings.push(await center.book(member, session));
  }
  const post = await coach.call('POST /posts', { text: 'Oss', photo_urls: [] });
  const comment = await ana.call(`POST /posts/${post.id}/comments`, { text: 'Oss' });
  const ids = (...rows) => rows.map(({ id }) => id);
  const byKind = {
    sessions: ids(soon, ...series),
    bookings: ids(...bookings),
    members: ids(ana, berta),
    purchases: ids(coach.purchase, ana.purchase),
    products: ids(...Object.values(center.products)),
    disciplines: ids(...center.disciplines),
    posts: ids(post),
    comments: ids(comment),
    notifications: ids(...(await coach.call('GET /notifications')).items, post),
    doors: ['side'],
  };
  const known = (path) => ({
    id: byKind[/(\w+)\/:id/.exec(path)?.[1]],
    session_id: byKind.sessions,
    profile_id: byKind.members,
    product_id: byKind.products,
    discipline_id: byKind.disciplines,
    request_id: [crypto.randomUUID()],
    door_id: ['main'],
    payload: [center.codeOf(ana)],
    email: [ana.email, berta.email, 'new@example.test'],
    refresh_token: [ana.refreshToken],
    color: ['#2563EB'],
  });
  return { coach, known };
}

const encode = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

test.each(Object.entries(endpoints))(
  '%s answers random input without a 5xx',
  async (endpoint, contract) => {
    const { coach, known } = await populate();
    const caller = endpoint.includes(' /door/') ? clientFor(center.app, DEMO.doorKey) : coach;
    const parts = ['params', 'query', 'body'].map((part) =>
      inputFor(contract[part], known(endpoint)),
    );
    const takesInput = contract.params || contract.query || contract.body;
    const statuses = new Set();

    for (const [params, query = {}, body] of fc.sample(fc.tuple(...parts), {
      seed: 7,
      numRuns: takesInput ? RUNS : 1,
    })) {
      const path = endpoint.replace(/:(\w+)/g, (_, name) => encode(params[name]));
      const search = Object.entries(query).map(([name, value]) => `${name}=${encode(value)}`);
      const line = `${path}?${search.join('&')}`;
      const reply = await caller.request(line, body);
      statuses.add(reply.status);

      const story = `${line} ${JSON.stringify(body)}`;
      expect(reply.status, story).toBeLessThan(500);
      if (reply.status >= 400) expect(Object.keys(reply.body), story).toEqual(['code', 'message']);
    }
    // Otherwise the input never reached the handler, and this proved little.
    if (takesInput) expect([...statuses].filter((status) => status !== 422)).not.toEqual([]);
  },
);

test('addresses outside the table of endpoints answer odd text without a 5xx', async () => {
  const odd = [
    '%00',
    '%',
    '%ff',
    '%2e%2e%2f',
    '%F0%9F%98%80',
    'x'.repeat(500),
    'x.ics',
    crypto.randomUUID(),
  ];
  for (const prefix of ['/', '/media/', '/calendar/', '/docs/', '/docs/static/', '/live?']) {
    for (const text of odd) {
      const { statusCode } = await center.app.inject(prefix + text);
      expect(statusCode, prefix + text).toBeLessThan(500);
    }
  }
});
