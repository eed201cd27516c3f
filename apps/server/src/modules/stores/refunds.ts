import type { Context } from '../../context';
import { storeRefunds } from '../../db/schema';
import type { Payment } from '../../gateways/receipts/receipts';
import { transactPlaces } from '../bookings/places';
import { purchaseOfPayment } from '../passes/references';
import { refundPurchase } from '../passes/refund';

/** A store says that it gave the money back. Hearing it again changes nothing. */
export async function applyStoreRefunds(ctx: Context, payments: Payment[]): Promise<void> {
  for (const { provider: method, reference: provider_ref } of payments) {
    await transactPlaces(ctx, async (unit) => {
      await unit.tx.insert(storeRefunds).values({ method, provider_ref }).onConflictDoNothing();
      const purchase = await purchaseOfPayment(unit.tx, { method, provider_ref });
      if (purchase?.status === 'paid') await refundPurchase(unit, purchase.id);
    });
  }
}
