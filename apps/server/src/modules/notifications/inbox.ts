import type { EndpointOutput, PageQuery } from '@center/core/contracts';
import { renderNotice } from '@center/core/language';
import { and, desc, eq, not, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { beforeCursor, toPage } from '../../db/queries';
import { notifications } from '../../db/schema';
import type { Caller } from '../auth/caller';

export async function listInbox(
  { db, center }: Context,
  caller: Caller,
  query: PageQuery,
): Promise<EndpointOutput<'GET /notifications'>> {
  const isMine = eq(notifications.profile_id, caller.id);
  const [rows, unread_count] = await Promise.all([
    db
      .select()
      .from(notifications)
      .where(and(isMine, beforeCursor(notifications.seq, query)))
      .orderBy(desc(notifications.seq))
      .limit(query.limit + 1),
    db.$count(notifications, and(isMine, not(notifications.read))),
  ]);
  const items = rows.map((row) => ({
    ...row,
    ...renderNotice(row.notice, caller.locale, center.time_zone),
  }));
  return { ...toPage(items, query), unread_count };
}

export async function markRead(
  { db, live }: Context,
  profileId: string,
  which: SQL,
): Promise<{ id: string }[]> {
  const marked = await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.profile_id, profileId), which))
    .returning({ id: notifications.id });
  live.publish(profileId, 'notifications');
  return marked;
}
