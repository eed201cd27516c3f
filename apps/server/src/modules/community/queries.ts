import type { Page, PageQuery, Post } from '@center/core/contracts';
import { and, desc, eq, getTableColumns, not, type SQL, sql } from 'drizzle-orm';

import { beforeCursor, found, toPage } from '../../db/queries';
import { comments, likes, posts, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import type { Caller } from '../auth/caller';

export type PostRow = typeof posts.$inferSelect;

export const author = { display_name: profiles.display_name, avatar_url: profiles.avatar_url };
export const isShown = not(posts.hidden);

/** A hidden post exists for staff alone. */
export function isPostFor(caller: Caller, id: string): SQL | undefined {
  return and(eq(posts.id, id), caller.role === 'staff' ? undefined : isShown);
}

/** The counts are taken from the rows, for one page at a time, so they cannot drift. */
function selectPosts(
  db: Db,
  caller: Caller,
  which: SQL | undefined,
  limit: number,
): Promise<(Post & { seq: number })[]> {
  const itsLikes = eq(likes.post_id, posts.id);
  const myLike = and(itsLikes, eq(likes.profile_id, caller.id));
  return db
    .select({
      ...getTableColumns(posts),
      author,
      like_count: db.$count(likes, itsLikes),
      comment_count: db.$count(comments, eq(comments.post_id, posts.id)),
      liked_by_me: sql<boolean>`${db.$count(likes, myLike)} > 0`,
    })
    .from(posts)
    .innerJoin(profiles, eq(profiles.id, posts.profile_id))
    .where(which)
    .orderBy(desc(posts.seq))
    .limit(limit);
}

export async function listPosts(
  db: Db,
  caller: Caller,
  which: SQL,
  query: PageQuery,
): Promise<Page<Post>> {
  const onPage = and(which, beforeCursor(posts.seq, query));
  return toPage(await selectPosts(db, caller, onPage, query.limit + 1), query);
}

export async function postById(db: Db, caller: Caller, id: string): Promise<Post> {
  return found(await selectPosts(db, caller, isPostFor(caller, id), 1));
}
