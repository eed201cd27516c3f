import type { Center, Product } from '@center/core/contracts';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, Payment } from './billing';

interface StoreOrder {
  products: Product[];
  profileId: string;
  /** The stores whose receipts the server can check. */
  stores: Center['stores'];
}

function paymentAfterError(code: ErrorCode | undefined): Payment {
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled', receipt: null };
  const isWaiting = code === ErrorCode.DeferredPayment || code === ErrorCode.Pending;
  return { status: isWaiting ? 'pending' : 'failed', receipt: null };
}

/** The store answers through listeners, not through what `requestPurchase` returns. */
function pay(sku: string, profileId: string): Promise<Payment> {
  return new Promise((resolve) => {
    const listeners = [
      purchaseUpdatedListener(({ productId, purchaseState, purchaseToken }) => {
        if (productId !== sku) return;
        const status = purchaseState === 'purchased' ? 'paid' : 'pending';
        end({ status, receipt: purchaseToken ?? null });
      }),
      purchaseErrorListener(({ code }) => end(paymentAfterError(code))),
    ];
    function end(payment: Payment): void {
      listeners.forEach((listener) => listener.remove());
      resolve(payment);
    }
    requestPurchase({
      type: 'in-app',
      request: {
        apple: { sku, appAccountToken: profileId },
        google: { skus: [sku], obfuscatedAccountId: profileId },
      },
    }).catch((error: { code?: ErrorCode }) => end(paymentAfterError(error.code)));
  });
}

async function openTransactions(): Promise<Purchase[]> {
  await initConnection();
  return Platform.OS === 'ios' ? getPendingTransactionsIOS() : getAvailablePurchases();
}

/** This phone's store, or null when the server could not check its receipts. */
export function storeBilling({ products, profileId, stores }: StoreOrder): Billing | null {
  const store = Platform.OS === 'ios' ? 'app_store' : 'play_store';
  const onSale = products.flatMap(({ id, [`${store}_id` as const]: sku }) =>
    sku ? [{ id, sku }] : [],
  );
  if (!stores.includes(store) || onSale.length === 0) return null;

  const ours = (sku: string): string | undefined => onSale.find((item) => item.sku === sku)?.id;

  return {
    async listProducts() {
      await initConnection();
      const listed = await fetchProducts({ skus: onSale.map(({ sku }) => sku), type: 'in-app' });
      return (listed ?? []).flatMap(({ id, displayPrice }) => {
        const productId = ours(id);
        return productId ? [{ productId, price: displayPrice }] : [];
      });
    },
    async purchase(productId) {
      const sku = onSale.find(({ id }) => id === productId)?.sku;
      await initConnection();
      return sku ? pay(sku, profileId) : { status: 'failed', receipt: null };
    },
    async unfinished() {
      return (await openTransactions()).flatMap(({ productId: sku, purchaseToken: receipt }) => {
        const productId = ours(sku);
        return productId && receipt ? [{ productId, receipt }] : [];
      });
    },
    async finish(receipt) {
      const purchase = (await openTransactions()).find((open) => open.purchaseToken === receipt);
      if (purchase) await finishTransaction({ purchase, isConsumable: true });
    },
  };
}
