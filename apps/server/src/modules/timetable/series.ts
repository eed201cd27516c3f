import { randomUUID } from 'node:crypto';

import {
  daysBetween,
  hasStarted,
  type Instant,
  localDate,
  shiftDays,
  toIso,
  weeklyStarts,
  weekStart,
} from '@center/core';
import type { ParsedInput, SeriesScope } from '@center/core/contracts';
import { and, desc, eq, gt } from 'drizzle-orm';

import { found } from '../../db/queries';
import { classSessions } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';
import { resolveDateTime } from '../../utils/resolveDateTime';
import type { PlacesUnit } from '../bookings/places';
import { classById, type ClassRow } from '../schedule/queries';

type Template = Omit<typeof classSessions.$inferInsert, 'starts_at'>;

/** The class itself, and for `following` the later ones of its series that are still to be held. */
export async function classesInScope(
  db: Db,
  first: ClassRow,
  scope: SeriesScope,
  now: number,
): Promise<ClassRow[]> {
  if (scope === 'one' || !first.series_id) return [first];
  const later = await db
    .select()
    .from(classSessions)
    .where(
      and(
        eq(classSessions.series_id, first.series_id),
        gt(classSessions.starts_at, first.starts_at),
        eq(classSessions.status, 'scheduled'),
      ),
    )
    .orderBy(classSessions.starts_at);
  return [first, ...later.filter((session) => !hasStarted(session, now))];
}

async function insertWeekly(
  unit: PlacesUnit,
  template: Template,
  starts: number[] | null,
  firstId?: string,
): Promise<ClassRow[]> {
  if (!starts) throw new Refusal('time_does_not_exist');
  const made = await unit.tx
    .insert(classSessions)
    .values(
      starts.map((start, week) => ({
        ...template,
        id: week === 0 ? firstId : undefined,
        starts_at: toIso(start),
      })),
    )
    .returning();
  unit.touch(made.map(({ id }) => id));
  return made;
}

/** A request's id becomes its first class's, which is how a repeated request is known. */
async function madeBefore(unit: PlacesUnit, requestId?: string): Promise<ClassRow[] | undefined> {
  if (!requestId) return undefined;
  const [first] = await unit.tx.select().from(classSessions).where(eq(classSessions.id, requestId));
  return first && classesInScope(unit.tx, first, 'following', unit.now);
}

export async function createClasses(
  unit: PlacesUnit,
  input: ParsedInput<'POST /staff/sessions'>['body'],
): Promise<ClassRow[]> {
  const { repeat_weeks, starts_at, request_id, ...fields } = input;
  const made = await madeBefore(unit, request_id);
  if (made) return made;

  const starts = weeklyStarts(resolveDateTime(starts_at, unit.zone), repeat_weeks, unit.zone);
  return insertWeekly(
    unit,
    { ...fields, series_id: repeat_weeks > 1 ? randomUUID() : null },
    starts,
    request_id,
  );
}

/** Repeats this class from the week after the last of its series, or from now if that is past. */
export async function extendSeries(
  unit: PlacesUnit,
  classId: string,
  { weeks, request_id }: ParsedInput<'POST /staff/sessions/:id/extend'>['body'],
): Promise<ClassRow[]> {
  const made = await madeBefore(unit, request_id);
  if (made) return made;

  const { tx, now, zone } = unit;
  const { id, starts_at, status, cancel_reason, revision, ...fields } = await classById(
    tx,
    classId,
  );
  const series_id = fields.series_id ?? randomUUID();
  await tx.update(classSessions).set({ series_id }).where(eq(classSessions.id, id));
  unit.touch([id]);
  const last = found(
    await tx
      .select()
      .from(classSessions)
      .where(eq(classSessions.series_id, series_id))
      .orderBy(desc(classSessions.starts_at))
      .limit(1),
  );

  const mondayOf = (instant: Instant): string => weekStart(localDate(instant, zone));
  let skipped = daysBetween(mondayOf(starts_at), mondayOf(last.starts_at)) / 7 + 1;
  while (shiftDays(starts_at, 7 * skipped, zone) <= now) skipped += 1;
  return insertWeekly(
    unit,
    { ...fields, series_id },
    weeklyStarts(starts_at, weeks, zone, skipped),
    request_id,
  );
}
