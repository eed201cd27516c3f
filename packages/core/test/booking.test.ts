import { expect, test } from 'vitest';

import { bookingAction, inAttendeeOrder, toIso } from '../src/rules';
import { at, plan, ZONE } from './support';

const classAt = (wallTime, id = wallTime) => ({
  id,
  starts_at: toIso(at(wallTime)),
  duration_min: 60,
});
const entry = (wallTime, status = 'booked') => ({ status, session: classAt(wallTime) });

/** The action on the 19:00 class of 27 October 2026. */
function actionAt(now, { diary = [], entitlements = [plan('2026-10-10', 30)], ...session } = {}) {
  return bookingAction({
    session: {
      ...classAt('2026-10-27 19:00', 'this'),
      status: 'scheduled',
      spots_left: 1,
      ...session,
    },
    diary,
    entitlements,
    now: at(now),
    zone: ZONE,
  });
}

test('booking opens seven calendar days before at the same wall time, and closes at the start', () => {
  expect(actionAt('2026-10-20 18:59:59')).toEqual({
    kind: 'not_open_yet',
    opensAt: at('2026-10-20 19:00'),
  });
  expect(actionAt('2026-10-20 19:00').kind).toBe('book');
  expect(actionAt('2026-10-27 18:59:59').kind).toBe('book');
  expect(actionAt('2026-10-27 19:00').kind).toBe('already_started');
});

test('cancelling works at 17:00:00 and not at 17:00:01, and a late booker is warned', () => {
  const my_booking = { status: 'booked', waitlist_pos: null };
  expect(actionAt('2026-10-27 17:00:00', { my_booking })).toEqual({
    kind: 'cancel',
    deadline: at('2026-10-27 17:00'),
  });
  expect(actionAt('2026-10-27 17:00:01', { my_booking }).kind).toBe('too_late');
  expect(actionAt('2026-10-27 17:00:00').binding).toBe(false);
  expect(actionAt('2026-10-27 17:00:01').binding).toBe(true);
});

test('a full class waitlists, and the waitlist can be left until the start', () => {
  const my_booking = { status: 'waitlisted', waitlist_pos: 2 };
  expect(actionAt('2026-10-27 12:00', { spots_left: 0 }).kind).toBe('join_waitlist');
  expect(actionAt('2026-10-27 18:59', { my_booking })).toEqual({
    kind: 'leave_waitlist',
    position: 2,
  });
  expect(actionAt('2026-10-27 19:00', { my_booking }).kind).toBe('already_started');
});

test('the entitlement must cover the start of the class, not the moment of booking', () => {
  expect(actionAt('2026-10-26 12:00', { entitlements: [plan('2026-10-26', 1)] })).toEqual({
    kind: 'no_entitlement',
    day: '2026-10-27',
  });
  expect(actionAt('2026-10-26 12:00', { entitlements: [plan('2026-10-27', 1)] }).kind).toBe('book');
});

test('the limit counts booked, waitlisted and attended classes of that date that have not started', () => {
  const diary = [
    entry('2026-10-27 00:30', 'attended'),
    entry('2026-10-27 12:00', 'waitlisted'),
    entry('2026-10-27 23:30'),
  ];
  expect(actionAt('2026-10-27 00:00', { diary }).kind).toBe('daily_limit');
  expect(actionAt('2026-10-27 00:30', { diary }).kind).toBe('book');
  const others = [entry('2026-10-27 10:00', 'cancelled'), entry('2026-10-28 00:00')];
  expect(actionAt('2026-10-27 00:00', { diary: [...diary.slice(1), ...others] }).kind).toBe('book');
});

test('an overlap is a warning, and back-to-back classes are none', () => {
  expect(actionAt('2026-10-27 12:00', { diary: [entry('2026-10-27 18:30')] })).toMatchObject({
    kind: 'book',
    overlaps: true,
  });
  expect(
    actionAt('2026-10-27 12:00', { diary: [entry('2026-10-27 18:00'), entry('2026-10-27 20:00')] })
      .overlaps,
  ).toBe(false);
});

test('a cancelled class says so before anything else', () => {
  expect(actionAt('2026-10-28 12:00', { status: 'cancelled', entitlements: [] }).kind).toBe(
    'session_cancelled',
  );
});

test('attendees are listed me first, then by name, then the hidden', () => {
  const attendees = [null, 'Berta', 'Zoe', 'Àlex'].map((display_name) => ({
    display_name,
    is_me: display_name === 'Zoe',
  }));
  expect(inAttendeeOrder(attendees, 'ca').map(({ display_name }) => display_name)).toEqual([
    'Zoe',
    'Àlex',
    'Berta',
    null,
  ]);
});
