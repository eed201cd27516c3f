import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { identified, named, ordered } from './columns';

export const modeEnum = pgEnum('mode', ['demo', 'production']);

/** One row, written when the database is first opened. */
export const installation = pgTable(
  'installation',
  { only_row: boolean().primaryKey().default(true), mode: modeEnum().notNull() },
  (t) => [check('installation_only_row', sql`${t.only_row}`)],
);

export const disciplines = pgTable('disciplines', {
  ...identified,
  ...ordered,
  ...named,
  color: text().notNull(),
});

export const welcomeMessages = pgTable('welcome_messages', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  text_es: text().notNull(),
  text_ca: text().notNull(),
  text_en: text().notNull(),
});
