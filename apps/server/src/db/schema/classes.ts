import { bookingSchema, classSessionSchema, levelSchema } from '@center/core/contracts';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { owned } from './accounts';
import { disciplines } from './center';
import { identified, instant, ordered, valuesOf } from './columns';

export const levelEnum = pgEnum('level', valuesOf(levelSchema));
export const classStatusEnum = pgEnum('class_status', valuesOf(classSessionSchema.shape.status));
export const bookingStatusEnum = pgEnum('booking_status', valuesOf(bookingSchema.shape.status));

export const classSessions = pgTable(
  'class_sessions',
  {
    ...identified,
    discipline_id: uuid()
      .notNull()
      .references(() => disciplines.id),
    coach_name: text().notNull(),
    description: text(),
    starts_at: instant().notNull(),
    duration_min: integer().notNull(),
    capacity: integer().notNull(),
    level: levelEnum().notNull(),
    room: text().notNull(),
    status: classStatusEnum().notNull().default('scheduled'),
    cancel_reason: text(),
    series_id: uuid(),
    /** Drawn anew, under the places lock, whenever what the schedule shows of the class changes. */
    revision: bigserial({ mode: 'number' }).notNull(),
  },
  (t) => [
    check('class_sessions_duration', sql`${t.duration_min} between 15 and 240`),
    check('class_sessions_capacity', sql`${t.capacity} between 1 and 100`),
    unique().on(t.starts_at, t.id),
    index().on(t.series_id),
    index().on(t.revision),
  ],
);

export const bookings = pgTable(
  'bookings',
  {
    ...identified,
    ...ordered,
    ...owned,
    session_id: uuid().notNull(),
    /** A copy that the foreign key keeps true, so that a member's diary is one index range. */
    class_starts_at: instant().notNull(),
    status: bookingStatusEnum().notNull(),
    waitlist_pos: integer(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (t) => [
    foreignKey({
      name: 'bookings_class_fk',
      columns: [t.class_starts_at, t.session_id],
      foreignColumns: [classSessions.starts_at, classSessions.id],
    }).onUpdate('cascade'),
    check('bookings_position', sql`(${t.status} = 'waitlisted') = (${t.waitlist_pos} is not null)`),
    uniqueIndex('bookings_one_live')
      .on(t.session_id, t.profile_id)
      .where(sql`${t.status} <> 'cancelled'`),
    index().on(t.profile_id, t.class_starts_at),
    index().on(t.session_id, t.status),
    index('bookings_unsettled')
      .on(t.class_starts_at)
      .where(sql`${t.status} in ('booked', 'waitlisted')`),
  ],
);
