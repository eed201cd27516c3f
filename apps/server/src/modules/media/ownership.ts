import { eq } from 'drizzle-orm';

import { photos } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';

/** Relative to the server, so that photos survive a change of domain. */
export function photoUrl(id: string): string {
  return `/media/${id}`;
}

export async function requireOwnPhotos(
  db: Db,
  profileId: string,
  urls: readonly string[],
): Promise<void> {
  const own = await db
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.profile_id, profileId));
  const ownUrls = new Set(own.map(({ id }) => photoUrl(id)));
  if (!urls.every((url) => ownUrls.has(url))) throw new Refusal('foreign_photo');
}
