import { type LocalDate, overlapsMembership, planPeriod, pushedBackBy } from '@center/core';
import { eq } from 'drizzle-orm';

import { entitlements, type products } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { PlacesUnit } from '../bookings/places';
import { coverageOf, type HeldCoverage } from './queries';

export interface Grant {
  profileId: string;
  product: typeof products.$inferSelect;
  firstDay?: LocalDate;
}

export async function heldBy({ tx }: PlacesUnit, profileId: string): Promise<HeldCoverage[]> {
  return (await coverageOf(tx, [profileId], 0)).get(profileId) ?? [];
}

export async function saveNewDates({ tx }: PlacesUnit, moved: HeldCoverage[]): Promise<void> {
  for (const { id, valid_from, valid_to } of moved) {
    await tx.update(entitlements).set({ valid_from, valid_to }).where(eq(entitlements.id, id));
  }
}

export async function grantEntitlement(
  unit: PlacesUnit,
  purchaseId: string,
  grant: Grant,
): Promise<void> {
  const { tx, now, zone } = unit;
  const { profileId, product, firstDay } = grant;
  const held = await heldBy(unit, profileId);
  const period = planPeriod({ product, held, firstDay, now, zone });
  if (product.kind === 'membership') {
    if (firstDay && overlapsMembership(period, held)) throw new Refusal('membership_overlap');
    await saveNewDates(unit, pushedBackBy(period, held, zone));
  }
  await tx
    .insert(entitlements)
    .values({ ...period, kind: product.kind, profile_id: profileId, purchase_id: purchaseId });
  // A first plan also opens the attendee lists and the feed.
  unit.signal(profileId, 'access', 'schedule', 'posts');
}
