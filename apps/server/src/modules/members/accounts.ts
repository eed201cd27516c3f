import type { ParsedInput } from '@center/core/contracts';
import { and, eq, ne } from 'drizzle-orm';

import type { Context } from '../../context';
import { isDuplicate } from '../../db/failures';
import { bookings, posts, profiles, wrongTries } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';
import { endPendingCodes } from '../auth/codes';
import { resetAccess } from '../auth/signIns';
import { type PlacesUnit, transactPlaces } from '../bookings/places';
import { cancelBookings } from '../bookings/waitlist';
import { lockPhotosOf } from '../media/ownership';
import { scrambleReferencesOf } from '../passes/references';
import { profileById, type ProfileRow } from '../profile/service';

/** Under the places lock, two staff members cannot remove each other at once. */
async function requireOtherStaff({ tx }: PlacesUnit, leaving: ProfileRow): Promise<void> {
  if (leaving.role !== 'staff') return;
  const others = and(eq(profiles.role, 'staff'), ne(profiles.id, leaving.id));
  if ((await tx.$count(profiles, others)) === 0) throw new Refusal('last_staff');
}

/** These rows name an address rather than a profile, so no foreign key removes them. */
async function forgetAddress(tx: Db, email: string): Promise<void> {
  await endPendingCodes(tx, email);
  await tx.delete(wrongTries).where(eq(wrongTries.email, email));
}

async function correctEmail(unit: PlacesUnit, member: ProfileRow, email: string): Promise<void> {
  // First, so that a sign-in with the old address that is under way ends before the reset.
  await forgetAddress(unit.tx, member.email);
  await unit.tx
    .update(profiles)
    .set({ email })
    .where(eq(profiles.id, member.id))
    .catch((error: Error) => {
      throw isDuplicate(error) ? new Refusal('email_taken') : error;
    });
  await resetAccess(unit, member.id);
}

export function changeMember(
  ctx: Context,
  id: string,
  { email, role }: ParsedInput<'PATCH /staff/members/:id'>['body'],
): Promise<ProfileRow> {
  return transactPlaces(ctx, async (unit) => {
    const member = await profileById(unit.tx, id);
    if (email && email !== member.email) await correctEmail(unit, member, email);
    if (role && role !== member.role) {
      await requireOtherStaff(unit, member);
      await unit.tx.update(profiles).set({ role }).where(eq(profiles.id, id));
      unit.signal(id, 'profile', 'schedule', 'posts');
    }
    unit.signal('staff', 'staff');
    return profileById(unit.tx, id);
  });
}

/** The foreign keys remove what the member owned, and cut their purchases loose. */
export function eraseMember(ctx: Context, id: string): Promise<void> {
  return transactPlaces(ctx, async (unit) => {
    const member = await profileById(unit.tx, id);
    await requireOtherStaff(unit, member);
    await forgetAddress(unit.tx, member.email);
    await scrambleReferencesOf(unit.tx, id);
    // Past ones too: that takes the member's face off the cards of those classes.
    await cancelBookings(unit, eq(bookings.profile_id, id));
    // Posts before the profile, the order in which a comment and its notification lock them.
    await lockPhotosOf(unit.tx, id);
    await unit.tx.delete(posts).where(eq(posts.profile_id, id));
    await unit.tx.delete(profiles).where(eq(profiles.id, id));
    unit.signal(id, 'profile', 'access');
    unit.signal('staff', 'staff');
    unit.signal('everyone', 'posts');
  });
}
