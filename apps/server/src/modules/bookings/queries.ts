import { DAY, type DiaryEntry, PLACE_HOLDING, toIso } from '@center/core';
import type {
  BookedClass,
  Booking,
  BookingStatus,
  Page,
  ParsedInput,
} from '@center/core/contracts';
import { and, asc, desc, eq, getTableColumns, gte, not, type SQL, sql } from 'drizzle-orm';

import { isAnyOf, perConnection, toPage } from '../../db/queries';
import { bookings, classSessions, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { groupBy } from '../../utils/groupBy';

export type BookingRow = typeof bookings.$inferSelect;

/** Written out, not bound, so that prepared statements can use the partial indexes. */
export function statusIn(...statuses: readonly BookingStatus[]): SQL {
  return sql`${bookings.status} in (${sql.raw(statuses.map((status) => `'${status}'`).join())})`;
}

export const isLive = sql`${bookings.status} <> 'cancelled'`;
export const holdsAPlace = statusIn(...PLACE_HOLDING);
export const ofItsClass = eq(classSessions.id, bookings.session_id);
export const ofItsMember = eq(profiles.id, bookings.profile_id);
export const classEndsAt = sql`(${classSessions.starts_at} + ${classSessions.duration_min} * interval '1 minute')`;

/** Those with a place in the class, and those waiting for one. */
export function liveBookings(db: Db, classId: string): Promise<BookingRow[]> {
  return db
    .select()
    .from(bookings)
    .where(and(eq(bookings.session_id, classId), isLive));
}

type Diary = (Booking & DiaryEntry)[];

const diariesQuery = perConnection((db) => {
  const { id, starts_at, duration_min } = classSessions;
  return db
    .select({ ...getTableColumns(bookings), session: { id, starts_at, duration_min } })
    .from(bookings)
    .innerJoin(classSessions, ofItsClass)
    .where(
      and(
        isAnyOf(bookings.profile_id, sql.placeholder('profileIds')),
        gte(bookings.class_starts_at, sql.placeholder('from')),
        isLive,
      ),
    )
    .prepare('diaries');
});

/** Each member's live bookings from a day before `from` on: all that the booking rules ask about. */
export async function diariesOf(
  db: Db,
  profileIds: string[],
  from: number,
): Promise<Map<string, Diary>> {
  const rows = await diariesQuery(db).execute({ profileIds, from: toIso(from - DAY) });
  return groupBy(rows, (row) => row.profile_id);
}

export async function listBookings(
  db: Db,
  profileId: string,
  query: ParsedInput<'GET /bookings'>['query'],
  now: number,
): Promise<Page<BookedClass>> {
  const { when, cursor, limit } = query;
  const isUpcoming = sql`(${gte(bookings.class_starts_at, toIso(now - DAY))}
    and ${classEndsAt} > ${toIso(now)} and (${isLive} or ${classSessions.status} = 'cancelled'))`;
  const [direction, beyond] = when === 'upcoming' ? [asc, sql`>`] : [desc, sql`<`];
  const afterCursor = sql`(${bookings.class_starts_at}, ${bookings.seq}) ${beyond}
    (select class_starts_at, seq from ${bookings} where profile_id = ${profileId} and seq = ${cursor ?? 0})`;
  const rows = await db
    .select({ ...getTableColumns(bookings), session: classSessions })
    .from(bookings)
    .innerJoin(classSessions, ofItsClass)
    .where(
      and(
        eq(bookings.profile_id, profileId),
        when && { upcoming: isUpcoming, past: not(isUpcoming) }[when],
        cursor ? afterCursor : undefined,
      ),
    )
    .orderBy(direction(bookings.class_starts_at), direction(bookings.seq))
    .limit(limit + 1);
  return toPage(rows, query);
}
