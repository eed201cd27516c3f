import type { Face, ScheduledClass } from '@center/core/contracts';
import { and, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';

import { found, isAnyOf, perConnection } from '../../db/queries';
import { bookings, classSessions, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { holdsAPlace, ofItsClass, ofItsMember, statusIn } from '../bookings/queries';

const FACES_ON_A_CARD = 3;

export type ClassRow = typeof classSessions.$inferSelect;
export type CountedClass = ClassRow & Pick<ScheduledClass, 'spots_left' | 'waitlist_count'>;
export type FacedClass = CountedClass & Pick<ScheduledClass, 'faces'>;

/** The one test of whether other members may see who holds a place. */
export const isVisible = sql<boolean>`${and(eq(profiles.show_in_attendee_lists, sql`true`), isNotNull(profiles.display_name))}`;

function countBookings(which: SQL): SQL<number> {
  return sql`(select count(*)::int from ${bookings} where ${and(ofItsClass, which)})`;
}

const countedColumns = {
  ...getTableColumns(classSessions),
  spots_left: sql<number>`${classSessions.capacity} - ${countBookings(holdsAPlace)}`,
  waitlist_count: countBookings(statusIn('waitlisted')),
};

const faces = sql<Face[]>`array_to_json(array(
  select json_build_object('display_name', display_name, 'avatar_url', avatar_url)
  from ${bookings} join ${profiles} on ${ofItsMember}
  where ${and(ofItsClass, holdsAPlace, isVisible)}
  order by seq limit ${sql.raw(String(FACES_ON_A_CARD))}))`;

export async function classById(db: Db, id: string): Promise<ClassRow> {
  return found(await db.select().from(classSessions).where(eq(classSessions.id, id)));
}

const countedClassesQuery = perConnection((db) =>
  db
    .select(countedColumns)
    .from(classSessions)
    .where(isAnyOf(classSessions.id, sql.placeholder('ids')))
    .prepare('counted_classes'),
);

export function countedClasses(db: Db, ids: string[]): Promise<CountedClass[]> {
  return countedClassesQuery(db).execute({ ids });
}

export function facedClasses(db: Db, which: SQL | undefined): Promise<FacedClass[]> {
  return db
    .select({ ...countedColumns, faces })
    .from(classSessions)
    .where(which);
}
