import { randomUUID } from 'node:crypto';

import type { EndpointOutput } from '@center/core/contracts';
import { eq, type SQL, sql } from 'drizzle-orm';

import { found } from '../../db/queries';
import { profiles } from '../../db/schema';
import type { Routes } from '../../plugins/route';
import { SECRET_ADDRESS, type SecretAddress } from '../../plugins/secretAddress';
import { profileById, type ProfileRow } from '../profile/service';
import { calendarOf } from './feed';

type Feed = EndpointOutput<'GET /me/calendar-feed'>;

export const calendarRoutes: Routes = (route, ctx, app) => {
  const { db } = ctx;

  function feedOf({ calendar_token }: ProfileRow): Feed {
    return { url: calendar_token && `${ctx.publicUrl}/calendar/${calendar_token}.ics` };
  }

  async function setToken(id: string, calendar_token: SQL | null): Promise<Feed> {
    const changed = db.update(profiles).set({ calendar_token }).where(eq(profiles.id, id));
    return feedOf(found(await changed.returning()));
  }

  route('GET /me/calendar-feed', async ({ caller }) => feedOf(await profileById(db, caller.id)));
  route('POST /me/calendar-feed', ({ caller }) =>
    setToken(caller.id, sql`coalesce(${profiles.calendar_token}, ${randomUUID()})`),
  );
  route('DELETE /me/calendar-feed', ({ caller }) => setToken(caller.id, null));

  app.get<SecretAddress>('/calendar/:id.ics', SECRET_ADDRESS, async ({ params }, reply) => {
    const owner = found(
      await db.select().from(profiles).where(eq(profiles.calendar_token, params.id)),
    );
    return reply.type('text/calendar; charset=utf-8').send(await calendarOf(ctx, owner));
  });
};
