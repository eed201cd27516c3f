import { actionOnBooking, hasStarted, placeRefusal } from '@center/core';
import type { Booking } from '@center/core/contracts';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { found, isAnyOf } from '../../db/queries';
import { bookings, classSessions } from '../../db/schema';
import { Refusal } from '../../refusal';
import { notifyAboutClasses } from '../notifications/notify';
import { coverageOf } from '../passes/queries';
import { type PlacesUnit, transactPlaces } from './places';
import { diariesOf, ofItsClass } from './queries';
import { cancelBookings } from './waitlist';

export function cancelOwnBooking(
  ctx: Context,
  profileId: string,
  bookingId: string,
): Promise<Booking> {
  return transactPlaces(ctx, async (unit) => {
    const isThis = and(eq(bookings.id, bookingId), eq(bookings.profile_id, profileId));
    const { booking, session } = found(
      await unit.tx
        .select({ booking: bookings, session: classSessions })
        .from(bookings)
        .innerJoin(classSessions, ofItsClass)
        .where(isThis),
    );
    if (booking.status === 'cancelled') return booking;
    const { kind } = actionOnBooking(booking, session, unit.now);
    if (kind !== 'cancel' && kind !== 'leave_waitlist') throw new Refusal('too_late');
    return found(await cancelBookings(unit, isThis));
  });
}

export function removeFromClass(ctx: Context, bookingId: string): Promise<Booking> {
  return transactPlaces(ctx, async (unit) => {
    const isThis = eq(bookings.id, bookingId);
    const removed = await cancelBookings(unit, isThis);
    await notifyAboutClasses(unit, removed, { key: 'booking_dropped', cause: 'staff' });
    return found(await unit.tx.select().from(bookings).where(isThis));
  });
}

/**
 * After a refund or a move: cancels those of the members' bookings that the rules no longer allow,
 * tells them why and fills their places. `classIds` limits it to the classes that moved.
 */
export async function dropDisallowed(
  unit: PlacesUnit,
  profileIds: string[],
  classIds?: string[],
): Promise<void> {
  const { tx, now, zone } = unit;
  const coverage = await coverageOf(tx, profileIds, now);
  const verdicts = [...(await diariesOf(tx, profileIds, now))].flatMap(([profileId, diary]) =>
    diary
      .filter(
        ({ session }) => !hasStarted(session, now) && (classIds?.includes(session.id) ?? true),
      )
      .map((booking) => {
        const entitlements = coverage.get(profileId) ?? [];
        const cause = placeRefusal({ session: booking.session, diary, entitlements, now, zone });
        return { booking, cause };
      }),
  );
  const dropped = verdicts.filter(({ cause }) => cause);
  await cancelBookings(
    unit,
    isAnyOf(
      bookings.id,
      dropped.map(({ booking }) => booking.id),
    ),
  );
  for (const { booking, cause } of dropped) {
    if (cause) await notifyAboutClasses(unit, [booking], { key: 'booking_dropped', cause });
  }
}
