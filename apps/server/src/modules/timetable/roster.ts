import { compareNames, holdsPlace, nameOf } from '@center/core';
import type { Locale, Roster } from '@center/core/contracts';
import { and, getTableColumns } from 'drizzle-orm';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/queries';
import { bookings, profiles } from '../../db/schema';
import { isLive, ofItsMember } from '../bookings/queries';
import { classById } from '../schedule/queries';
import { classesInScope } from './series';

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
      .sort((a, b) => compareNames(nameOf(a.member), nameOf(b.member), locale)),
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
