import { inAttendeeOrder } from '@center/core';
import type { Attendee, ClassDetail } from '@center/core/contracts';
import { and, eq } from 'drizzle-orm';

import { found } from '../../db/queries';
import { bookings, classSessions, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import type { Caller } from '../auth/caller';
import { holdsAPlace, isLive, ofItsMember } from '../bookings/queries';
import { facedClasses, isVisible } from './queries';

const HIDDEN: Attendee = { display_name: null, avatar_url: null, is_me: false };

async function attendeesOf(db: Db, classId: string, caller: Caller): Promise<Attendee[]> {
  const { id, display_name, avatar_url } = profiles;
  const members = await db
    .select({ id, display_name, avatar_url, isVisible })
    .from(bookings)
    .innerJoin(profiles, ofItsMember)
    .where(and(eq(bookings.session_id, classId), holdsAPlace));
  const attendees = members.map(({ id, isVisible, ...face }) =>
    isVisible || id === caller.id ? { ...face, is_me: id === caller.id } : HIDDEN,
  );
  return inAttendeeOrder(attendees, caller.locale);
}

export async function classDetail(db: Db, classId: string, caller: Caller): Promise<ClassDetail> {
  const [sessions, [mine], attendees] = await Promise.all([
    facedClasses(db, eq(classSessions.id, classId)),
    db
      .select()
      .from(bookings)
      .where(and(eq(bookings.session_id, classId), eq(bookings.profile_id, caller.id), isLive)),
    caller.seesMembers ? attendeesOf(db, classId, caller) : [],
  ]);
  const session = found(sessions);
  return {
    ...session,
    faces: caller.seesMembers ? session.faces : [],
    my_booking: mine ?? null,
    can_see_attendees: caller.seesMembers,
    attendees,
  };
}
