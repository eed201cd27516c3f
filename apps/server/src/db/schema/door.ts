import { denialReasonSchema, doorResultSchema } from '@center/core/contracts';
import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { owned } from './accounts';
import { identified, instant, ordered, valuesOf } from './columns';

export const doorResultEnum = pgEnum('door_result', valuesOf(doorResultSchema));
export const denialReasonEnum = pgEnum('denial_reason', valuesOf(denialReasonSchema));

export const doors = pgTable('doors', {
  id: text().primaryKey(),
  key_hash: text().notNull().unique(),
  created_at: instant().notNull(),
});

export const accessEvents = pgTable(
  'access_events',
  {
    ...identified,
    ...ordered,
    ...owned,
    /** No foreign key: history outlives a revoked door. Null for a check-in by hand. */
    door_id: text(),
    code_window: integer(),
    at: instant().notNull(),
    result: doorResultEnum().notNull(),
    reason: denialReasonEnum(),
  },
  (t) => [
    uniqueIndex('access_events_one_grant_per_code')
      .on(t.profile_id, t.code_window, t.door_id)
      .where(sql`${t.result} = 'granted'`),
    index().on(t.profile_id, t.at),
    index().on(t.seq),
  ],
);
