import { welcomeMessages } from '../../db/schema';
import type { Routes } from '../../plugins/route';
import { changeProfile, profileById, setDeletionRequest } from './service';
import { trainingStats } from './stats';

export const profileRoutes: Routes = (route, ctx) => {
  route('GET /me', ({ caller }) => profileById(ctx.db, caller.id));
  route('PATCH /me', ({ caller, body }) => changeProfile(ctx, caller.id, body));
  route('GET /me/stats', ({ caller }) => trainingStats(ctx, caller.id));
  route('POST /me/deletion-request', ({ caller }) => setDeletionRequest(ctx, caller.id, true));
  route('DELETE /me/deletion-request', ({ caller }) => setDeletionRequest(ctx, caller.id, false));
  route('GET /welcome-messages', async () => ({
    items: await ctx.db.select().from(welcomeMessages).orderBy(welcomeMessages.id),
  }));
};
