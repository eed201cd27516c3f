import type { LocalDate } from '@center/core';
import type { Sale } from '@center/core/contracts';

import type { Billing } from '@gateways/billing';
import {
  holdReceipt,
  releaseReceipt,
  useReceiptsStore,
  type HeldReceipt,
} from '@stores/receipts.store';

import { ApiError } from './apiError';
import { shopService } from './shop.service';

/** While `pending` we hold the receipt; while `awaited` the store has yet to issue one. */
export type Checkout =
  { outcome: 'paid'; sale: Sale } | { outcome: 'pending' | 'awaited' | 'failed' | 'cancelled' };

/** Sending the same receipt again would get the same answer. */
function isFinalRefusal(error: unknown): boolean {
  return error instanceof ApiError && [404, 409, 422].includes(error.status ?? 0);
}

/** Shows the server a receipt, and lets go of it only when the server has had the last word. */
async function settle(
  billing: Billing,
  { productId, receipt, day }: HeldReceipt,
): Promise<Checkout> {
  try {
    const sale = await shopService.confirm({ product_id: productId, receipt, valid_on: day });
    if (sale.purchase.status === 'pending') return { outcome: 'pending' };
    releaseReceipt(receipt);
    // If this fails, the store reports the payment again and the server repeats its answer.
    await billing.finish(receipt).catch(() => undefined);
    return sale.purchase.status === 'paid' ? { outcome: 'paid', sale } : { outcome: 'failed' };
  } catch (error) {
    if (!isFinalRefusal(error)) return { outcome: 'pending' };
    releaseReceipt(receipt);
    throw error;
  }
}

export async function checkOut(
  billing: Billing,
  order: { profileId: string; productId: string; day?: LocalDate },
): Promise<Checkout> {
  if (order.day) useReceiptsStore.setState({ orderedDay: order.day });
  const { status, receipt } = await billing.purchase(order.productId);
  if (!receipt) return { outcome: status === 'paid' || status === 'pending' ? 'awaited' : status };

  const held = { ...order, receipt };
  holdReceipt(held);
  const checkout = await settle(billing, held);
  return status === 'failed' ? { outcome: 'failed' } : checkout;
}

/** Settles what a crash, a lost connection or a slow payment left open. */
export async function settleOpenPayments(billing: Billing, profileId: string): Promise<Checkout[]> {
  const day = useReceiptsStore.getState().orderedDay;
  for (const payment of await billing.unfinished().catch(() => [])) {
    holdReceipt({ ...payment, profileId, day });
  }
  const mine = useReceiptsStore.getState().held.filter((held) => held.profileId === profileId);
  return Promise.all(
    mine.map((held) => settle(billing, held).catch((): Checkout => ({ outcome: 'failed' }))),
  );
}
