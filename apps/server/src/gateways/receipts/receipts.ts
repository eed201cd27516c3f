export interface ReceiptClaim {
  receipt: string;
  profileId: string;
  product: { app_store_id: string | null; play_store_id: string | null };
}

export interface Payment {
  provider: 'local' | 'app_store' | 'play_store';
  /** Unique per payment within its provider, however often the receipt is sent. */
  reference: string;
}

export type ReceiptVerdict =
  | ({ status: 'paid' | 'pending' | 'failed' } & Payment)
  /** Forged, for another app or product, or a free test purchase. */
  | { status: 'invalid'; reason: string }
  /** Genuine, but bought by another member. */
  | { status: 'foreign' }
  /** The store cannot be asked now, or is not configured: the receipt may still be good. */
  | { status: 'unavailable' };

export type ReceiptChecker = (claim: ReceiptClaim) => Promise<ReceiptVerdict>;

const APP_STORE_RECEIPT = /^eyJ[\w-]+\.[\w-]+\.[\w-]+$/;
const PLAY_TOKEN = /^[\w-][\w.-]{15,}$/;

export const invalid = (reason: string): ReceiptVerdict => ({ status: 'invalid', reason });

/** Sends each receipt to the store whose format it has. */
export function checkStoreReceipts(stores: {
  appStore?: ReceiptChecker;
  play?: ReceiptChecker;
}): ReceiptChecker {
  return async (claim) => {
    if (!PLAY_TOKEN.test(claim.receipt)) return invalid('This is not a store receipt.');
    const check = APP_STORE_RECEIPT.test(claim.receipt) ? stores.appStore : stores.play;
    return check ? check(claim) : { status: 'unavailable' };
  };
}
