import { randomUUID } from 'node:crypto';

import {
  DAY_PASS_MAX_DAYS_AHEAD,
  daysBetween,
  localDate,
  type LocalDate,
  toIso,
} from '@center/core';
import type { Locale, ParsedInput, Purchase, Sale } from '@center/core/contracts';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { found } from '../../db/queries';
import { products, purchases } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';
import { type PlacesUnit, transactPlaces } from '../bookings/places';
import { profileForEmail } from '../profile/service';
import { type Grant, grantEntitlement } from './entitlements';
import { saleOf } from './queries';
import { purchaseOfPayment, wasRefunded } from './references';

type Payment = Pick<Purchase, 'method' | 'provider_ref' | 'status'>;

async function productById(db: Db, id: string): Promise<Grant['product']> {
  return found(await db.select().from(products).where(eq(products.id, id)));
}

/** One payment makes one purchase and at most one entitlement, however often it is reported. */
export async function recordPayment(
  unit: PlacesUnit,
  payment: Payment,
  grant: Grant,
): Promise<Sale> {
  const { tx, now } = unit;
  const { profileId, product } = grant;
  const known = await purchaseOfPayment(tx, payment);
  if (known && known.profile_id !== profileId) throw new Refusal('receipt_used');
  if (known && known.status !== 'pending') return saleOf(tx, known.id);

  const { id } = found(
    await tx
      .insert(purchases)
      .values({
        ...payment,
        profile_id: profileId,
        product_id: product.id,
        amount_cents: payment.method === 'free' ? 0 : product.price_cents,
        created_at: toIso(now),
      })
      .onConflictDoUpdate({
        target: [purchases.provider_ref, purchases.method],
        set: { status: payment.status },
      })
      .returning({ id: purchases.id }),
  );
  if (payment.status === 'paid') await grantEntitlement(unit, id, grant);
  unit.signal(profileId, 'access', 'profile');
  unit.signal('staff', 'staff');
  return saleOf(tx, id);
}

/** A receipt can arrive days late; a pass whose day has gone by then is for today. */
function dayOfPass({ now, zone }: PlacesUnit, asked: LocalDate | undefined): LocalDate {
  const today = localDate(now, zone);
  if (!asked || asked < today) return today;
  if (daysBetween(today, asked) > DAY_PASS_MAX_DAYS_AHEAD) throw new Refusal('too_far_ahead');
  return asked;
}

export async function confirmReceipt(
  ctx: Context,
  profileId: string,
  { product_id, receipt, valid_on }: ParsedInput<'POST /purchases/confirm'>['body'],
): Promise<Sale> {
  // A product taken off sale is still honoured: the store has the member's money.
  const product = await productById(ctx.db, product_id);
  const verdict = await ctx.checkReceipt({ receipt, profileId, product });
  if (verdict.status === 'invalid') throw new Refusal('invalid_receipt', verdict.reason);
  if (verdict.status === 'foreign') throw new Refusal('receipt_used');
  if (verdict.status === 'unavailable') throw new Refusal('store_unavailable');

  const payment = {
    method: verdict.provider,
    provider_ref: verdict.reference,
    status: verdict.status,
  };
  return transactPlaces(ctx, async (unit) => {
    if (await wasRefunded(unit.tx, payment)) payment.status = 'failed';
    const firstDay = product.kind === 'day_pass' ? dayOfPass(unit, valid_on) : undefined;
    return recordPayment(unit, payment, { profileId, product, firstDay });
  });
}

/** A profile made here speaks the seller's language until its member signs in. */
export function sellAtDesk(
  ctx: Context,
  sellerLocale: Locale,
  sale: ParsedInput<'POST /staff/sales'>['body'],
): Promise<Sale> {
  return transactPlaces(ctx, async (unit) => {
    const product = await productById(unit.tx, sale.product_id);
    const buyer = await profileForEmail(unit, sale.email, sellerLocale);
    return recordPayment(
      unit,
      { method: sale.method, provider_ref: sale.request_id ?? randomUUID(), status: 'paid' },
      { profileId: buyer.id, product, firstDay: sale.starts_on },
    );
  });
}
