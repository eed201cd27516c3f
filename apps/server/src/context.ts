import type { Center } from '@center/core/contracts';
import type { LimitFunction } from 'p-limit';

import type { Store } from './db/store';
import type { Clock } from './gateways/clock';
import type { ReceiptChecker } from './gateways/receipts/receipts';
import type { Secrets } from './modules/auth/secrets';
import type { LiveHub } from './modules/live/hub';
import type { Outbox } from './modules/mail/outbox';

export type Mode = Center['mode'];

/** What every service works with. */
export interface Context extends Pick<Store, 'db' | 'doorDb' | 'transaction'> {
  center: Center;
  /** Where members reach this server, without a trailing slash. */
  publicUrl: string;
  clock: Clock;
  secrets: Secrets;
  live: LiveHub;
  outbox: Outbox;
  checkReceipt: ReceiptChecker;
  /** Transactions wait for the places lock here, not while holding a database connection. */
  placesQueue: LimitFunction;
}
