import { toIso } from '@center/core';
import { eq, not } from 'drizzle-orm';

import { found } from '../../db/queries';
import { devices, notifications } from '../../db/schema';
import type { Routes } from '../../plugins/route';
import { transact } from '../../unit';
import { announce } from './announce';
import { listInbox, markRead } from './inbox';

export const notificationRoutes: Routes = (route, ctx) => {
  route('GET /notifications', ({ caller, query }) => listInbox(ctx, caller, query));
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

  route('POST /staff/announcements', ({ body }) => transact(ctx, (unit) => announce(unit, body)));
};
