import { toIso } from '@center/core';
import type { FlaggedPost, Page, ParsedInput, Post } from '@center/core/contracts';
import { eq, inArray, sql } from 'drizzle-orm';

import { found, isAnyOf } from '../../db/queries';
import { posts, reports } from '../../db/schema';
import type { Db } from '../../db/store';
import type { Unit } from '../../unit';
import { groupBy } from '../../utils/groupBy';
import type { Caller } from '../auth/caller';
import { notify } from '../notifications/notify';
import { isPostFor, listPosts, postById, type PostRow } from './queries';

const REPORTS_TO_HIDE = 3;

/** Reports and decisions on one post take turns, so that each counts those before it. */
async function lockPost(tx: Db, caller: Caller, id: string): Promise<PostRow> {
  return found(await tx.select().from(posts).where(isPostFor(caller, id)).for('no key update'));
}

async function setHidden(unit: Unit, post: PostRow, hidden: boolean): Promise<void> {
  if (post.hidden === hidden) return;
  await unit.tx.update(posts).set({ hidden }).where(eq(posts.id, post.id));
  if (hidden) await notify(unit, [post.profile_id], { key: 'post_hidden' });
  unit.signal('everyone', 'posts');
}

export async function reportPost(
  unit: Unit,
  caller: Caller,
  id: string,
  reason: string,
): Promise<void> {
  const { tx, now } = unit;
  const post = await lockPost(tx, caller, id);
  if (post.profile_id === caller.id) return;
  await tx
    .insert(reports)
    .values({ post_id: id, profile_id: caller.id, reason, created_at: toIso(now) })
    .onConflictDoNothing();
  const reporters = await tx.$count(reports, eq(reports.post_id, id));
  if (reporters >= REPORTS_TO_HIDE) await setHidden(unit, post, true);
  unit.signal('staff', 'posts');
}

/** Staff's decision, either way, answers the reports and so takes the post off their queue. */
export async function reviewPost(
  unit: Unit,
  caller: Caller,
  id: string,
  hidden: boolean,
): Promise<Post> {
  const { tx } = unit;
  await setHidden(unit, await lockPost(tx, caller, id), hidden);
  await tx.delete(reports).where(eq(reports.post_id, id));
  unit.signal('staff', 'posts');
  return postById(tx, caller, id);
}

export async function listFlagged(
  db: Db,
  caller: Caller,
  query: ParsedInput<'GET /staff/posts'>['query'],
): Promise<Page<FlaggedPost>> {
  const isReported = inArray(posts.id, db.select({ id: reports.post_id }).from(reports));
  const which = { reported: isReported, hidden: sql`${posts.hidden}` }[query.state];
  const page = await listPosts(db, caller, which, query);
  const ids = page.items.map(({ id }) => id);
  const received = groupBy(
    await db
      .select()
      .from(reports)
      .where(isAnyOf(reports.post_id, ids))
      .orderBy(reports.created_at),
    (report) => report.post_id,
  );
  const items = page.items.map((post) => ({ ...post, reports: received.get(post.id) ?? [] }));
  return { ...page, items };
}
