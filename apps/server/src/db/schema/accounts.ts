import { localeSchema, notificationCategorySchema, roleSchema } from '@center/core/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { identified, instant, ordered, valuesOf } from './columns';

export const localeEnum = pgEnum('locale', valuesOf(localeSchema));
export const roleEnum = pgEnum('role', valuesOf(roleSchema));
export const categoryEnum = pgEnum('notification_category', valuesOf(notificationCategorySchema));

export const profiles = pgTable(
  'profiles',
  {
    ...identified,
    email: text().notNull().unique(),
    display_name: text(),
    /** The name as the desk searches it, without case or accents. */
    search_name: text().notNull().default(''),
    avatar_url: text(),
    birth_date: date(),
    phone: text(),
    emergency_contact: text(),
    role: roleEnum().notNull().default('member'),
    locale: localeEnum().notNull(),
    biometric_enabled: boolean().notNull().default(false),
    show_in_attendee_lists: boolean().notNull().default(true),
    muted_categories: categoryEnum().array().notNull().default([]),
    /** Raising it changes the door secret, which is derived and never stored. */
    secret_version: integer().notNull().default(0),
    calendar_token: text().unique(),
    created_at: instant().notNull(),
    deletion_requested_at: instant(),
  },
  (t) => [
    check('profiles_name_length', sql`char_length(${t.display_name}) between 2 and 40`),
    // As the desk lists them: by name, and then those who have none yet.
    index('profiles_by_name').on(sql`nullif(${t.search_name}, '')`, t.email),
    index()
      .on(t.deletion_requested_at)
      .where(sql`${t.deletion_requested_at} is not null`),
  ],
);

/** For a row that goes when its member is deleted. */
export const owned = {
  profile_id: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
};

/** One signed-in device. Tokens name it, so deleting the row ends them at once. */
export const signIns = pgTable(
  'sign_ins',
  {
    ...identified,
    ...owned,
    /** The newest refresh token presented so far; older ones are spent. */
    generation: integer().notNull().default(0),
    refreshed_at: instant().notNull(),
  },
  (t) => [index().on(t.profile_id)],
);

/** A mailed code and link. Both are derived from the id, so the row reveals neither. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    ...identified,
    ...ordered,
    email: text().notNull(),
    locale: localeEnum().notNull(),
    wrong_tries: integer().notNull().default(0),
    expires_at: instant().notNull(),
  },
  (t) => [index().on(t.email)],
);

export const wrongTries = pgTable(
  'wrong_tries',
  { ...identified, email: text().notNull(), at: instant().notNull() },
  (t) => [index().on(t.email)],
);
