import { ENTRY_AFTER_START_MS, toIso } from '@center/core';
import type { AccessEvent, Page, PageQuery } from '@center/core/contracts';
import { and, desc, eq, getTableColumns, gte, inArray, isNull, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { beforeCursor, isAnyOf, toPage } from '../../db/queries';
import { accessEvents, bookings, entitlements, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { attendByEntries } from '../bookings/attendance';

export interface Entry extends Omit<AccessEvent, 'at' | 'member'> {
  code_window: number | null;
  /** The day pass that this entry uses, if no membership covers it. */
  pass_id: string | null;
}

/** Resolves to the ids it recorded: a grant of a code that has one already is left out. */
export type EntryRecorder = (entries: Entry[], now: number) => Promise<Set<string>>;

/** The events, the passes' first use and attendance are one statement, and so one transaction. */
export function createEntryRecorder({ doorDb: db, live }: Context): EntryRecorder {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const entry = db.$with('recorded', { id: sql<string>`id`.as('id') }).as(sql`
    insert into ${accessEvents} (id, profile_id, door_id, code_window, result, reason, at)
    select id, profile_id, door_id, code_window, result, reason, ${now}
    from json_populate_recordset(null::${accessEvents}, ${sql.placeholder('entries')}::text::json)
    on conflict do nothing
    returning *`);
  const unusedPasses = db
    .select({ id: entitlements.id })
    .from(entitlements)
    .where(and(isAnyOf(entitlements.id, sql.placeholder('passes')), isNull(entitlements.used_at)))
    .for('no key update', { skipLocked: true });
  const passes = db
    .$with('passes')
    .as(
      db.update(entitlements).set({ used_at: now }).where(inArray(entitlements.id, unusedPasses)),
    );
  // Says again what the entries imply, in terms that an index can use.
  const mayBeAttended = and(
    isAnyOf(bookings.profile_id, sql.placeholder('members')),
    gte(bookings.class_starts_at, sql`${sql.placeholder('earliest')}`),
  );
  const attended = db.$with('attended').as(attendByEntries(db, sql`recorded`, now, mayBeAttended));
  const statement = db.with(entry, passes, attended).select().from(entry).prepare('record_entries');

  return async (entries, at) => {
    const recorded = await statement.execute({
      now: toIso(at),
      entries: JSON.stringify(entries),
      members: entries.map(({ profile_id }) => profile_id),
      earliest: toIso(at - ENTRY_AFTER_START_MS),
      passes: entries.flatMap(({ pass_id }) => pass_id ?? []),
    });
    for (const { profile_id, result } of entries) {
      if (result === 'granted') live.publish(profile_id, 'bookings', 'schedule', 'profile');
    }
    live.publish('staff', 'staff');
    return new Set(recorded.map(({ id }) => id));
  };
}

export async function listEntries(db: Db, query: PageQuery): Promise<Page<AccessEvent>> {
  const { id, display_name, avatar_url } = profiles;
  const rows = await db
    .select({ ...getTableColumns(accessEvents), member: { id, display_name, avatar_url } })
    .from(accessEvents)
    .innerJoin(profiles, eq(profiles.id, accessEvents.profile_id))
    .where(beforeCursor(accessEvents.seq, query))
    .orderBy(desc(accessEvents.seq))
    .limit(query.limit + 1);
  return toPage(rows, query);
}
