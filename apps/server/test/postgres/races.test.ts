import { drizzle } from 'drizzle-orm/node-postgres';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { DEMO } from '../../src/demo/accounts';
import { anyAction, HOURS, perform } from '../support/actions';
import { START } from '../support/center';
import { spawnCli } from '../support/cli';
import { clientFor, driveDemo } from '../support/client';
import { createDatabase } from '../support/database';
import { brokenRules } from '../support/invariants';
import { listenLive } from '../support/live';

// Two server processes on one database, each in a time zone that is not the center's.
let database, db, processes, urls, center;

beforeAll(async () => {
  database = await createDatabase();
  db = drizzle(database.url);
  const args = ['demo', '--empty', '--port', '0', '--database-url', database.url];
  processes = ['Pacific/Auckland', 'America/Los_Angeles'].map((TZ) => spawnCli(args, { TZ }));
  urls = await Promise.all(
    processes.map(async (process) => (await process.until(/http:\/\/[\d.]+:\d+/))[0]),
  );
  await clientFor(urls[1]).call('PUT /demo/clock', { now: START });
  center = await driveDemo(urls[0]);
  await center.setClock(START);
});

afterAll(async () => {
  await Promise.all([db.$client.end(), ...processes.map((process) => process.stop('SIGTERM'))]);
  await database.drop();
});

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const through = (index, account) => ({ ...account, ...clientFor(urls[index % 2], account.token) });
const members = (count) => times(count, async (index) => through(index, await center.member()));

test('500 members at once on 20 places are 20 booked and positions 1 to 480', async () => {
  const [crowd, session] = [await members(500), await center.addClass('2026-10-23T19:00')];
  const bookings = await Promise.all(crowd.map((member) => center.book(member, session)));
  expect(bookings.filter(({ status }) => status === 'booked')).toHaveLength(20);
  expect(bookings.flatMap(({ waitlist_pos }) => waitlist_pos ?? []).sort((a, b) => a - b)).toEqual(
    await times(480, (index) => index + 1),
  );
  expect(await brokenRules(db)).toEqual([]);
});

test('a member racing for five classes on one day gets three', async () => {
  const classes = await Promise.all(HOURS.map((hour) => center.addClass(`2026-10-24T${hour}:00`)));
  for (const member of await members(10)) {
    const replies = await times(5, (index) =>
      through(index, member).request(`POST /sessions/${classes[index].id}/bookings`),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409]);
  }
});

test('bookings, cancellations, class changes, sales and refunds at once break no rule and never fail', async () => {
  const crowd = await members(25);
  const classes = await Promise.all(
    HOURS.map((hour) => center.addClass(`2026-10-20T${hour}:00`, { capacity: 3 })),
  );
  for (const seed of [1, 2, 3, 4]) {
    const replies = await Promise.all(
      fc
        .sample(anyAction, { seed, numRuns: 150 })
        .map((action, index) =>
          perform({ ...center, staff: through(index, center.staff) }, crowd, classes, action),
        ),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await brokenRules(db)).toEqual([]);
  }
});

test('one code scanned at both processes at once opens once', async () => {
  for (const member of await members(10)) {
    const scan = { payload: center.codeOf(member), door_id: DEMO.doorId };
    const answers = await times(10, (index) =>
      through(index, { token: DEMO.doorKey }).call('POST /door/verify', scan),
    );
    expect(answers.map(({ result, repeat }) => `${result} ${repeat}`).sort()).toEqual([
      'granted false',
      ...Array(9).fill('granted true'),
    ]);
  }
});

test('what changes at one process is signalled and served at once by the other', async () => {
  const [here, there] = await members(2);
  const session = await center.addClass('2026-10-26T19:00');
  const cardThere = async () => (await there.call('GET /schedule?week=2026-10-26')).sessions[0];
  expect((await cardThere()).spots_left).toBe(20);

  await center.book(here, session);
  expect(await cardThere()).toMatchObject({ spots_left: 19, faces: [{ display_name: 'Ana' }] });
  await here.call('PATCH /me', { show_in_attendee_lists: false });
  expect((await cardThere()).faces).toEqual([]);

  const live = await listenLive(urls[1], there);
  await center.staff.call('POST /staff/announcements', { title: 'Hello', body: 'Everyone' });
  await expect.poll(live.topics).toContain('notifications');
});
