import { daysTrainedThisMonth, localDate, weeklyStreak } from '@center/core';
import type { TrainingStats } from '@center/core/contracts';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { accessEvents, bookings } from '../../db/schema';
import { statusIn } from '../bookings/queries';

export async function trainingStats(
  { db, clock, center }: Context,
  profileId: string,
): Promise<TrainingStats> {
  const [classes, entries] = await Promise.all([
    db
      .select({ at: bookings.class_starts_at })
      .from(bookings)
      .where(and(eq(bookings.profile_id, profileId), statusIn('attended'))),
    db
      .select({ at: accessEvents.at })
      .from(accessEvents)
      .where(and(eq(accessEvents.profile_id, profileId), eq(accessEvents.result, 'granted'))),
  ]);
  const days = [...classes, ...entries].map(({ at }) => localDate(at, center.time_zone));
  const today = localDate(clock.now(), center.time_zone);
  return {
    streak: weeklyStreak(days, today),
    total_classes: classes.length,
    training_days_this_month: daysTrainedThisMonth(days, today),
  };
}
