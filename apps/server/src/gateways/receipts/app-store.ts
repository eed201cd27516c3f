import type { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { readSignedByApple } from './apple-signature';
import { invalid, type Payment, type ReceiptChecker } from './receipts';

interface AppStoreSettings {
  bundleId: string;
  roots: X509Certificate[];
  acceptTestPurchases: boolean;
}

export interface AppStore {
  check: ReceiptChecker;
  /** The payments that a server notification refunds, or null if Apple did not sign it. */
  refundsIn: (signedPayload: string) => Promise<Payment[] | null>;
}

const transactionSchema = z.object({
  transactionId: z.string().min(1),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const notificationSchema = z.object({
  notificationType: z.string(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const paymentOf = (transaction: Transaction): Payment => ({
  provider: 'app_store',
  reference: transaction.transactionId,
});

export function createAppStore(settings: AppStoreSettings): AppStore {
  const { bundleId, roots, acceptTestPurchases } = settings;

  function whyNotOurs(transaction: Transaction): string | null {
    if (transaction.bundleId !== bundleId) return 'The receipt is for another app.';
    const counts = transaction.environment === 'Production' || acceptTestPurchases;
    return counts ? null : 'The receipt is for a test purchase.';
  }

  return {
    async check({ receipt, profileId, product }) {
      const transaction = await readSignedByApple(receipt, roots, transactionSchema);
      if (!transaction) return invalid('The App Store did not sign this receipt.');
      const reason = whyNotOurs(transaction);
      if (reason) return invalid(reason);
      if (transaction.appAccountToken?.toLowerCase() !== profileId) return { status: 'foreign' };
      if (transaction.productId !== product.app_store_id) {
        return invalid('The receipt is for another product.');
      }
      return { status: transaction.revocationDate ? 'failed' : 'paid', ...paymentOf(transaction) };
    },

    async refundsIn(signedPayload) {
      const notification = await readSignedByApple(signedPayload, roots, notificationSchema);
      if (!notification) return null;
      if (notification.notificationType !== 'REFUND') return [];
      const signed = notification.data?.signedTransactionInfo ?? '';
      const transaction = await readSignedByApple(signed, roots, transactionSchema);
      if (!transaction) return null;
      return whyNotOurs(transaction) ? [] : [paymentOf(transaction)];
    },
  };
}
