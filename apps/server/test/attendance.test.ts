import { expect, test } from 'vitest';

import { runDueWork } from '../src/jobs';
import { fill, standings } from './support/bookings';
import { useCenter } from './support/center';

const center = useCenter();

async function enterAt(member, time) {
  await center.setClock(time);
  await center.enter(member);
}

test('an entry attends from 60 minutes before to 30 after the start, both ends included', async () => {
  const session = await center.addClass('2026-10-20T19:00');
  const members = await fill(center, session, 4);
  for (const [index, time] of ['17:59:59', '18:00:00', '19:30:00', '19:30:01'].entries()) {
    await enterAt(members[index], `2026-10-20T${time}`);
  }
  expect(await standings(members, session)).toEqual(['booked', 'attended', 'attended', 'booked']);
  expect((await center.staff.call(`GET /sessions/${session.id}`)).spots_left).toBe(16);
});

test('one entry attends every booked class whose window holds it, and a waitlisted one once promoted', async () => {
  const full = await center.addClass('2026-10-20T10:45', { capacity: 1 });
  const [holder, ana] = await fill(center, full, 2);
  const [first, second, bookedInside] = await Promise.all(
    ['10:10', '11:00', '10:30'].map((time) => center.addClass(`2026-10-20T${time}`)),
  );
  for (const session of [first, second]) await center.book(ana, session);
  await center.enter(ana);
  const standing = async (session) => (await standings([ana], session))[0];
  expect(await Promise.all([first, second, full].map(standing))).toEqual([
    'attended',
    'attended',
    1,
  ]);

  await center.setClock('2026-10-20T10:20');
  expect((await center.book(ana, bookedInside)).status).toBe('attended');
  await center.staff.call(`DELETE /staff/bookings/${holder.booking.id}`);
  expect(await standing(full)).toBe('attended');
});

test('an unused place is a no-show an hour after the end, however late or often the job runs', async () => {
  const session = await center.addClass('2026-10-20T19:00', { duration_min: 90 });
  const members = await fill(center, session, 2);
  await enterAt(members[0], '2026-10-20T18:50');
  await center.setClock('2026-10-20T21:29:59');
  expect(await standings(members, session)).toEqual(['attended', 'booked']);
  await center.setClock('2026-10-20T21:30');
  await Promise.all([runDueWork(center.ctx), runDueWork(center.ctx)]);
  expect(await standings(members, session)).toEqual(['attended', 'no_show']);
});

test('staff correct attendance once the class is near, and the job leaves it so', async () => {
  const session = await center.addClass('2026-10-20T19:00', { capacity: 2 });
  const members = await fill(center, session, 3);
  const mark = (member, status) =>
    center.staff.refusal(`PUT /staff/bookings/${member.booking.id}/attendance`, { status });
  expect(await mark(members[0], 'attended')).toBe('409 too_early');
  await enterAt(members[1], '2026-10-20T18:50');
  await mark(members[0], 'attended');
  await mark(members[1], 'no_show');
  expect(await mark(members[2], 'attended')).toBe('409 no_place_held');
  await center.setClock('2026-10-25T12:00');
  expect(await standings(members, session)).toEqual(['attended', 'no_show', null]);
});

test('an entry without a class is a training day of the center’s calendar, and no class', async () => {
  const ana = await center.member('Ana', { plan: 365 });
  for (const time of ['2026-12-22T19:00', '2027-01-02T11:00']) await enterAt(ana, time);
  await center.setClock('2027-01-03T23:15Z');
  expect(await ana.call('GET /me/stats')).toEqual({
    streak: 2,
    total_classes: 0,
    training_days_this_month: 1,
  });
  for (const time of ['2027-01-03T23:30Z', '2027-01-04T19:00']) await enterAt(ana, time);
  expect(await ana.call('GET /me/stats')).toEqual({
    streak: 3,
    total_classes: 0,
    training_days_this_month: 2,
  });
});
