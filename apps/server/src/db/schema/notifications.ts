import { type Notice, platformSchema, targetTypeSchema } from '@center/core/contracts';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { categoryEnum, owned, signIns } from './accounts';
import { identified, instant, ordered, valuesOf } from './columns';

export const targetTypeEnum = pgEnum('target_type', valuesOf(targetTypeSchema));
export const platformEnum = pgEnum('platform', valuesOf(platformSchema));

export const notifications = pgTable(
  'notifications',
  {
    ...identified,
    ...ordered,
    ...owned,
    category: categoryEnum().notNull(),
    notice: jsonb().$type<Notice>().notNull(),
    target_type: targetTypeEnum(),
    target_id: uuid(),
    read: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  (t) => [
    index().on(t.profile_id, t.seq),
    index('notifications_unread')
      .on(t.profile_id)
      .where(sql`not ${t.read}`),
  ],
);

/** The id is the request's, so that a repeated request tells nobody twice. */
export const announcements = pgTable(
  'announcements',
  {
    ...identified,
    ...ordered,
    title: text().notNull(),
    body: text().notNull(),
    recipients: integer().notNull(),
    /** False while an announcement to everyone is not in their inboxes yet. */
    delivered: boolean().notNull(),
  },
  (t) => [
    index('announcements_undelivered')
      .on(t.seq)
      .where(sql`not ${t.delivered}`),
  ],
);

export const devices = pgTable(
  'devices',
  {
    ...identified,
    ...owned,
    sign_in_id: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    push_token: text().notNull().unique(),
    platform: platformEnum().notNull(),
    last_seen: instant().notNull(),
  },
  (t) => [index().on(t.sign_in_id), index().on(t.profile_id)],
);
