import type { Entitlement } from '../contracts/passes';
import { daysBetween, type Instant, localDate, toMillis } from './time';

export type Period = Pick<Entitlement, 'valid_from' | 'valid_to'>;
export type Coverage = Period & Pick<Entitlement, 'kind'>;

const ENDING_SOON_DAYS = 7;

export type AccessStatus<E> =
  | { state: 'none'; admits: false }
  | { state: 'starts_later' | 'expired'; admits: false; entitlement: E }
  /** `until` is the end of the unbroken cover, queued renewals included. */
  | { state: 'active' | 'ending_soon' | 'day_pass'; admits: true; entitlement: E; until: string };

export function inStartOrder<E extends Period>(periods: readonly E[]): E[] {
  return [...periods].sort((a, b) => toMillis(a.valid_from) - toMillis(b.valid_from));
}

/**
 * What covers that instant; a membership is used before a pass. A pass spans one calendar day,
 * so while it covers, it is either unused or was used that same day.
 */
export function entitlementAt<E extends Coverage>(
  entitlements: readonly E[],
  instant: Instant,
): E | undefined {
  const at = toMillis(instant);
  const covering = entitlements.filter(
    ({ valid_from, valid_to }) => toMillis(valid_from) <= at && at <= toMillis(valid_to),
  );
  return covering.find(({ kind }) => kind === 'membership') ?? covering[0];
}

function endOfUnbrokenCover(entitlements: readonly Coverage[], from: Coverage): string {
  const next = entitlementAt(entitlements, toMillis(from.valid_to) + 1);
  return next?.kind === 'membership' ? endOfUnbrokenCover(entitlements, next) : from.valid_to;
}

export function accessStatus<E extends Coverage>(
  entitlements: readonly E[],
  now: number,
  zone: string,
): AccessStatus<E> {
  const entitlement = entitlementAt(entitlements, now);
  if (entitlement?.kind === 'day_pass') {
    return { state: 'day_pass', admits: true, entitlement, until: entitlement.valid_to };
  }
  if (entitlement) {
    const until = endOfUnbrokenCover(entitlements, entitlement);
    const daysLeft = daysBetween(localDate(now, zone), localDate(until, zone));
    const state = daysLeft < ENDING_SOON_DAYS ? 'ending_soon' : 'active';
    return { state, admits: true, entitlement, until };
  }
  const next = inStartOrder(entitlements).find(({ valid_from }) => toMillis(valid_from) > now);
  if (next) return { state: 'starts_later', admits: false, entitlement: next };
  const [last] = [...entitlements].sort((a, b) => toMillis(b.valid_to) - toMillis(a.valid_to));
  return last
    ? { state: 'expired', admits: false, entitlement: last }
    : { state: 'none', admits: false };
}
