import { randomUUID } from 'node:crypto';

import { toIso } from '@center/core';
import type { Page, PageQuery, ParsedInput, PostComment } from '@center/core/contracts';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';

import { found, toPage } from '../../db/queries';
import { comments, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';
import type { Unit } from '../../unit';
import type { Caller } from '../auth/caller';
import { notify } from '../notifications/notify';
import { author, postById } from './queries';

function selectComments(
  db: Db,
  which: SQL | undefined,
  limit: number,
): Promise<(PostComment & { seq: number })[]> {
  return db
    .select({ ...getTableColumns(comments), author })
    .from(comments)
    .innerJoin(profiles, eq(profiles.id, comments.profile_id))
    .where(which)
    .orderBy(comments.seq)
    .limit(limit);
}

export async function listComments(
  db: Db,
  caller: Caller,
  postId: string,
  query: PageQuery,
): Promise<Page<PostComment>> {
  const post = await postById(db, caller, postId);
  const onPage = and(eq(comments.post_id, post.id), gt(comments.seq, Number(query.cursor ?? 0)));
  return toPage(await selectComments(db, onPage, query.limit + 1), query);
}

export async function addComment(
  unit: Unit,
  caller: Caller,
  postId: string,
  { request_id: id = randomUUID(), text }: ParsedInput<'POST /posts/:id/comments'>['body'],
): Promise<PostComment> {
  const { tx, now } = unit;
  const post = await postById(tx, caller, postId);
  const [made] = await tx
    .insert(comments)
    .values({ id, text, post_id: post.id, profile_id: caller.id, created_at: toIso(now) })
    .onConflictDoNothing()
    .returning({ id: comments.id });
  if (made && post.profile_id !== caller.id) {
    await notify(unit, [post.profile_id], { key: 'post_commented' }, { type: 'post', id: post.id });
    unit.signal(post.profile_id, 'posts');
  }
  const comment = found(await selectComments(tx, eq(comments.id, id), 1));
  if (comment.profile_id !== caller.id) throw new Refusal('already_exists');
  return comment;
}

export async function deleteComment(
  { tx, signal }: Unit,
  caller: Caller,
  id: string,
): Promise<void> {
  const mayDelete = caller.role === 'staff' ? undefined : eq(comments.profile_id, caller.id);
  found(
    await tx
      .delete(comments)
      .where(and(eq(comments.id, id), mayDelete))
      .returning(),
  );
  signal('everyone', 'posts');
}
