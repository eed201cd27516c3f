import { z } from 'zod';

import type { EndpointTable } from './endpoint';
import { emailInput, idParams, listOf, textOrEmpty } from './fields';
import { entitlementSchema, purchaseSchema } from './passes';
import { profileSchema, roleSchema } from './profile';

const memberFileSchema = z.object({
  profile: profileSchema,
  entitlements: z.array(entitlementSchema),
  /** The latest 100, newest first. */
  purchases: z.array(purchaseSchema),
});
export type MemberFile = z.infer<typeof memberFileSchema>;

export const memberChangesInput = z.object({ email: emailInput, role: roleSchema }).partial();

export const memberEndpoints = {
  'GET /staff/members': {
    summary: 'Up to 30 members by name or e-mail, ignoring case and accents',
    query: z.object({ q: textOrEmpty(100).default('') }),
    response: listOf(profileSchema),
  },
  'GET /staff/members/:id': {
    summary: "A member's details, plans and purchases",
    params: idParams,
    response: memberFileSchema,
  },
  'PATCH /staff/members/:id': {
    summary: 'Correct an e-mail address, which signs the member out everywhere, or set the role',
    params: idParams,
    body: memberChangesInput,
    response: profileSchema,
  },
  'POST /staff/members/:id/reset-access': {
    summary: "Change a member's door secret and sign them out everywhere",
    params: idParams,
  },
  'GET /staff/deletions': {
    summary: 'Who asked for deletion, longest waiting first',
    response: listOf(profileSchema),
  },
  'DELETE /staff/members/:id': {
    summary: "Delete a member's data for good; purchases stay, anonymised",
    params: idParams,
  },
} satisfies EndpointTable;
