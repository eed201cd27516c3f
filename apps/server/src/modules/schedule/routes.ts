import { localDate, weekStart } from '@center/core';

import type { Routes } from '../../plugins/route';
import { classDetail } from './classDetail';
import { createSchedule } from './week';

export const scheduleRoutes: Routes = (route, ctx) => {
  const readWeek = createSchedule(ctx);

  route('GET /schedule', ({ caller, query }) =>
    readWeek(weekStart(query.week ?? localDate(ctx.clock.now(), ctx.center.time_zone)), caller),
  );
  route('GET /sessions/:id', ({ caller, params }) => classDetail(ctx.db, params.id, caller));
};
