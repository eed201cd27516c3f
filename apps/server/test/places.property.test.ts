import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyAction, HOURS, perform } from './support/actions';
import { useCenter } from './support/center';
import { brokenRules } from './support/invariants';

const center = useCenter();

test('no sequence of bookings, cancellations, class changes, sales and refunds breaks a rule', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyAction, { minLength: 30, maxLength: 60 }), async (actions) => {
      const members = await Promise.all(
        [1, 1, 30, 30].map((plan) => center.member('Ana', { plan })),
      );
      const classes = await Promise.all(
        HOURS.map((hour) => center.addClass(`2026-10-20T${hour}:00`, { capacity: 1 })),
      );
      for (const action of actions) {
        const { status, body } = await perform(center, members, classes, action);
        outcomes.add(body.code ?? body.status);
        expect(status).toBeLessThan(500);
        expect(await brokenRules(center.ctx.db)).toEqual([]);
      }
    }),
    { seed: 20, numRuns: 12, endOnFailure: true },
  );
  // The sequences reach the cases that matter.
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'waitlisted',
      'cancelled',
      'refunded',
      'daily_limit',
      'no_entitlement',
      'capacity_below_taken',
    ]),
  );
});
