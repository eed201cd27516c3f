import { randomUUID } from 'node:crypto';

import { toIso } from '@center/core';
import type { ParsedInput, Post } from '@center/core/contracts';
import { and, eq } from 'drizzle-orm';

import { found } from '../../db/queries';
import { likes, posts } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';
import type { Unit } from '../../unit';
import type { Caller } from '../auth/caller';
import { claimPhotos, lockPhotosOf, releasePhotos } from '../media/ownership';
import { postById } from './queries';

/** The request's id becomes the post's, so a retry finds the post instead of making another. */
export async function publishPost(
  { tx, now, signal }: Unit,
  caller: Caller,
  { request_id = randomUUID(), ...content }: ParsedInput<'POST /posts'>['body'],
): Promise<Post> {
  await lockPhotosOf(tx, caller.id);
  const [made] = await tx
    .insert(posts)
    .values({ ...content, id: request_id, profile_id: caller.id, created_at: toIso(now) })
    .onConflictDoNothing()
    .returning({ id: posts.id });
  if (made) {
    await claimPhotos(tx, caller.id, content.photo_urls);
    signal('everyone', 'posts');
  }
  const post = await postById(tx, caller, request_id);
  if (post.profile_id !== caller.id) throw new Refusal('already_exists');
  return post;
}

export async function deleteOwnPost(
  { tx, signal }: Unit,
  caller: Caller,
  id: string,
): Promise<void> {
  await lockPhotosOf(tx, caller.id);
  const { photo_urls } = found(
    await tx
      .delete(posts)
      .where(and(eq(posts.id, id), eq(posts.profile_id, caller.id)))
      .returning(),
  );
  await releasePhotos(tx, caller.id, photo_urls);
  signal('everyone', 'posts');
}

/** Nobody is signalled: a like is not worth every open feed being fetched again. */
export async function setLike(db: Db, caller: Caller, id: string, liked: boolean): Promise<Post> {
  await postById(db, caller, id);
  await (liked
    ? db.insert(likes).values({ post_id: id, profile_id: caller.id }).onConflictDoNothing()
    : db.delete(likes).where(and(eq(likes.post_id, id), eq(likes.profile_id, caller.id))));
  return postById(db, caller, id);
}
