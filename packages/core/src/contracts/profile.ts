import { z } from 'zod';

import { parseTypedPhone } from '../rules/typedText';
import type { EndpointTable } from './endpoint';
import {
  clearable,
  date,
  dateInput,
  displayNameInput,
  id,
  instant,
  listOf,
  localeSchema,
  problem,
  text,
  typed,
} from './fields';
import { notificationCategorySchema } from './notifications';

export const roleSchema = z.enum(['member', 'staff']);

export const profileSchema = z.object({
  id,
  email: z.string(),
  /** Null until the first-run form is filled in. */
  display_name: z.string().nullable(),
  avatar_url: z.string().nullable(),
  birth_date: date.nullable(),
  phone: z.string().nullable(),
  emergency_contact: z.string().nullable(),
  role: roleSchema,
  locale: localeSchema,
  biometric_enabled: z.boolean(),
  show_in_attendee_lists: z.boolean(),
  /** Silences push and e-mail; the inbox always fills. */
  muted_categories: z.array(notificationCategorySchema),
  created_at: instant,
  deletion_requested_at: instant.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const personalDetailsInput = z.object({
  display_name: displayNameInput,
  birth_date: clearable(
    dateInput.refine((day) => Date.parse(day) <= Date.now(), problem('future_birth_date')),
  ),
  phone: clearable(typed(parseTypedPhone, 'invalid_phone')),
  emergency_contact: clearable(text(120)),
});

const profileChangesInput = personalDetailsInput
  .extend({
    avatar_url: clearable(text(200)),
    locale: localeSchema,
    biometric_enabled: z.boolean(),
    show_in_attendee_lists: z.boolean(),
    muted_categories: z.array(notificationCategorySchema).max(4),
  })
  .partial();
export type ProfileChanges = z.input<typeof profileChangesInput>;

const trainingStatsSchema = z.object({
  streak: z.number(),
  total_classes: z.number(),
  training_days_this_month: z.number(),
});
export type TrainingStats = z.infer<typeof trainingStatsSchema>;

const welcomeMessageSchema = z.object({
  id: z.number(),
  text_es: z.string(),
  text_ca: z.string(),
  text_en: z.string(),
});

export const profileEndpoints = {
  'GET /me': { summary: 'My profile', response: profileSchema },
  'PATCH /me': { summary: 'Change my profile', body: profileChangesInput, response: profileSchema },
  'GET /me/stats': { summary: 'My training statistics', response: trainingStatsSchema },
  'POST /me/deletion-request': { summary: 'Ask for my deletion', response: profileSchema },
  'DELETE /me/deletion-request': { summary: 'Withdraw that request', response: profileSchema },
  'GET /welcome-messages': {
    summary: 'The daily messages, in id order',
    response: listOf(welcomeMessageSchema),
  },
} satisfies EndpointTable;
