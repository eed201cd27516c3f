import { invalid, type ReceiptChecker } from './receipts';

const LOCAL_RECEIPT = /^local:(paid|failed):.{1,200}$/;

/** The demo's store: it believes whatever the receipt says. */
export const checkLocalReceipt: ReceiptChecker = async ({ receipt }) => {
  const outcome = LOCAL_RECEIPT.exec(receipt)?.[1];
  if (!outcome) return invalid('A demo receipt reads local:paid:<id> or local:failed:<id>.');
  return { status: outcome === 'paid' ? 'paid' : 'failed', provider: 'local', reference: receipt };
};
