import { isNotNull } from 'drizzle-orm';

import { profiles } from '../../db/schema';
import type { Routes } from '../../plugins/route';
import { transact } from '../../unit';
import { resetAccess } from '../auth/signIns';
import { changeMember, eraseMember } from './accounts';
import { findMembers, memberFile } from './directory';

export const memberRoutes: Routes = (route, ctx) => {
  route('GET /staff/members', async ({ query }) => ({ items: await findMembers(ctx.db, query.q) }));
  route('GET /staff/members/:id', ({ params }) => memberFile(ctx, params.id));
  route('PATCH /staff/members/:id', ({ params, body }) => changeMember(ctx, params.id, body));
  route('POST /staff/members/:id/reset-access', ({ params }) =>
    transact(ctx, (unit) => resetAccess(unit, params.id)),
  );

  route('GET /staff/deletions', async () => ({
    items: await ctx.db
      .select()
      .from(profiles)
      .where(isNotNull(profiles.deletion_requested_at))
      .orderBy(profiles.deletion_requested_at),
  }));
  route('DELETE /staff/members/:id', ({ params }) => eraseMember(ctx, params.id));
};
