import { NO_SHOW_AFTER_END_MS, toIso } from '@center/core';
import { and, lte } from 'drizzle-orm';

import type { Context } from '../../context';
import { bookings, classSessions } from '../../db/schema';
import { attendByPastEntries } from './attendance';
import { transactPlaces } from './places';
import { classEndsAt, ofItsClass, statusIn } from './queries';
import { cancelBookings } from './waitlist';

/** Closes the waitlists of classes that have started, and marks the no-shows of those long over. */
export function settleClasses(ctx: Context): Promise<void> {
  return transactPlaces(ctx, async (unit) => {
    const started = lte(bookings.class_starts_at, toIso(unit.now));
    await attendByPastEntries(unit);
    await cancelBookings(unit, and(statusIn('waitlisted'), started));
    const missed = await unit.tx
      .update(bookings)
      .set({ status: 'no_show', updated_at: toIso(unit.now) })
      .from(classSessions)
      .where(
        and(
          ofItsClass,
          statusIn('booked'),
          started,
          lte(classEndsAt, toIso(unit.now - NO_SHOW_AFTER_END_MS)),
        ),
      )
      .returning({ profile_id: bookings.profile_id });
    for (const { profile_id } of missed) unit.signal(profile_id, 'bookings', 'schedule');
  });
}
