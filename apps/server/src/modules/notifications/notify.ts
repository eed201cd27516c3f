import { toIso } from '@center/core';
import type { Booking, InboxItem, Notice, NotificationCategory } from '@center/core/contracts';
import { eq, sql } from 'drizzle-orm';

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

/** Fills the inboxes and queues the mail in the caller's transaction. */
export async function notify(
  unit: Unit,
  profileIds: readonly string[],
  notice: Notice,
  target?: Target,
): Promise<void> {
  if (profileIds.length === 0) return;
  const { category, mailed } = DELIVERY[notice.key];
  const { rows } = await unit.tx.execute<{ id: string }>(sql`
    insert into ${notifications} (profile_id, category, notice, target_type, target_id, created_at)
    select reader, ${category}, ${JSON.stringify(notice)}::text::jsonb,
      ${target?.type ?? null}, ${target?.id ?? null}, ${toIso(unit.now)}
    from unnest(${sql.param(profileIds)}::uuid[]) as reader returning id`);
  if (mailed) {
    await unit.outbox.enqueue(
      unit.tx,
      rows.map(({ id }) => ({ kind: 'notification', id })),
    );
  }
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
