import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  accessStatus,
  DAY,
  daysBetween,
  entitlementAt,
  localDate,
  overlapsMembership,
  planPeriod,
  pulledForwardBy,
  pushedBackBy,
} from '../src/rules';
import { at, plan, SEEDED, ZONE } from './support';

const MONTHLY = { kind: 'membership', duration_days: 30 };
const dates = ({ valid_from, valid_to }) => [
  localDate(valid_from, ZONE),
  localDate(valid_to, ZONE),
];
const buy = (held, now) => ({
  kind: 'membership',
  ...planPeriod({ product: MONTHLY, held, now, zone: ZONE }),
});

test('a plan ending 31 January admits at 21:00 that day and not at midnight', () => {
  const held = [plan('2027-01-02', 30)];
  expect(entitlementAt(held, at('2027-01-31 21:00'))).toBe(held[0]);
  expect(entitlementAt(held, at('2027-02-01 00:00'))).toBeUndefined();
});

test('two monthly plans bought on 10 October run to 8 November and 8 December', () => {
  const now = at('2026-10-10 12:00');
  const first = buy([plan('2026-10-10', 1)], now);
  expect(dates(first)).toEqual(['2026-10-10', '2026-11-08']);
  expect(dates(buy([first], now))).toEqual(['2026-11-09', '2026-12-08']);
});

test('a running membership is used before a pass', () => {
  expect(
    entitlementAt([plan('2026-10-20', 1), plan('2026-10-01', 30)], at('2026-10-20 19:00')).kind,
  ).toBe('membership');
});

test('a plan bought with none running starts today, and pushes back one that was to start soon', () => {
  const held = [plan('2026-11-01', 30), plan('2027-06-01', 30)];
  const bought = buy(held, at('2026-10-20 12:00'));
  expect(dates(bought)).toEqual(['2026-10-20', '2026-11-18']);
  expect(pushedBackBy(bought, held, ZONE).map(dates)).toEqual([['2026-11-19', '2026-12-18']]);
});

describe('a refund', () => {
  const [running, queued, last] = [
    plan('2026-10-10', 30),
    plan('2026-11-09', 30),
    plan('2026-12-09', 90),
  ];
  const pulled = (refunded, held, now) => pulledForwardBy(refunded, held, at(now), ZONE).map(dates);

  test('of the running plan starts the queue today', () => {
    expect(pulled(running, [queued, last], '2026-10-20 12:00')).toEqual([
      ['2026-10-20', '2026-11-18'],
      ['2026-11-19', '2027-02-16'],
    ]);
  });

  test('of a queued plan closes its gap', () => {
    expect(pulled(queued, [running, last], '2026-10-20 12:00')).toEqual([
      ['2026-11-09', '2027-02-06'],
    ]);
  });

  test('moves neither a plan that has begun nor one with a start date of its own', () => {
    expect(pulled(running, [queued], '2026-11-20 12:00')).toEqual([]);
    expect(pulled(running, [last], '2026-10-20 12:00')).toEqual([]);
  });
});

test('through any purchases and refunds, memberships keep their length and never overlap', () => {
  const steps = fc.array(
    fc.record({ wait: fc.nat(40), refund: fc.option(fc.nat(), { freq: 2 }) }),
    { maxLength: 12 },
  );
  fc.assert(
    fc.property(steps, (sequence) => {
      let now = at('2026-10-10 12:00');
      let held = [{ id: -1, ...plan('2026-12-01', 30) }];
      for (const [id, { wait, refund }] of sequence.entries()) {
        now += wait * DAY;
        const refunded = refund === null ? undefined : held[refund % held.length];
        const bought = refunded ? [] : [{ id, ...buy(held, now) }];
        held = held.filter((kept) => kept !== refunded);
        const moved = refunded
          ? pulledForwardBy(refunded, held, now, ZONE)
          : pushedBackBy(bought[0], held, ZONE);
        held = [...held.map((kept) => moved.find((it) => it.id === kept.id) ?? kept), ...bought];
        for (const one of held) {
          expect(daysBetween(...dates(one))).toBe(29);
          expect(
            overlapsMembership(
              one,
              held.filter((other) => other !== one),
            ),
          ).toBe(false);
        }
      }
    }),
    SEEDED,
  );
});

test.each([
  ['none', []],
  ['active', [plan('2026-10-10', 30)]],
  ['ending_soon', [plan('2026-09-25', 30)]],
  ['active', [plan('2026-09-25', 30), plan('2026-10-25', 30)]],
  ['day_pass', [plan('2026-10-20', 1)]],
  ['starts_later', [plan('2026-08-01', 30), plan('2026-10-21', 1)]],
  ['expired', [plan('2026-10-19', 1)]],
])('the access status is %s', (state, held) => {
  expect(accessStatus(held, at('2026-10-20 12:00'), ZONE).state).toBe(state);
});
