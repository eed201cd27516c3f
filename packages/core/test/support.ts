import { atWallTime, planPeriod } from '../src/rules';

export const ZONE = 'Europe/Madrid';
export const SEEDED = { seed: 20_261_020, numRuns: 300 };

/** The instant of a wall time at the center, such as '2026-10-20 19:00'. */
export const at = (wallTime) => atWallTime(...wallTime.split(' '), ZONE);

/** An entitlement of so many days; one day makes it a day pass. */
export function plan(firstDay, days) {
  const product = { kind: days === 1 ? 'day_pass' : 'membership', duration_days: days };
  return { kind: product.kind, ...planPeriod({ product, held: [], firstDay, now: 0, zone: ZONE }) };
}
