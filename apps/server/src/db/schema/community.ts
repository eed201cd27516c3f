import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { owned } from './accounts';
import { bytes, identified, instant, ordered } from './columns';

/** Photos live in the database, so that one backup holds everything. The id is unguessable. */
export const photos = pgTable(
  'photos',
  {
    ...identified,
    ...owned,
    full: bytes().notNull(),
    small: bytes().notNull(),
    created_at: instant().notNull(),
    /** Set until a post or an avatar takes the photo. */
    expires_at: instant(),
  },
  (t) => [
    index().on(t.profile_id),
    index()
      .on(t.expires_at)
      .where(sql`${t.expires_at} is not null`),
  ],
);

export const posts = pgTable(
  'posts',
  {
    ...identified,
    ...ordered,
    ...owned,
    text: text().notNull(),
    photo_urls: text().array().notNull().default([]),
    hidden: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  (t) => [
    check('posts_size', sql`char_length(${t.text}) <= 1000 and cardinality(${t.photo_urls}) <= 4`),
    index().on(t.seq),
    index('posts_hidden')
      .on(t.seq)
      .where(sql`${t.hidden}`),
    index().on(t.profile_id),
  ],
);

const onPost = {
  post_id: uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' }),
};

export const comments = pgTable(
  'comments',
  {
    ...identified,
    ...ordered,
    ...onPost,
    ...owned,
    text: text().notNull(),
    created_at: instant().notNull(),
  },
  (t) => [
    check('comments_size', sql`char_length(${t.text}) between 1 and 500`),
    index().on(t.post_id, t.seq),
    index().on(t.profile_id),
  ],
);

export const likes = pgTable('likes', { ...onPost, ...owned }, (t) => [
  primaryKey({ columns: [t.post_id, t.profile_id] }),
  index().on(t.profile_id),
]);

export const reports = pgTable(
  'reports',
  { ...identified, ...onPost, ...owned, reason: text().notNull(), created_at: instant().notNull() },
  (t) => [unique().on(t.post_id, t.profile_id), index().on(t.profile_id)],
);
