import { describe, expect, test } from 'vitest';

import { fill, noticesOf, standings } from './support/bookings';
import { useCenter } from './support/center';

const center = useCenter();
const tryBooking = (member, session) => member.refusal(`POST /sessions/${session.id}/bookings`);
const cancel = (member) => member.call(`DELETE /bookings/${member.booking.id}`);

describe('booking', () => {
  test('opens seven days before at the same wall time and closes at the start', async () => {
    const [ana, pol] = [await center.member(), await center.member()];
    const session = await center.addClass('2026-10-27T19:00');
    await center.setClock('2026-10-20T18:59:59');
    expect(await tryBooking(ana, session)).toBe('409 not_open_yet');
    await center.setClock('2026-10-20T19:00');
    expect((await center.book(ana, session)).status).toBe('booked');
    await center.setClock('2026-10-27T19:00');
    expect(await tryBooking(pol, session)).toBe('409 already_started');
  });

  test('needs an entitlement on the day of a class that exists and is held', async () => {
    const guest = await center.member('Guest', { plan: 1 });
    const [today, tomorrow] = [
      await center.addClass('2026-10-20T19:00'),
      await center.addClass('2026-10-21T19:00'),
    ];
    await center.staff.call(`POST /staff/sessions/${today.id}/cancel`, { reason: 'Flood' });
    expect(
      await Promise.all(
        [today, tomorrow, { id: guest.id }].map((session) => tryBooking(guest, session)),
      ),
    ).toEqual(['409 session_cancelled', '403 no_entitlement', '404 not_found']);
  });

  test('twice, at once or after the start, returns the one booking', async () => {
    const [ana, session] = [await center.member(), await center.addClass('2026-10-20T19:00')];
    const [first, second] = await Promise.all([
      center.book(ana, session),
      center.book(ana, session),
    ]);
    await center.setClock('2026-10-20T19:10');
    expect([second, await center.book(ana, session)]).toEqual([first, first]);
    expect((await ana.call(`GET /sessions/${session.id}`)).spots_left).toBe(19);
  });

  test('stops at three classes on a day, until one has started', async () => {
    const ana = await center.member();
    const classes = await Promise.all(
      ['11:00', '12:00', '12:00', '23:30'].map((time) => center.addClass(`2026-10-20T${time}`)),
    );
    for (const session of classes.slice(0, 3)) await center.book(ana, session);
    expect(await tryBooking(ana, classes[3])).toBe('409 daily_limit');
    await center.book(ana, await center.addClass('2026-10-21T00:30'));
    await center.setClock('2026-10-20T11:00');
    expect((await center.book(ana, classes[3])).status).toBe('booked');
  });
});

describe('cancelling', () => {
  test('works at 17:00:00 and not at 17:00:01 for a 19:00 class', async () => {
    const [punctual, late] = await fill(center, await center.addClass('2026-10-20T19:00'), 2);
    await center.setClock('2026-10-20T17:00:00');
    const cancelled = await cancel(punctual);
    await center.setClock('2026-10-20T17:00:01');
    expect(await late.refusal(`DELETE /bookings/${late.booking.id}`)).toBe('409 too_late');
    expect([cancelled.status, await cancel(punctual)]).toEqual(['cancelled', cancelled]);
  });

  test('promotes and tells the first in line, and booking again goes to the back', async () => {
    const session = await center.addClass('2026-10-20T19:00', { capacity: 2 });
    const members = await fill(center, session, 5);
    expect(await standings(members, session)).toEqual(['booked', 'booked', 1, 2, 3]);
    await cancel(members[0]);
    await center.book(members[0], session);
    await cancel(members[0]);
    expect(await standings(members, session)).toEqual([3, 'booked', 'booked', 1, 2]);
    expect(await noticesOf(members[2])).toMatchObject([{ category: 'class', key: 'promoted' }]);
    expect(await noticesOf(members[3])).toEqual([]);
  });

  test('a waitlist place works until the start; those still waiting then are cancelled', async () => {
    const session = await center.addClass('2026-10-20T19:00', { capacity: 1 });
    const members = await fill(center, session, 3);
    await center.setClock('2026-10-20T18:59');
    await cancel(members[1]);
    expect(await standings(members, session)).toEqual(['booked', null, 1]);
    await center.setClock('2026-10-22T12:00');
    expect((await members[2].call('GET /bookings')).items).toMatchObject([
      { status: 'cancelled', waitlist_pos: null },
    ]);
  });
});

describe('staff', () => {
  const add = (member, session) =>
    center.staff.request(`POST /staff/sessions/${session.id}/bookings`, { profile_id: member.id });

  test('remove a member past the deadline, and the place goes to the first in line', async () => {
    const session = await center.addClass('2026-10-20T11:00', { capacity: 1 });
    const members = await fill(center, session, 2);
    await center.staff.call(`DELETE /staff/bookings/${members[0].booking.id}`);
    expect(await standings(members, session)).toEqual([null, 'booked']);
    expect(await noticesOf(members[0])).toMatchObject([{ key: 'booking_dropped', cause: 'staff' }]);
  });

  test('promote nobody by freeing a place after the start, even before the waitlist is closed', async () => {
    const session = await center.addClass('2026-10-20T10:15', { capacity: 1 });
    const members = await fill(center, session, 2);
    center.ctx.clock.set(Date.parse(session.starts_at));
    await center.staff.call(`DELETE /staff/bookings/${members[0].booking.id}`);
    expect(await standings(members, session)).not.toContain('booked');
  });

  test('add a member outside the booking window, but never over capacity or without a plan', async () => {
    const [ana, pol, prospect] = [
      await center.member(),
      await center.member(),
      await center.member('Eva', { plan: null }),
    ];
    const distant = await center.addClass('2026-11-10T19:00', { capacity: 1 });
    const started = await center.addClass('2026-10-20T09:45', { capacity: 1 });
    expect((await add(ana, distant)).body.status).toBe('booked');
    expect((await add(pol, distant)).body.status).toBe('waitlisted');
    expect((await add(prospect, distant)).body.code).toBe('no_entitlement');
    expect((await add(ana, started)).body.status).toBe('booked');
    expect((await add(pol, started)).body.code).toBe('class_full');
    expect(await noticesOf(pol)).toMatchObject([{ key: 'added_by_staff', waitlisted: true }]);
  });
});

test('my bookings come in pages, upcoming soonest first and past latest first', async () => {
  const ana = await center.member();
  const made = [];
  for (const day of [20, 21, 22, 23, 23, 24])
    made.push(await center.book(ana, await center.addClass(`2026-10-${day}T19:00`)));
  await ana.call(`DELETE /bookings/${made[5].id}`);
  await center.setClock('2026-10-22T19:30');

  async function walk(when, cursor = '') {
    const { items, next_cursor } = await ana.call(`GET /bookings?limit=2${when}${cursor}`);
    const order = items.map(({ id }) => made.findIndex((booking) => booking.id === id));
    return next_cursor ? [...order, ...(await walk(when, `&cursor=${next_cursor}`))] : order;
  }
  expect(await walk('&when=upcoming')).toEqual([2, 3, 4]);
  expect(await walk('&when=past')).toEqual([5, 1, 0]);
  expect(await walk('')).toEqual([5, 4, 3, 2, 1, 0]);
});
