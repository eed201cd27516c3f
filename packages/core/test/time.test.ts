import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import {
  addDays,
  atWallTime,
  endOfDay,
  HOUR,
  localDate,
  localTime,
  MINUTE,
  minuteOfDay,
  startOfDay,
  toIso,
  weekDates,
  weeklyStarts,
} from '../src/rules';
import { at, SEEDED, ZONE } from './support';

test('a weekly repeat keeps its wall time across the clock change', () => {
  expect(weeklyStarts(at('2027-03-23 19:00'), 2, ZONE).map(toIso)).toEqual([
    '2027-03-23T18:00:00.000Z',
    '2027-03-30T17:00:00.000Z',
  ]);
});

test('02:30 on 28 March 2027 does not exist, alone or in a series', () => {
  expect(atWallTime('2027-03-28', '02:30', ZONE)).toBeNull();
  expect(weeklyStarts(at('2027-03-21 02:30'), 2, ZONE)).toBeNull();
});

test('the week after 28 December 2026 is 4 to 10 January 2027', () => {
  const week = weekDates(addDays('2026-12-28', 7));
  expect([week[0], week[6]]).toEqual(['2027-01-04', '2027-01-10']);
  expect(weekDates('2027-01-10')).toEqual(week);
});

test.each([
  ['2027-03-28', 23],
  ['2026-10-25', 25],
])('%s lasts %i hours', (day, hours) => {
  expect(endOfDay(day, ZONE) + 1 - startOfDay(day, ZONE)).toBe(hours * HOUR);
});

test('remembered offsets agree with Luxon in any zone', () => {
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
  const zones = fc.constantFrom(ZONE, 'Atlantic/Canary', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      expect(`${localDate(instant, zone)} ${localTime(instant, zone)}`).toBe(
        DateTime.fromMillis(instant, { zone }).toFormat('yyyy-MM-dd HH:mm'),
      );
    }),
    SEEDED,
  );
});

test.each([
  [ZONE, '2027-03-27'],
  [ZONE, '2026-10-24'],
  ['Australia/Lord_Howe', '2027-04-02'],
])('in %s, every minute of the clock change after %s agrees with Luxon', (zone, day) => {
  const instants = Array.from(
    { length: 48 * 60 },
    (_, minute) => Date.parse(day) + minute * MINUTE,
  );
  const clocks = instants.map((instant) => DateTime.fromMillis(instant, { zone }));
  expect(new Set(clocks.map(({ offset }) => offset)).size).toBe(2);
  expect(instants.map((instant) => minuteOfDay(instant, zone))).toEqual(
    clocks.map(({ hour, minute }) => hour * 60 + minute),
  );
});
