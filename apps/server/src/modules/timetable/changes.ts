import {
  addDays,
  atWallTime,
  classEnd,
  daysBetween,
  hasStarted,
  localDate,
  localTime,
  toIso,
} from '@center/core';
import type { ParsedInput } from '@center/core/contracts';
import { and, eq, ne } from 'drizzle-orm';

import { found, isAnyOf } from '../../db/queries';
import { bookings, classSessions } from '../../db/schema';
import { Refusal } from '../../refusal';
import { resolveDateTime } from '../../utils/resolveDateTime';
import { attendByPastEntries } from '../bookings/attendance';
import { dropDisallowed } from '../bookings/cancel';
import type { PlacesUnit } from '../bookings/places';
import { holdsAPlace, liveBookings, statusIn } from '../bookings/queries';
import { cancelBookings, fillPlaces } from '../bookings/waitlist';
import { notifyAboutClasses } from '../notifications/notify';
import { classById, type ClassRow } from '../schedule/queries';
import { classesInScope } from './series';

type Changes = Omit<ParsedInput<'PATCH /staff/sessions/:id'>['body'], 'scope'>;

/** The changes that booked members are told about. */
const ANNOUNCED = ['starts_at', 'duration_min', 'room', 'coach_name', 'discipline_id'] as const;

/** An editor sends the whole form. Only what differs may spread to the following classes. */
function differences(session: ClassRow, changes: Changes): Changes {
  const entries = Object.entries(changes) as [keyof Changes, unknown][];
  return Object.fromEntries(entries.filter(([field, value]) => value !== session[field]));
}

/** Moves a later class of the series as `first` moves: by as many days, to the same wall time. */
function followMove(session: ClassRow, first: ClassRow, newStart: string, zone: string): string {
  if (session === first) return newStart;
  const days = daysBetween(localDate(first.starts_at, zone), localDate(newStart, zone));
  const start = atWallTime(
    addDays(localDate(session.starts_at, zone), days),
    localTime(newStart, zone),
    zone,
  );
  if (start === null) throw new Refusal('time_does_not_exist');
  return toIso(start);
}

/** Attendance and the right to the place both depend on the start, so both are judged again. */
async function reviewMovedBookings(unit: PlacesUnit, classId: string): Promise<void> {
  const inClass = eq(bookings.session_id, classId);
  await unit.tx
    .update(bookings)
    .set({ status: 'booked' })
    .where(and(inClass, statusIn('attended', 'no_show')));
  const members = (await liveBookings(unit.tx, classId)).map(({ profile_id }) => profile_id);
  await dropDisallowed(unit, members, [classId]);
  await attendByPastEntries(unit, inClass);
}

async function saveChanges(
  unit: PlacesUnit,
  before: ClassRow,
  changes: Changes,
): Promise<ClassRow> {
  const { tx, now } = unit;
  const after = { ...before, ...changes };
  if (after.starts_at !== before.starts_at) {
    if (hasStarted(before, now)) throw new Refusal('already_started');
    if (hasStarted(after, now)) throw new Refusal('in_the_past');
  }
  const taken = await tx.$count(bookings, and(eq(bookings.session_id, before.id), holdsAPlace));
  if (after.capacity < taken) throw new Refusal('capacity_below_taken');
  return found(
    await tx.update(classSessions).set(changes).where(eq(classSessions.id, before.id)).returning(),
  );
}

async function followUp(unit: PlacesUnit, before: ClassRow, after: ClassRow): Promise<void> {
  const moved = after.starts_at !== before.starts_at;
  if (moved) await reviewMovedBookings(unit, after.id);
  if (ANNOUNCED.some((field) => after[field] !== before[field]) && unit.now < classEnd(after)) {
    await notifyAboutClasses(unit, await liveBookings(unit.tx, after.id), {
      key: 'class_changed',
      previous_starts_at: moved ? before.starts_at : null,
      coach_name: after.coach_name,
      room: after.room,
    });
  }
  await fillPlaces(unit, [after.id]);
}

export async function changeClass(
  unit: PlacesUnit,
  classId: string,
  { scope, ...asked }: ParsedInput<'PATCH /staff/sessions/:id'>['body'],
): Promise<ClassRow> {
  const { tx, now, zone } = unit;
  const first = await classById(tx, classId);
  if (first.status === 'cancelled') throw new Refusal('session_cancelled');
  const starts_at = asked.starts_at
    ? toIso(resolveDateTime(asked.starts_at, zone))
    : first.starts_at;
  const changes = differences(first, { ...asked, starts_at });
  if (Object.keys(changes).length === 0) return first;

  // All move before any is reviewed, so that the daily limit sees the finished timetable.
  const saved: [before: ClassRow, after: ClassRow][] = [];
  for (const session of await classesInScope(tx, first, scope, now)) {
    const start = changes.starts_at && {
      starts_at: followMove(session, first, changes.starts_at, zone),
    };
    saved.push([session, await saveChanges(unit, session, { ...changes, ...start })]);
  }
  for (const [before, after] of saved) await followUp(unit, before, after);
  return found(saved)[1];
}

export async function cancelClass(
  unit: PlacesUnit,
  classId: string,
  { reason, scope }: ParsedInput<'POST /staff/sessions/:id/cancel'>['body'],
): Promise<ClassRow> {
  const { tx, now } = unit;
  const ids = (await classesInScope(tx, await classById(tx, classId), scope, now)).map(
    ({ id }) => id,
  );
  await tx
    .update(classSessions)
    .set({ status: 'cancelled', cancel_reason: reason })
    .where(and(isAnyOf(classSessions.id, ids), ne(classSessions.status, 'cancelled')));
  unit.touch(ids);
  const cancelled = await cancelBookings(unit, isAnyOf(bookings.session_id, ids));
  await notifyAboutClasses(unit, cancelled, { key: 'class_cancelled', reason });
  return classById(tx, classId);
}
