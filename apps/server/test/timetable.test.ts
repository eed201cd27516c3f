import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { fill, noticesOf, standings } from './support/bookings';
import { useCenter } from './support/center';

const center = useCenter();
const change = (session, changes) =>
  center.staff.call(`PATCH /staff/sessions/${session.id}`, changes);
const refusalOf = (session, changes) =>
  center.staff.refusal(`PATCH /staff/sessions/${session.id}`, changes);
const reread = (classes) =>
  Promise.all(classes.map(({ id }) => center.staff.call(`GET /sessions/${id}`)));
const starts = (classes) => classes.map(({ starts_at }) => starts_at.slice(0, 16));

describe('a weekly series', () => {
  test('keeps its wall time across the clock change, also when extended', async () => {
    const series = await center.addClasses('2027-03-23T18:00:00Z', { repeat_weeks: 2 });
    const { items } = await center.staff.call(`POST /staff/sessions/${series[0].id}/extend`, {
      weeks: 1,
    });
    expect(starts([...series, ...items])).toEqual([
      '2027-03-23T18:00',
      '2027-03-30T17:00',
      '2027-04-06T17:00',
    ]);
    expect(items[0].series_id).toBe(series[0].series_id);
  });

  test('is extended once by a request that is repeated', async () => {
    const { id } = await center.addClass('2027-03-23T19:00');
    const request = { weeks: 2, request_id: randomUUID() };
    const extend = () => center.staff.call(`POST /staff/sessions/${id}/extend`, request);
    const [first, again] = await Promise.all([extend(), extend()]);
    expect(starts(first.items)).toEqual(['2027-03-30T17:00', '2027-04-06T17:00']);
    expect(again).toEqual(first);
  });

  test('that ended long ago is extended from its next weekday', async () => {
    const old = await center.addClass('2026-09-01T09:00');
    const { items } = await center.staff.call(`POST /staff/sessions/${old.id}/extend`, {
      weeks: 2,
    });
    expect(starts(items)).toEqual(['2026-10-27T08:00', '2026-11-03T08:00']);
  });

  test.each([
    ['2027-03-28T02:30', 1],
    ['2027-03-21T02:30', 2],
  ])('from %s over %i weeks is refused: that time does not exist', async (start, repeat_weeks) => {
    expect(
      await center.staff.refusal(
        'POST /staff/sessions',
        center.classFields(start, { repeat_weeks }),
      ),
    ).toBe('422 time_does_not_exist');
  });

  test('passes on to the following classes only what changed in this one', async () => {
    const series = await center.addClasses('2026-10-13T19:00', { repeat_weeks: 4 });
    await change(series[3], { coach_name: 'Pau' });
    await change(series[1], {
      ...center.classFields('2026-10-21T20:00', { room: 'Ring' }),
      scope: 'following',
    });
    const changed = await reread(series);
    expect(starts(changed)).toEqual([
      '2026-10-13T17:00',
      '2026-10-21T18:00',
      '2026-10-28T19:00',
      '2026-11-04T19:00',
    ]);
    expect(changed.map(({ coach_name, room }) => `${coach_name}, ${room}`)).toEqual([
      'Marta, Tatami 1',
      'Marta, Ring',
      'Marta, Ring',
      'Pau, Ring',
    ]);
  });

  test('is cancelled from one class on, after the roster has said how many that reaches', async () => {
    const series = await center.addClasses('2026-10-13T19:00', { repeat_weeks: 4 });
    await fill(center, series[1], 2);
    const { reach } = await center.staff.call(`GET /staff/sessions/${series[1].id}/roster`);
    expect(reach).toEqual({
      one: { classes: 1, members: 2 },
      following: { classes: 3, members: 2 },
    });
    await center.staff.call(`POST /staff/sessions/${series[1].id}/cancel`, {
      reason: 'Works',
      scope: 'following',
    });
    expect((await reread(series)).map(({ cancel_reason }) => cancel_reason)).toEqual([
      null,
      'Works',
      'Works',
      'Works',
    ]);
  });
});

