import { entitlementAt, hasStarted, toIso } from '@center/core';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/queries';
import { bookings } from '../../db/schema';
import { notifyAboutClasses } from '../notifications/notify';
import { coverageOf } from '../passes/queries';
import { type CountedClass, countedClasses } from '../schedule/queries';
import { attendByPastEntries } from './attendance';
import type { PlacesUnit } from './places';
import { type BookingRow, isLive, statusIn } from './queries';

async function promote(unit: PlacesUnit, session: CountedClass): Promise<void> {
  const { tx, now } = unit;
  const waiting = await tx
    .select({ id: bookings.id, profile_id: bookings.profile_id })
    .from(bookings)
    .where(and(eq(bookings.session_id, session.id), statusIn('waitlisted')))
    .orderBy(bookings.waitlist_pos);
  const coverage = await coverageOf(
    tx,
    waiting.map(({ profile_id }) => profile_id),
    now,
  );
  const chosen = waiting
    .filter(({ profile_id }) => entitlementAt(coverage.get(profile_id) ?? [], session.starts_at))
    .slice(0, session.spots_left);
  const isChosen = isAnyOf(
    bookings.id,
    chosen.map(({ id }) => id),
  );
  const promoted = await tx
    .update(bookings)
    .set({ status: 'booked', waitlist_pos: null, updated_at: toIso(now) })
    .where(isChosen)
    .returning();
  await attendByPastEntries(unit, isChosen);
  await notifyAboutClasses(unit, promoted, { key: 'promoted' });
}

async function renumber({ tx, signal }: PlacesUnit, classIds: string[]): Promise<void> {
  const place = sql<number>`row_number() over (partition by ${bookings.session_id} order by ${bookings.waitlist_pos})`;
  const queue = tx
    .select({ id: bookings.id, place: place.as('place') })
    .from(bookings)
    .where(and(isAnyOf(bookings.session_id, classIds), statusIn('waitlisted')))
    .as('queue');
  const moved = await tx
    .update(bookings)
    .set({ waitlist_pos: sql`${queue.place}` })
    .from(queue)
    .where(and(eq(bookings.id, queue.id), ne(bookings.waitlist_pos, queue.place)))
    .returning({ profile_id: bookings.profile_id });
  for (const { profile_id } of moved) signal(profile_id, 'bookings');
}

/** Gives the free places of classes yet to start to those waiting, and closes up the queues. */
export async function fillPlaces(unit: PlacesUnit, classIds: string[]): Promise<void> {
  unit.touch(classIds);
  const queued = (await countedClasses(unit.tx, classIds)).filter(
    (session) => session.waitlist_count > 0,
  );
  if (queued.length === 0) return;
  for (const session of queued) {
    if (session.spots_left > 0 && !hasStarted(session, unit.now)) await promote(unit, session);
  }
  await renumber(unit, classIds);
}

/** The one way that a place is given up, so that none stays free while someone waits. */
export async function cancelBookings(
  unit: PlacesUnit,
  which: SQL | undefined,
): Promise<BookingRow[]> {
  const cancelled = await unit.tx
    .update(bookings)
    .set({ status: 'cancelled', waitlist_pos: null, updated_at: toIso(unit.now) })
    .where(and(isLive, which))
    .returning();
  for (const { profile_id } of cancelled) unit.signal(profile_id, 'bookings');
  if (cancelled.length > 0) {
    await fillPlaces(unit, [...new Set(cancelled.map(({ session_id }) => session_id))]);
  }
  return cancelled;
}
