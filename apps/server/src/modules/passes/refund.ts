import { pulledForwardBy, toIso } from '@center/core';
import type { Purchase } from '@center/core/contracts';
import { eq } from 'drizzle-orm';

import { entitlements, purchases } from '../../db/schema';
import { Refusal } from '../../refusal';
import { dropDisallowed } from '../bookings/cancel';
import type { PlacesUnit } from '../bookings/places';
import { notify } from '../notifications/notify';
import { heldBy, saveNewDates } from './entitlements';
import { saleOf } from './queries';

/** Takes back what a purchase gave. It moves no money, and repeating it changes nothing. */
export async function refundPurchase(unit: PlacesUnit, purchaseId: string): Promise<Purchase> {
  const { tx, now, zone } = unit;
  const { purchase, entitlement } = await saleOf(tx, purchaseId);
  if (purchase.status === 'refunded') return purchase;
  if (purchase.status !== 'paid') throw new Refusal('not_refundable');

  await tx.update(purchases).set({ status: 'refunded' }).where(eq(purchases.id, purchaseId));
  unit.signal('staff', 'staff');
  // A deleted member's purchase has no entitlement left.
  if (entitlement) {
    const { id, profile_id } = entitlement;
    await tx
      .update(entitlements)
      .set({ revoked_at: toIso(now) })
      .where(eq(entitlements.id, id));
    await saveNewDates(
      unit,
      pulledForwardBy(entitlement, await heldBy(unit, profile_id), now, zone),
    );
    await notify(
      unit,
      [profile_id],
      { key: 'refunded', product: purchase.product },
      { type: 'purchase', id: purchaseId },
    );
    await dropDisallowed(unit, [profile_id]);
    unit.signal(profile_id, 'access', 'profile');
  }
  return { ...purchase, status: 'refunded' };
}