test('raising the capacity promotes in order, and it cannot go below the places taken', async () => {
  const session = await center.addClass('2026-10-20T19:00', { capacity: 2 });
  const members = await fill(center, session, 5);
  await change(session, { capacity: 4 });
  expect(await standings(members, session)).toEqual(['booked', 'booked', 'booked', 'booked', 1]);
  expect(await refusalOf(session, { capacity: 3 })).toBe('409 capacity_below_taken');
  expect(await noticesOf(members[0])).toEqual([]);
});

test.each([{ room: 'Ring' }, { coach_name: 'Pau' }, { starts_at: '2026-10-21T20:00' }])(
  'changing %j keeps the bookings and tells each member once',
  async (changes) => {
    const session = await center.addClass('2026-10-20T19:00', { capacity: 1 });
    const members = await fill(center, session, 2);
    await change(session, changes);
    await change(session, changes);
    expect(await standings(members, session)).toEqual(['booked', 1]);
    for (const member of members)
      expect(await noticesOf(member)).toMatchObject([
        { category: 'schedule_change', key: 'class_changed' },
      ]);
  },
);

test('a move drops whoever it leaves uncovered or over the limit, and fills their places', async () => {
  const session = await center.addClass('2026-10-20T19:00', { capacity: 2 });
  const guest = await center.member('Guest', { plan: 1 });
  await center.book(guest, session);
  const [keen, waiting] = await fill(center, session, 2);
  for (const hour of [10, 11, 12])
    await center.book(keen, await center.addClass(`2026-10-21T${hour}:00`));
  await change(session, { starts_at: '2026-10-21T19:00' });
  expect(await standings([guest, keen, waiting], session)).toEqual([null, null, 'booked']);
  expect(await noticesOf(guest)).toMatchObject([
    { category: 'schedule_change', cause: 'no_entitlement' },
  ]);
  expect(await noticesOf(keen)).toMatchObject([
    { category: 'schedule_change', cause: 'daily_limit' },
  ]);
});

test('a move judges attendance anew', async () => {
  const session = await center.addClass('2026-10-20T10:30');
  const members = await fill(center, session, 1);
  await center.enter(members[0]);
  await change(session, { starts_at: '2026-10-20T19:00' });
  expect(await standings(members, session)).toEqual(['booked']);
  await change(session, { starts_at: '2026-10-20T10:45' });
  expect(await standings(members, session)).toEqual(['attended']);
});

test('a class moves neither once it has started nor into the past', async () => {
  const [started, later] = [
    await center.addClass('2026-10-20T10:00'),
    await center.addClass('2026-10-20T19:00'),
  ];
  expect(await refusalOf(started, { starts_at: '2026-10-20T12:00' })).toBe('409 already_started');
  expect(await refusalOf(later, { starts_at: '2026-10-20T09:00' })).toBe('422 in_the_past');
  expect((await change(started, { starts_at: started.starts_at, room: 'Ring' })).room).toBe('Ring');
});

test('cancelling a class cancels booked, attended and waiting alike, and tells each once why', async () => {
  const session = await center.addClass('2026-10-20T10:30', { capacity: 2 });
  const members = await fill(center, session, 3);
  await center.enter(members[0]);
  for (const reason of ['Coach is ill', 'Again'])
    await center.staff.call(`POST /staff/sessions/${session.id}/cancel`, { reason });
  expect(await standings(members, session)).toEqual([null, null, null]);
  for (const member of members) {
    expect((await member.call('GET /notifications')).items).toMatchObject([
      {
        category: 'schedule_change',
        target_id: session.id,
        body: expect.stringContaining('Coach is ill'),
      },
    ]);
  }
  expect(await refusalOf(session, { room: 'Ring' })).toBe('409 session_cancelled');
});
