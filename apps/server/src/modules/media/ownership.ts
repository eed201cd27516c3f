import { DAY, toIso } from '@center/core';
import { idInput } from '@center/core/contracts';
import { and, desc, eq, inArray, isNotNull, lte, notExists, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { found, isAnyOf } from '../../db/queries';
import { photos, posts, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';
import type { Unit } from '../../unit';
import type { PhotoVersions } from './versions';

/** Relative to the server, so that photos survive a change of domain. */
const FOLDER = '/media/';
const MAX_PHOTOS_PER_MEMBER = 500;
/** Uploads that no post or avatar has taken yet. This is all that a prospect can fill. */
const MAX_UNCLAIMED = 20;
const UNCLAIMED_LIFETIME_MS = DAY;

function photoUrl(id: string): string {
  return FOLDER + id;
}

function idsOf(urls: readonly string[]): string[] {
  return urls.flatMap((url) => idInput.safeParse(url.slice(FOLDER.length)).data ?? []);
}

/** Changes to one member's photos take turns, so none is dropped as a post claims it. */
export async function lockPhotosOf(
  tx: Db,
  profileId: string,
): Promise<{ avatar_url: string | null }> {
  return found(
    await tx
      .select({ avatar_url: profiles.avatar_url })
      .from(profiles)
      .where(eq(profiles.id, profileId))
      .for('no key update'),
  );
}

export async function storePhoto(
  { tx, now }: Unit,
  profileId: string,
  versions: PhotoVersions,
): Promise<string> {
  await lockPhotosOf(tx, profileId);
  const isOwn = eq(photos.profile_id, profileId);
  const surplus = tx
    .select({ id: photos.id })
    .from(photos)
    .where(and(isOwn, isNotNull(photos.expires_at)))
    .orderBy(desc(photos.expires_at))
    .offset(MAX_UNCLAIMED - 1);
  await tx.delete(photos).where(inArray(photos.id, surplus));
  if ((await tx.$count(photos, isOwn)) >= MAX_PHOTOS_PER_MEMBER) throw new Refusal('album_full');

  const { id } = found(
    await tx
      .insert(photos)
      .values({
        ...versions,
        profile_id: profileId,
        created_at: toIso(now),
        expires_at: toIso(now + UNCLAIMED_LIFETIME_MS),
      })
      .returning({ id: photos.id }),
  );
  return photoUrl(id);
}

/** Keeps the photos for a post or an avatar. Each must be the member's own upload. */
export async function claimPhotos(
  tx: Db,
  profileId: string,
  urls: readonly string[],
): Promise<void> {
  const own = await tx
    .update(photos)
    .set({ expires_at: null })
    .where(and(eq(photos.profile_id, profileId), isAnyOf(photos.id, idsOf(urls))))
    .returning({ id: photos.id });
  const ownUrls = own.map(({ id }) => photoUrl(id));
  if (!urls.every((url) => ownUrls.includes(url))) throw new Refusal('foreign_photo');
}

/** Deletes those of the photos that neither the member's avatar nor a post of theirs still shows. */
export async function releasePhotos(
  tx: Db,
  profileId: string,
  urls: readonly string[],
): Promise<void> {
  const url = sql`${FOLDER}::text || ${photos.id}`;
  const inAPost = and(eq(posts.profile_id, profileId), sql`${url} = any(${posts.photo_urls})`);
  const isAvatar = and(eq(profiles.id, profileId), eq(profiles.avatar_url, url));
  await tx
    .delete(photos)
    .where(
      and(
        isAnyOf(photos.id, idsOf(urls)),
        notExists(tx.select().from(posts).where(inAPost)),
        notExists(tx.select().from(profiles).where(isAvatar)),
      ),
    );
}

export async function replaceAvatar(tx: Db, profileId: string, url: string | null): Promise<void> {
  const before = await lockPhotosOf(tx, profileId);
  if (url) await claimPhotos(tx, profileId, [url]);
  await tx.update(profiles).set({ avatar_url: url }).where(eq(profiles.id, profileId));
  if (before.avatar_url) await releasePhotos(tx, profileId, [before.avatar_url]);
}

export async function sweepUnclaimedPhotos({ db, clock }: Context): Promise<void> {
  await db.delete(photos).where(lte(photos.expires_at, toIso(clock.now())));
}
