import { toIso } from '@center/core';
import type { Booking, InboxItem, Notice, NotificationCategory } from '@center/core/contracts';
import { eq, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, namesOf } from '../../db/queries';
import { classSessions, disciplines, notifications } from '../../db/schema';
import type { Unit } from '../../unit';

/** A closed app cannot be pushed to, so what a member must not miss is mailed as well. */
const DELIVERY: Record<Notice['key'], { category: NotificationCategory; mailed: boolean }> = {
  promoted: { category: 'class', mailed: true },
  added_by_staff: { category: 'class', mailed: true },
  class_changed: { category: 'schedule_change', mailed: true },
  class_cancelled: { category: 'schedule_change', mailed: true },
  booking_dropped: { category: 'schedule_change', mailed: true },
  refunded: { category: 'announcement', mailed: true },
  announcement: { category: 'announcement', mailed: true },
  post_commented: { category: 'community', mailed: false },
  post_hidden: { category: 'community', mailed: false },
};

interface Target {
  type: NonNullable<InboxItem['target_type']>;
  id: string;
}

/** The same UUID (of version 8) whenever the same request reaches the same reader. */
function itemIdFor(requestId: string): SQL {
  const digits = sql`md5(${requestId}::text || reader::text)`;
  return sql`overlay(overlay(${digits} placing '8' from 13) placing '8' from 17)::uuid`;
}

/** Fills the inboxes and queues the mail in the caller's transaction. */
export async function notify(
  unit: Unit,
  profileIds: readonly string[],
  notice: Notice,
  target?: Target,
  requestId?: string,
): Promise<void> {
  if (profileIds.length === 0) return;
  const { category, mailed } = DELIVERY[notice.key];
  const { rows } = await unit.tx.execute<{ id: string }>(sql`
    insert into ${notifications} (id, profile_id, category, notice, target_type, target_id, created_at)
    select ${requestId ? itemIdFor(requestId) : sql`gen_random_uuid()`},
      reader, ${category}, ${JSON.stringify(notice)}::text::jsonb,
      ${target?.type ?? null}, ${target?.id ?? null}, ${toIso(unit.now)}
    from unnest(${sql.param(profileIds)}::uuid[]) as reader order by reader
    on conflict do nothing
    returning id`);
  if (mailed && rows.length > 0)
    await unit.outbox.enqueue(
      unit.tx,
      rows.map(({ id }) => ({ kind: 'notification', id })),
    );
  for (const profileId of profileIds) unit.signal(profileId, 'notifications');
}

type ClassNews<N = Notice> = N extends { discipline: unknown }
  ? Omit<N, 'discipline' | 'starts_at'>
  : never;

/** Tells the member of each booking something about its class. */
export async function notifyAboutClasses(
  unit: Unit,
  affected: readonly Pick<Booking, 'profile_id' | 'session_id'>[],
  news: ClassNews,
): Promise<void> {
  if (affected.length === 0) return;
  const classes = await unit.tx
    .select({
      id: classSessions.id,
      starts_at: classSessions.starts_at,
      discipline: namesOf(disciplines),
    })
    .from(classSessions)
    .innerJoin(disciplines, eq(disciplines.id, classSessions.discipline_id))
    .where(
      isAnyOf(
        classSessions.id,
        affected.map(({ session_id }) => session_id),
      ),
    )
    .orderBy(classSessions.starts_at);
  for (const { id, ...about } of classes) {
    const members = affected
      .filter(({ session_id }) => session_id === id)
      .map(({ profile_id }) => profile_id);
    await notify(unit, members, { ...about, ...news }, { type: 'session', id });
    for (const profileId of members) unit.signal(profileId, 'bookings');
  }
}
