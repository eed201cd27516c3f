import { z } from 'zod';

import { productKindSchema } from './catalog';
import type { EndpointTable } from './endpoint';
import {
  dateInput,
  emailInput,
  id,
  idInput,
  idParams,
  instant,
  localizedNameSchema,
  pageOf,
  pageQuery,
  request_id,
  text,
} from './fields';

export const entitlementSchema = z.object({
  id,
  profile_id: id,
  purchase_id: id,
  kind: productKindSchema,
  valid_from: instant,
  valid_to: instant,
  used_at: instant.nullable(),
  product: localizedNameSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const deskMethodSchema = z.enum(['cash', 'card', 'transfer', 'free']);
export const paymentMethodSchema = z.enum([
  ...deskMethodSchema.options,
  'app_store',
  'play_store',
  'local',
]);
export const purchaseStatusSchema = z.enum(['pending', 'paid', 'failed', 'refunded']);

export const purchaseSchema = z.object({
  id,
  /** Null once the buyer's data is deleted. */
  profile_id: id.nullable(),
  product_id: id,
  amount_cents: z.number(),
  status: purchaseStatusSchema,
  method: paymentMethodSchema,
  provider_ref: z.string(),
  created_at: instant,
  product: localizedNameSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

const saleSchema = z.object({
  purchase: purchaseSchema,
  entitlement: entitlementSchema.nullable(),
});
export type Sale = z.infer<typeof saleSchema>;

const accessSchema = z.object({
  qr_secret: z.string(),
  /** The running and future ones and the last that ended, in start order. */
  entitlements: z.array(entitlementSchema),
  server_time: instant,
});
export type Access = z.infer<typeof accessSchema>;

export const deskSaleInput = z.object({
  email: emailInput,
  product_id: idInput,
  method: deskMethodSchema,
  starts_on: dateInput.optional(),
  request_id,
});

export const passEndpoints = {
  'GET /me/access': { summary: 'What the app needs to sign codes offline', response: accessSchema },
  'GET /purchases': {
    summary: 'My purchases, newest first',
    query: pageQuery,
    response: pageOf(purchaseSchema),
  },
  'GET /purchases/:id': { summary: 'One of my purchases', params: idParams, response: saleSchema },
  'POST /purchases/confirm': {
    summary: 'Turn a store receipt into a purchase and, if it is paid, an entitlement',
    body: z.object({ product_id: idInput, receipt: text(20_000), valid_on: dateInput.optional() }),
    response: saleSchema,
  },
  'POST /staff/sales': {
    summary: 'Sell at the desk; an unknown e-mail gets a profile',
    body: deskSaleInput,
    response: saleSchema,
  },
  'POST /staff/purchases/:id/refund': {
    summary: 'End what a purchase gave; moves no money',
    params: idParams,
    response: purchaseSchema,
  },
} satisfies EndpointTable;
