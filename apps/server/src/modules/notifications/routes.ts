import { toIso } from '@center/core';
import { eq, not } from 'drizzle-orm';

import { found } from '../../db/queries';
import { devices, notifications } from '../../db/schema';
import { reportRetry } from '../../jobs';
import type { Routes } from '../../plugins/route';
import { transact } from '../../unit';
import { batched } from '../../utils/batched';
import { announce, deliverAnnouncements } from './announce';
import { listInbox, markRead } from './inbox';

export const notificationRoutes: Routes = (route, ctx, app) => {
  // One run at a time, however many wait for it. What it leaves undone stays due.
  const catchUp = batched<void, void>(async (waiting) => {
    await deliverAnnouncements(ctx).catch(reportRetry('announcing', app.log));
    return waiting;
  });

  route('GET /notifications', async ({ caller, query }) => {
    await catchUp();
    return listInbox(ctx, caller, query);
  });
  route('POST /notifications/:id/read', async ({ caller, params }) => {
    found(await markRead(ctx, caller.id, eq(notifications.id, params.id)));
  });
  route('POST /notifications/read', async ({ caller }) => {
    await markRead(ctx, caller.id, not(notifications.read));
  });

  route('POST /devices', async ({ caller, body }) => {
    const device = {
      ...body,
      profile_id: caller.id,
      sign_in_id: caller.signInId,
      last_seen: toIso(ctx.clock.now()),
    };
    return found(
      await ctx.db
        .insert(devices)
        .values(device)
        .onConflictDoUpdate({ target: devices.push_token, set: device })
        .returning(),
    );
  });

  route('POST /staff/announcements', async ({ body }) => {
    const answer = await transact(ctx, (unit) => announce(unit, body));
    void catchUp();
    return answer;
  });
};
