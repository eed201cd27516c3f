import { foldForSearch, toIso } from '@center/core';
import type { Locale, ParsedInput } from '@center/core/contracts';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { found } from '../../db/queries';
import { bookings, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { transact, type Unit } from '../../unit';
import { type PlacesUnit, transactPlaces } from '../bookings/places';
import { isLive } from '../bookings/queries';
import { replaceAvatar } from '../media/ownership';

export type ProfileRow = typeof profiles.$inferSelect;
type Changes = ParsedInput<'PATCH /me'>['body'];

export async function profileById(db: Db, id: string): Promise<ProfileRow> {
  return found(await db.select().from(profiles).where(eq(profiles.id, id)));
}

/** The profile with that address, made now if there is none. */
export async function profileForEmail(
  { tx, now }: Pick<Unit, 'tx' | 'now'>,
  email: string,
  locale: Locale,
): Promise<ProfileRow> {
  await tx
    .insert(profiles)
    .values({ email, locale, created_at: toIso(now) })
    .onConflictDoNothing();
  return found(await tx.select().from(profiles).where(eq(profiles.email, email)));
}

/** A member's face is on the card of each class they are in, so those must be drawn again. */
async function touchClassesOf({ tx, touch }: PlacesUnit, profileId: string): Promise<void> {
  const held = await tx
    .select({ id: bookings.session_id })
    .from(bookings)
    .where(and(eq(bookings.profile_id, profileId), isLive));
  touch(held.map(({ id }) => id));
}

async function saveChanges(
  { tx, signal }: Unit,
  id: string,
  changes: Changes,
): Promise<ProfileRow> {
  if (changes.avatar_url !== undefined) await replaceAvatar(tx, id, changes.avatar_url);
  const search_name = changes.display_name
    ? foldForSearch(changes.display_name)
    : profiles.search_name;
  signal(id, 'profile');
  return found(
    await tx
      .update(profiles)
      .set({ ...changes, search_name })
      .where(eq(profiles.id, id))
      .returning(),
  );
}

export function changeProfile(ctx: Context, id: string, changes: Changes): Promise<ProfileRow> {
  const { display_name, avatar_url, show_in_attendee_lists } = changes;
  if ([display_name, avatar_url, show_in_attendee_lists].every((part) => part === undefined)) {
    return transact(ctx, (unit) => saveChanges(unit, id, changes));
  }
  return transactPlaces(ctx, async (unit) => {
    await touchClassesOf(unit, id);
    return saveChanges(unit, id, changes);
  });
}

/** Asking again keeps the first date, from which staff have 30 days. */
export function setDeletionRequest(ctx: Context, id: string, wanted: boolean): Promise<ProfileRow> {
  return transact(ctx, async ({ tx, now, signal }) => {
    const deletion_requested_at = wanted
      ? sql`coalesce(${profiles.deletion_requested_at}, ${toIso(now)})`
      : null;
    signal(id, 'profile');
    signal('staff', 'staff');
    return found(
      await tx
        .update(profiles)
        .set({ deletion_requested_at })
        .where(eq(profiles.id, id))
        .returning(),
    );
  });
}
