import { endOfDay, type LocalDate, addDays, startOfDay, toIso } from '@center/core';
import { and, between, gt, max, or, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/queries';
import { bookings, classSessions } from '../../db/schema';
import { batched } from '../../utils/batched';
import { groupBy } from '../../utils/groupBy';
import type { Caller } from '../auth/caller';
import { isLive } from '../bookings/queries';
import { facedClasses } from './queries';
import { WeekSheet } from './sheet';

const WEEKS_KEPT = 16;

type WeekReader = (caller: Caller) => Promise<Buffer>;

/**
 * Everyone reads the same week, so its JSON is kept. It cannot go stale: each batch of requests
 * asks the database for the newest class revision, and first rereads whatever has changed.
 */
function createWeekReader({ db, center }: Context, monday: LocalDate): WeekReader {
  const from = toIso(startOfDay(monday, center.time_zone));
  const to = toIso(endOfDay(addDays(monday, 6), center.time_zone));
  const newest = db
    .select({ revision: max(classSessions.revision).as('revision') })
    .from(classSessions)
    .as('newest');
  const revisionAndBookings = db
    .select({ revision: sql`${newest.revision}`.mapWith(Number), booking: bookings })
    .from(newest)
    .leftJoin(
      bookings,
      and(
        isAnyOf(bookings.profile_id, sql.placeholder('ids')),
        between(bookings.class_starts_at, from, to),
        isLive,
      ),
    )
    .prepare('week_bookings');

  let sheet = new WeekSheet(monday);
  let seen = 0;

  async function catchUp(revision: number): Promise<void> {
    // Revisions only fall when a backup is restored.
    if (revision < seen) [sheet, seen] = [new WeekSheet(monday), 0];
    const isOrWasInWeek = or(
      between(classSessions.starts_at, from, to),
      isAnyOf(classSessions.id, sheet.classIds()),
    );
    for (const changed of await facedClasses(
      db,
      and(gt(classSessions.revision, seen), isOrWasInWeek),
    )) {
      if (changed.starts_at >= from && changed.starts_at <= to) sheet.put(changed);
      else sheet.remove(changed.id);
    }
    seen = revision;
  }

  return batched(async (callers: Caller[]) => {
    const rows = await revisionAndBookings.execute({ ids: callers.map(({ id }) => id) });
    const revision = rows[0]?.revision ?? 0;
    if (revision !== seen) await catchUp(revision);
    const held = groupBy(
      rows.flatMap(({ booking }) => booking ?? []),
      (booking) => booking.profile_id,
    );
    return callers.map(({ id, seesMembers }) => sheet.print(seesMembers, held.get(id) ?? []));
  });
}

/** Answers with a serialised `ScheduleWeek`. */
export function createSchedule(
  ctx: Context,
): (monday: LocalDate, caller: Caller) => Promise<Buffer> {
  const readers = new LRUCache<LocalDate, WeekReader>({
    max: WEEKS_KEPT,
    memoMethod: (monday) => createWeekReader(ctx, monday),
  });
  return (monday, caller) => readers.memo(monday)(caller);
}
