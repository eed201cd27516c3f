import { entitlementAt, overlapsMembership, planPeriod, toMillis, type Period } from '@center/core';

export interface SaleTerms {
  period: Period;
  /** Why these dates should not be sold. */
  obstacle?: 'over' | 'overlap' | 'covered';
}

export function saleTerms(order: Parameters<typeof planPeriod>[0]): SaleTerms {
  const { product, held, now } = order;
  const period = planPeriod(order);
  if (toMillis(period.valid_to) < now) return { period, obstacle: 'over' };
  if (product.kind === 'day_pass') {
    return entitlementAt(held, period.valid_from) ? { period, obstacle: 'covered' } : { period };
  }
  return overlapsMembership(period, held) ? { period, obstacle: 'overlap' } : { period };
}
