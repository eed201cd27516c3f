import { z } from 'zod';

import type { EndpointTable } from './endpoint';
import {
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

export const notificationCategorySchema = z.enum([
  'class',
  'schedule_change',
  'announcement',
  'community',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

const aboutClass = z.object({ discipline: localizedNameSchema, starts_at: instant });

/** What happened, as a key with values, so that each reader gets it in their current language. */
const noticeSchema = z.discriminatedUnion('key', [
  aboutClass.extend({ key: z.literal('promoted') }),
  aboutClass.extend({ key: z.literal('added_by_staff'), waitlisted: z.boolean() }),
  aboutClass.extend({
    key: z.literal('class_changed'),
    /** Null unless the start moved. */
    previous_starts_at: instant.nullable(),
    coach_name: z.string(),
    room: z.string(),
  }),
  aboutClass.extend({ key: z.literal('class_cancelled'), reason: z.string() }),
  aboutClass.extend({
    key: z.literal('booking_dropped'),
    cause: z.enum(['no_entitlement', 'daily_limit', 'staff']),
  }),
  z.object({ key: z.literal('refunded'), product: localizedNameSchema }),
  z.object({ key: z.literal('announcement'), title: z.string(), body: z.string() }),
  z.object({ key: z.literal('post_commented') }),
  z.object({ key: z.literal('post_hidden') }),
]);
export type Notice = z.infer<typeof noticeSchema>;

export const targetTypeSchema = z.enum(['session', 'post', 'purchase']);

const notificationSchema = z.object({
  id,
  profile_id: id,
  category: notificationCategorySchema,
  notice: noticeSchema,
  /** The notice in the language of the reader's profile. */
  title: z.string(),
  body: z.string(),
  target_type: targetTypeSchema.nullable(),
  target_id: id.nullable(),
  read: z.boolean(),
  created_at: instant,
});
export type InboxItem = z.infer<typeof notificationSchema>;

export const announcementInput = z.object({
  title: text(80),
  body: text(2000),
  /** Those booked or waiting for this class; without it, everyone. */
  session_id: idInput.optional(),
});

export const platformSchema = z.enum(['ios', 'android', 'web']);

export const notificationEndpoints = {
  'GET /notifications': {
    summary: 'My inbox, newest first',
    query: pageQuery,
    response: pageOf(notificationSchema).extend({ unread_count: z.number() }),
  },
  'POST /notifications/:id/read': { summary: 'Mark one as read', params: idParams },
  'POST /notifications/read': { summary: 'Mark all as read' },
  'POST /devices': {
    summary: 'Register this device until it signs out',
    body: z.object({ push_token: text(400), platform: platformSchema }),
    response: z.object({
      id,
      profile_id: id,
      push_token: z.string(),
      platform: platformSchema,
      last_seen: instant,
    }),
  },
  'POST /staff/announcements': {
    summary: 'Announce something to everyone or to one class',
    body: announcementInput.extend({ request_id }),
    response: z.object({ recipients: z.number() }),
  },
} satisfies EndpointTable;
