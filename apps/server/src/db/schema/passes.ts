import {
  paymentMethodSchema,
  productKindSchema,
  purchaseStatusSchema,
} from '@center/core/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { owned, profiles } from './accounts';
import { identified, instant, named, ordered, valuesOf } from './columns';

export const productKindEnum = pgEnum('product_kind', valuesOf(productKindSchema));
export const purchaseStatusEnum = pgEnum('purchase_status', valuesOf(purchaseStatusSchema));
export const paymentMethodEnum = pgEnum('payment_method', valuesOf(paymentMethodSchema));

export const products = pgTable(
  'products',
  {
    ...identified,
    ...named,
    kind: productKindEnum().notNull(),
    price_cents: integer().notNull(),
    currency: text({ enum: ['EUR'] })
      .notNull()
      .default('EUR'),
    duration_days: integer().notNull(),
    active: boolean().notNull().default(true),
    app_store_id: text().unique(),
    play_store_id: text().unique(),
  },
  (t) => [
    check('products_price', sql`${t.price_cents} >= 0 and ${t.currency} = 'EUR'`),
    check(
      'products_duration',
      sql`${t.duration_days} = 1 or (${t.kind} = 'membership' and ${t.duration_days} > 1)`,
    ),
  ],
);

export const purchases = pgTable(
  'purchases',
  {
    ...identified,
    ...ordered,
    profile_id: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    product_id: uuid()
      .notNull()
      .references(() => products.id),
    amount_cents: integer().notNull(),
    status: purchaseStatusEnum().notNull(),
    method: paymentMethodEnum().notNull(),
    provider_ref: text().notNull(),
    created_at: instant().notNull(),
  },
  (t) => [unique().on(t.provider_ref, t.method), index().on(t.profile_id, t.seq)],
);

/** Refunds that a store has reported, by the reference's hash. One can come before its receipt. */
export const storeRefunds = pgTable(
  'store_refunds',
  { method: paymentMethodEnum().notNull(), provider_ref: text().notNull() },
  (t) => [primaryKey({ columns: [t.provider_ref, t.method] })],
);

export const entitlements = pgTable(
  'entitlements',
  {
    ...identified,
    ...owned,
    purchase_id: uuid()
      .notNull()
      .unique()
      .references(() => purchases.id),
    kind: productKindEnum().notNull(),
    valid_from: instant().notNull(),
    valid_to: instant().notNull(),
    used_at: instant(),
    /** Set by a refund. The row stays, since its member has held an entitlement. */
    revoked_at: instant(),
  },
  (t) => [
    check('entitlements_period', sql`${t.valid_from} < ${t.valid_to}`),
    index().on(t.profile_id, t.valid_to),
  ],
);
