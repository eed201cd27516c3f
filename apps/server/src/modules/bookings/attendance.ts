import {
  ENTRY_AFTER_START_MS,
  ENTRY_BEFORE_START_MS,
  holdsPlace,
  toIso,
  toMillis,
} from '@center/core';
import { and, eq, inArray, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';

import type { Context } from '../../context';
import { found } from '../../db/queries';
import { accessEvents, bookings } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';
import type { Unit } from '../../unit';
import { transactPlaces } from './places';
import { type BookingRow, statusIn } from './queries';

function interval(ms: number): SQL {
  return sql.raw(`interval '${ms} milliseconds'`);
}

/**
 * The update that attends every booked class whose window holds one of `entries`, a relation of
 * access events. It skips rows that others have locked, so the door never waits; whatever that
 * misses, `settleClasses` catches before it marks a no-show.
 */
export function attendByEntries(
  db: Db,
  entries: SQLWrapper,
  now: SQL | string,
  scope?: SQL,
): TypedQueryBuilder<typeof bookings._.columns> & PromiseLike<BookingRow[]> {
  const opensAt = sql`${bookings.class_starts_at} - ${interval(ENTRY_BEFORE_START_MS)}`;
  const closesAt = sql`${bookings.class_starts_at} + ${interval(ENTRY_AFTER_START_MS)}`;
  const isNear = lte(
    bookings.class_starts_at,
    sql`${now}::timestamptz + ${interval(ENTRY_BEFORE_START_MS)}`,
  );
  // `offset 0` makes PostgreSQL look up each booking's entries instead of reading them all.
  const entered = sql`exists (select from ${entries} entry
    where entry.profile_id = ${bookings.profile_id} and entry.result = 'granted'
      and entry.at between ${opensAt} and ${closesAt} offset 0)`;
  const due = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(statusIn('booked'), isNear, scope, entered))
    .for('no key update', { skipLocked: true });
  return db
    .update(bookings)
    .set({ status: 'attended', updated_at: now })
    .where(inArray(bookings.id, due))
    .returning();
}

/** Booking, or being promoted, after coming through the door counts as attending too. */
export async function attendByPastEntries(
  { tx, now, signal }: Unit,
  scope?: SQL,
): Promise<BookingRow[]> {
  const attended = await attendByEntries(tx, accessEvents, toIso(now), scope);
  for (const { profile_id } of attended) signal(profile_id, 'bookings', 'schedule', 'profile');
  return attended;
}

export function correctAttendance(
  ctx: Context,
  bookingId: string,
  status: 'attended' | 'no_show',
): Promise<BookingRow> {
  return transactPlaces(ctx, async ({ tx, now, signal }) => {
    const isThis = eq(bookings.id, bookingId);
    const booking = found(await tx.select().from(bookings).where(isThis));
    if (!holdsPlace(booking.status)) throw new Refusal('no_place_held');
    if (now < toMillis(booking.class_starts_at) - ENTRY_BEFORE_START_MS)
      throw new Refusal('too_early');
    signal(booking.profile_id, 'bookings', 'schedule', 'profile');
    signal('staff', 'staff');
    return found(
      await tx
        .update(bookings)
        .set({ status, updated_at: toIso(now) })
        .where(isThis)
        .returning(),
    );
  });
}
