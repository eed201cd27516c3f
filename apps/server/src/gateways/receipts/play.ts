import { z } from 'zod';
import { sha256 } from '../../utils/hashes';
import { getPurchases, readAnswer, type PlayAccess } from './play-api';
import { invalid, type Payment, type ReceiptChecker } from './receipts';

interface PlaySettings extends PlayAccess {
  acceptTestPurchases: boolean;
}

export interface Play {
  check: ReceiptChecker;
  /** The payments refunded or charged back in the last 30 days, which is all that Play keeps. */
  listRefunds: () => Promise<Payment[]>;
}

const STATUS_BY_STATE = { 0: 'paid', 1: 'failed', 2: 'pending' } as const;
const TEST_PURCHASE = 0;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const purchaseSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  purchaseType: z.number().optional(),
  productId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

// The reference shows on receipts and in staff lists, so it is a digest rather than the token.
const paymentOf = (token: string): Payment => ({
  provider: 'play_store',
  reference: sha256(token),
});

export function createPlay(settings: PlaySettings, onFault: (error: Error) => void): Play {
  const ask: ReceiptChecker = async ({ receipt, profileId, product }) => {
    if (!product.play_store_id) return invalid('Google Play does not sell this product.');
    const path = ['products', product.play_store_id, 'tokens', receipt].map(encodeURIComponent);
    const response = await getPurchases(settings, path.join('/'));
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
      return invalid('Google Play knows no such purchase of this product in this app.');
    }
    const purchase = await readAnswer(response, purchaseSchema);
    if (purchase.purchaseType === TEST_PURCHASE && !settings.acceptTestPurchases) {
      return invalid('The receipt is for a test purchase.');
    }
    if (purchase.obfuscatedExternalAccountId !== profileId) return { status: 'foreign' };
    if (purchase.productId && purchase.productId !== product.play_store_id) {
      return invalid('The receipt is for another product.');
    }
    return { status: STATUS_BY_STATE[purchase.purchaseState], ...paymentOf(receipt) };
  };

  async function listRefundsFrom(page?: string): Promise<Payment[]> {
    const query = page ? `?token=${encodeURIComponent(page)}` : '';
    const response = await getPurchases(settings, `voidedpurchases${query}`);
    const { voidedPurchases, tokenPagination } = await readAnswer(response, voidedSchema);
    const next = tokenPagination?.nextPageToken;
    return [
      ...voidedPurchases.map(({ purchaseToken }) => paymentOf(purchaseToken)),
      ...(next ? await listRefundsFrom(next) : []),
    ];
  }

  return {
    check: (claim) =>
      ask(claim).catch((error: Error) => {
        onFault(error);
        return { status: 'unavailable' };
      }),
    listRefunds: () => listRefundsFrom(),
  };
}
