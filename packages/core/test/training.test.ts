import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, daysTrainedThisMonth, messageOfTheDay, weeklyStreak } from '../src/rules';
import { SEEDED } from './support';

const DAYS = ['2026-12-22', '2027-01-02', '2027-01-05'];

test('an empty current week breaks no streak, and counts once it has a training day', () => {
  expect(weeklyStreak(DAYS, '2027-01-04')).toBe(2);
  expect(weeklyStreak(DAYS, '2027-01-05')).toBe(3);
  expect(weeklyStreak(['2026-12-22', '2027-01-05'], '2027-01-05')).toBe(1);
  expect(weeklyStreak(DAYS, '2027-01-18')).toBe(0);
});

test('the streak is the run of weeks trained, on whichever weekdays', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(6), { minLength: 1, maxLength: 120 }), (weekdays) => {
      const days = weekdays.map((weekday, weeksAgo) =>
        addDays('2027-01-04', weekday - 7 * weeksAgo),
      );
      const beforeTheBreak = addDays('2027-01-04', -7 * (weekdays.length + 1));
      expect(weeklyStreak([...days, ...days, beforeTheBreak], '2027-01-10')).toBe(weekdays.length);
    }),
    SEEDED,
  );
});

test('each date of this month counts once', () => {
  expect(daysTrainedThisMonth([...DAYS, '2027-01-02', '2026-01-03'], '2027-01-06')).toBe(2);
});

test('the message is the day of the year, from 1, modulo the count', () => {
  const messages = ['a', 'b', 'c'];
  expect(
    ['2027-01-01', '2027-01-03', '2027-12-31'].map((day) => messageOfTheDay(messages, day)),
  ).toEqual(['b', 'a', 'c']);
});
