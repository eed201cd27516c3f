import { endpoints } from '@center/core/contracts';
import { describe, expect, test } from 'vitest';

import { useCenter } from './support/center';

const center = useCenter();
const week = (member, date = '2026-10-20') => member.call(`GET /schedule?week=${date}`);
const names = (faces) => faces.map(({ display_name }) => display_name);

describe('the week', () => {
  test('runs from Monday to Sunday at the center, in start order', async () => {
    for (const start of [
      '2027-01-10T23:30',
      '2027-01-11T00:00',
      '2027-01-04T00:00',
      '2027-01-03T23:59',
    ])
      await center.addClass(start);
    const { week_start, sessions } = await week(center.staff, '2027-01-10');
    expect([week_start, ...sessions.map(({ starts_at }) => starts_at)]).toEqual([
      '2027-01-04',
      '2027-01-03T23:00:00.000Z',
      '2027-01-10T22:30:00.000Z',
    ]);
    expect((await center.staff.call('GET /schedule')).week_start).toBe('2026-10-19');
  });

  test('is the same as each class read alone, for each reader, after every kind of change', async () => {
    const readers = [
      await center.member('Àlex "Ninja" 🥋'),
      await center.member('Berta'),
      await center.member('Eva', { plan: null }),
    ];
    const [alex, berta] = readers;
    const [first, second] = [
      await center.addClass('2026-10-21T19:00', { capacity: 1 }),
      await center.addClass('2026-10-22T19:00', { description: 'null}, "my_booking":null' }),
    ];
    const move = (starts_at) =>
      center.staff.call(`PATCH /staff/sessions/${first.id}`, { starts_at });
    const steps = [
      [2, () => center.book(alex, second)],
      [2, () => center.book(alex, first)],
      [2, () => center.book(berta, first)],
      [2, () => alex.call('PATCH /me', { display_name: 'Àlex' })],
      [1, () => move('2026-10-26T19:00')],
      [2, () => move('2026-10-23T19:00')],
      [2, () => center.staff.call(`POST /staff/purchases/${alex.purchase.id}/refund`)],
      [2, () => center.staff.call(`POST /staff/sessions/${first.id}/cancel`, { reason: 'Works' })],
    ];
    for (const [classes, step] of steps) {
      await step();
      for (const [index, answer] of (
        await Promise.all(readers.map((reader) => week(reader)))
      ).entries()) {
        expect(endpoints['GET /schedule'].response.parse(answer)).toEqual(answer);
        expect(answer.sessions).toHaveLength(classes);
        for (const session of answer.sessions)
          expect(await readers[index].call(`GET /sessions/${session.id}`)).toMatchObject(session);
      }
    }
  });
});

describe('who is coming', () => {
  async function classOf(...people) {
    const session = await center.addClass('2026-10-20T19:00', { capacity: 4 });
    const members = [];
    for (const name of people) {
      members.push(await center.member(name, { show_in_attendee_lists: name !== 'Secret' }));
      await center.book(members.at(-1), session);
    }
    return { members, session, view: (member) => member.call(`GET /sessions/${session.id}`) };
  }

  test('is me, the visible by name, then the hidden, and of the waitlist only its length', async () => {
    const { members, view } = await classOf('Secret', 'Berta', 'Zoe', 'Àlex', 'Waiting');
    const seen = await view(members[2]);
    expect(seen.attendees).toEqual(
      ['Zoe', 'Àlex', 'Berta', null].map((display_name) => ({
        display_name,
        avatar_url: null,
        is_me: display_name === 'Zoe',
      })),
    );
    expect([names(seen.faces), seen.waitlist_count]).toEqual([['Berta', 'Zoe', 'Àlex'], 1]);
    const everything = JSON.stringify([seen, await week(members[2])]);
    for (const leak of ['Secret', 'Waiting', members[0].id, members[1].id])
      expect(everything).not.toContain(leak);
  });

  test('shows a hidden member their own row, and staff every name on the roster', async () => {
    const { members, session, view } = await classOf('Secret', 'Berta');
    expect(names((await view(members[0])).attendees)).toEqual(['Secret', 'Berta']);
    const { attendees } = await center.staff.call(`GET /staff/sessions/${session.id}/roster`);
    expect(names(attendees.map(({ member }) => member))).toEqual(['Berta', 'Secret']);
  });

  test('loses a member from the very next answer when they hide, also in past weeks', async () => {
    const { members } = await classOf('Berta', 'Zoe');
    await center.setClock('2026-11-03T12:00');
    expect(names((await week(members[1])).sessions[0].faces)).toEqual(['Berta', 'Zoe']);
    await members[0].call('PATCH /me', { show_in_attendee_lists: false });
    expect(names((await week(members[1])).sessions[0].faces)).toEqual(['Zoe']);
  });

  test('is only a count until the reader has held an entitlement', async () => {
    const { view } = await classOf('Berta');
    const prospect = await center.member('Eva', { plan: null });
    expect(await view(prospect)).toMatchObject({
      spots_left: 3,
      can_see_attendees: false,
      attendees: [],
      faces: [],
    });
    expect(await week(prospect)).toMatchObject({
      can_see_attendees: false,
      sessions: [{ faces: [] }],
    });
    await center.sell(prospect, 1);
    await center.setClock('2026-10-22T12:00');
    expect(names((await view(prospect)).attendees)).toEqual(['Berta']);
  });
});
