import { z } from 'zod';

import type { EndpointTable } from './endpoint';
import { faceSchema, id, idParams, instant, listOf, pageOf, pageQuery, problem } from './fields';

export const denialReasonSchema = z.enum([
  'malformed',
  'bad_signature',
  'expired',
  'code_used',
  'no_entitlement',
]);
export type DenialReason = z.infer<typeof denialReasonSchema>;

export const doorResultSchema = z.enum(['granted', 'denied']);

const doorAnswerSchema = z.object({
  result: doorResultSchema,
  reason: denialReasonSchema.nullable(),
  /** The same scan again within 10 s: nothing was recorded, and no relay should fire. */
  repeat: z.boolean(),
  member: faceSchema.nullable(),
});
export type DoorAnswer = z.infer<typeof doorAnswerSchema>;

export const doorIdInput = z
  .string(problem('invalid_door_id'))
  .trim()
  .toLowerCase()
  .overwrite((name) => name.replace(/\s+/g, '-'))
  .regex(/^[a-z0-9][a-z0-9_-]{0,39}$/, problem('invalid_door_id'));

export const newDoorInput = z.object({ id: doorIdInput });

const doorSchema = z.object({ id: z.string(), created_at: instant });
export type Door = z.infer<typeof doorSchema>;

const accessEventSchema = z.object({
  id,
  profile_id: id,
  /** Null for a check-in by hand. */
  door_id: z.string().nullable(),
  at: instant,
  result: doorResultSchema,
  reason: denialReasonSchema.nullable(),
  member: faceSchema,
});
export type AccessEvent = z.infer<typeof accessEventSchema>;

export const doorEndpoints = {
  'POST /door/verify': {
    summary: "Whether to open for a scanned code. The bearer token is the door's key",
    public: true,
    body: z.object({ payload: z.string(), door_id: doorIdInput }),
    response: doorAnswerSchema,
  },
  'GET /door/pairing': {
    summary: 'Which door the bearer key opens',
    public: true,
    response: z.object({ door_id: z.string() }),
  },
  'GET /staff/doors': { summary: 'The doors', response: listOf(doorSchema) },
  'POST /staff/doors': {
    summary: 'Add a door; its key is shown this once',
    body: newDoorInput,
    response: doorSchema.extend({ key: z.string() }),
  },
  'DELETE /staff/doors/:id': { summary: "Revoke a door's key", params: newDoorInput },
  'GET /staff/entries': {
    summary: 'Entries and denials, newest first',
    query: pageQuery,
    response: pageOf(accessEventSchema),
  },
  'POST /staff/members/:id/check-in': {
    summary: 'Let in by hand a member whose pass or membership covers today',
    params: idParams,
    response: accessEventSchema,
  },
} satisfies EndpointTable;
