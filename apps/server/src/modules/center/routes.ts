import { toIso } from '@center/core';
import { sql } from 'drizzle-orm';

import { runDueWork } from '../../jobs';
import type { Routes } from '../../plugins/route';
import { resolveDateTime } from '../../utils/resolveDateTime';

export const centerRoutes: Routes = (route, ctx) => {
  route('GET /health', async () => {
    await ctx.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });

  route('GET /center', async () => ctx.center);

  if (ctx.center.demo) {
    route('PUT /demo/clock', async ({ body: { now, running } }) => {
      ctx.clock.set(now === null ? null : resolveDateTime(now, ctx.center.time_zone), running);
      await runDueWork(ctx);
      return { now: toIso(ctx.clock.now()) };
    });
  }
};
