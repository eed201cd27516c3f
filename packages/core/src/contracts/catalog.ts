import { z } from 'zod';

import type { EndpointTable } from './endpoint';
import {
  clearable,
  id,
  idParams,
  listOf,
  localizedNameSchema,
  problem,
  text,
  wholeNumber,
} from './fields';

const disciplineSchema = localizedNameSchema.extend({ id, color: z.string() });
export type Discipline = z.infer<typeof disciplineSchema>;

export const productKindSchema = z.enum(['day_pass', 'membership']);

const productSchema = localizedNameSchema.extend({
  id,
  kind: productKindSchema,
  /** In the language of the reader's profile. */
  name: z.string(),
  price_cents: z.number(),
  currency: z.literal('EUR'),
  duration_days: z.number(),
  active: z.boolean(),
  app_store_id: z.string().nullable(),
  play_store_id: z.string().nullable(),
});
export type Product = z.infer<typeof productSchema>;

const namesInput = z.object({ name_es: text(40), name_ca: text(40), name_en: text(40) });

export const disciplineInput = namesInput.extend({
  color: z
    .string(problem('invalid_color'))
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, problem('invalid_color')),
});

export const productInput = namesInput.extend({
  kind: productKindSchema,
  price_cents: wholeNumber(0, 1_000_000, 'invalid_price'),
  /** A day pass lasts one day, whatever this says. */
  duration_days: wholeNumber(1, 730, 'days_range'),
  active: z.boolean(),
  app_store_id: clearable(text(150)).optional(),
  play_store_id: clearable(text(150)).optional(),
});

export const catalogEndpoints = {
  'GET /disciplines': { summary: 'The disciplines', response: listOf(disciplineSchema) },
  'GET /products': { summary: 'What is on sale', response: listOf(productSchema) },
  'GET /staff/products': { summary: 'All products', response: listOf(productSchema) },
  'POST /staff/disciplines': {
    summary: 'Add a discipline',
    body: disciplineInput,
    response: disciplineSchema,
  },
  'PATCH /staff/disciplines/:id': {
    summary: 'Change a discipline',
    params: idParams,
    body: disciplineInput.partial(),
    response: disciplineSchema,
  },
  'POST /staff/products': { summary: 'Add a product', body: productInput, response: productSchema },
  'PATCH /staff/products/:id': {
    summary: 'Change a product; plans already sold keep their dates',
    params: idParams,
    body: productInput.omit({ kind: true }).partial(),
    response: productSchema,
  },
} satisfies EndpointTable;
