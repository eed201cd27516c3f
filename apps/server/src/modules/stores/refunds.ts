import type { Context } from '../../context';
import type { Payment } from '../../gateways/receipts/receipts';
import { transactPlaces } from '../bookings/places';
import { purchaseOfPayment, rememberRefund } from '../passes/references';
import { refundPurchase } from '../passes/refund';

/** A store says that it gave the money back. Hearing it again changes nothing. */
export async function applyStoreRefunds(ctx: Context, payments: Payment[]): Promise<void> {
  for (const { provider: method, reference: provider_ref } of payments) {
    await transactPlaces(ctx, async (unit) => {
      await rememberRefund(unit.tx, { method, provider_ref });
      const purchase = await purchaseOfPayment(unit.tx, { method, provider_ref });
      if (purchase?.status === 'paid') await refundPurchase(unit, purchase.id);
    });
  }
}
