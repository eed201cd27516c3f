import type { Product } from '../contracts/catalog';
import { type Coverage, entitlementAt, inStartOrder, type Period } from './entitlement';
import {
  addDays,
  daysBetween,
  endOfDay,
  localDate,
  type LocalDate,
  startOfDay,
  toIso,
  toMillis,
} from './time';

export const DAY_PASS_MAX_DAYS_AHEAD = 7;

function periodOfDays(firstDay: LocalDate, days: number, zone: string): Period {
  return {
    valid_from: toIso(startOfDay(firstDay, zone)),
    valid_to: toIso(endOfDay(addDays(firstDay, days - 1), zone)),
  };
}

function dayAfter(period: Period, zone: string): LocalDate {
  return addDays(localDate(period.valid_to, zone), 1);
}

function movedTo<E extends Period>(period: E, firstDay: LocalDate, zone: string): E {
  const days = daysBetween(localDate(period.valid_from, zone), dayAfter(period, zone));
  return { ...period, ...periodOfDays(firstDay, days, zone) };
}

function memberships<E extends Coverage>(entitlements: readonly E[]): E[] {
  return inStartOrder(entitlements.filter(({ kind }) => kind === 'membership'));
}

interface PlanOrder {
  product: Pick<Product, 'kind' | 'duration_days'>;
  held: readonly Coverage[];
  /** The day a pass is for, or the start date that the desk chose. */
  firstDay?: LocalDate;
  now: number;
  zone: string;
}

/** The dates that a purchase gives: the Shop shows them and the server grants them. */
export function planPeriod({ product, held, firstDay, now, zone }: PlanOrder): Period {
  const plans = memberships(held);
  const queuesBehind = product.kind === 'membership' && entitlementAt(plans, now) && plans.at(-1);
  const earliest = queuesBehind ? dayAfter(queuesBehind, zone) : localDate(now, zone);
  return periodOfDays(firstDay ?? earliest, product.duration_days, zone);
}

export function overlapsMembership(period: Period, held: readonly Coverage[]): boolean {
  return memberships(held).some(
    ({ valid_from, valid_to }) =>
      toMillis(valid_from) <= toMillis(period.valid_to) &&
      toMillis(period.valid_from) <= toMillis(valid_to),
  );
}

/** The later memberships that must move back to make room for a new one, with their new dates. */
export function pushedBackBy<E extends Coverage>(
  added: Period,
  held: readonly E[],
  zone: string,
): E[] {
  const moved: E[] = [];
  for (const plan of memberships(held)) {
    const ahead = moved.at(-1) ?? added;
    if (toMillis(plan.valid_from) < toMillis(added.valid_from)) continue;
    if (toMillis(plan.valid_from) > toMillis(ahead.valid_to)) break;
    moved.push(movedTo(plan, dayAfter(ahead, zone), zone));
  }
  return moved;
}

/** The memberships queued right behind a refunded one, with the dates that close the gap. */
export function pulledForwardBy<E extends Coverage>(
  refunded: Coverage,
  held: readonly E[],
  now: number,
  zone: string,
): E[] {
  if (refunded.kind !== 'membership' || toMillis(refunded.valid_to) < now) return [];
  const moved: E[] = [];
  let queueEnd = refunded.valid_to;
  let firstDay = localDate(Math.max(now, toMillis(refunded.valid_from)), zone);
  for (const plan of memberships(held)) {
    if (toMillis(plan.valid_from) !== toMillis(queueEnd) + 1) continue;
    const pulled = movedTo(plan, firstDay, zone);
    moved.push(pulled);
    queueEnd = plan.valid_to;
    firstDay = dayAfter(pulled, zone);
  }
  return moved;
}
