import type { Db } from '../../db/store';

/** Names the row to write about. A queue that held codes or addresses would leak them. */
export interface MailOrder {
  /** `sign_in`: a row of `sign_in_codes`. `notification`: a row of `notifications`. */
  kind: 'sign_in' | 'notification';
  id: string;
}

export interface Outbox {
  /** The orders are queued if, and only if, `tx` commits. */
  enqueue: (tx: Db, orders: MailOrder[]) => Promise<void>;
}
