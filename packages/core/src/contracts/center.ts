import { z } from 'zod';

import type { EndpointTable } from './endpoint';
import { dateTimeInput, instant } from './fields';

const centerSchema = z.object({
  name: z.string(),
  time_zone: z.string(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  mode: z.enum(['demo', 'production']),
  /** The stores whose receipts this server can check. */
  stores: z.array(z.enum(['app_store', 'play_store'])),
  demo: z
    .object({ code: z.string(), member_email: z.string().nullable(), staff_email: z.string() })
    .nullable(),
});
export type Center = z.infer<typeof centerSchema>;

export const centerEndpoints = {
  'GET /health': {
    summary: 'Answers 200 while the database does',
    public: true,
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /center': { summary: 'The center and its mode', public: true, response: centerSchema },
  'PUT /demo/clock': {
    summary: 'Demo only: hold the clock, let it run on from an instant, or return to real time',
    public: true,
    body: z.object({ now: dateTimeInput.nullable(), running: z.boolean().default(false) }),
    response: z.object({ now: instant }),
  },
} satisfies EndpointTable;
