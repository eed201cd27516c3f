import { compareNames, holdsPlace } from '@center/core';
import type { Locale, Roster, RosterEntry } from '@center/core/contracts';
import { and, getTableColumns } from 'drizzle-orm';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/queries';
import { bookings, profiles } from '../../db/schema';
import { isLive } from '../bookings/queries';
import { ofItsMember } from '../schedule/queries';
import { classById, classesInScope } from './series';

function nameOf({ member }: RosterEntry): string {
  return member.display_name ?? member.email;
}

export async function rosterOf(
  { db, clock }: Context,
  classId: string,
  locale: Locale,
): Promise<Roster> {
  const session = await classById(db, classId);
  const following = await classesInScope(db, session, 'following', clock.now());
  const { display_name, avatar_url, email, emergency_contact } = profiles;
  const inSeries = await db
    .select({
      ...getTableColumns(bookings),
      member: { email, display_name, avatar_url, emergency_contact },
    })
    .from(bookings)
    .innerJoin(profiles, ofItsMember)
    .where(
      and(
        isAnyOf(
          bookings.session_id,
          following.map(({ id }) => id),
        ),
        isLive,
      ),
    )
    .orderBy(bookings.waitlist_pos);
  const inClass = inSeries.filter(({ session_id }) => session_id === classId);
  return {
    session,
    attendees: inClass
      .filter(({ status }) => holdsPlace(status))
      .sort((a, b) => compareNames(nameOf(a), nameOf(b), locale)),
    waitlist: inClass.filter(({ status }) => status === 'waitlisted'),
    reach: {
      one: { classes: 1, members: inClass.length },
      following: {
        classes: following.length,
        members: new Set(inSeries.map(({ profile_id }) => profile_id)).size,
      },
    },
  };
}
