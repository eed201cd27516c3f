import { randomUUID } from 'node:crypto';

import { toIso } from '@center/core';
import { eq } from 'drizzle-orm';

import { found } from '../../db/queries';
import { doors } from '../../db/schema';
import { bearerToken } from '../../plugins/auth';
import type { Routes } from '../../plugins/route';
import { Refusal } from '../../refusal';
import { addDoor, doorWithKey } from './doors';
import { createEntryRecorder, type Entry, listEntries } from './entries';
import { createVerifier } from './verify';
import { admission, createVisitorLookup } from './visitors';

export const doorRoutes: Routes = (route, ctx) => {
  const lookUp = createVisitorLookup(ctx.doorDb);
  const record = createEntryRecorder(ctx);
  const verify = createVerifier(ctx, lookUp, record);

  route('POST /door/verify', ({ body, request }) =>
    verify({ doorId: body.door_id, doorKey: bearerToken(request), payload: body.payload }),
  );
  route('GET /door/pairing', async ({ request }) => {
    const door = doorWithKey(await ctx.db.select().from(doors), bearerToken(request));
    if (!door) throw new Refusal('invalid_door_key');
    return { door_id: door.id };
  });

  route('GET /staff/doors', async () => ({
    items: await ctx.db.select().from(doors).orderBy(doors.id),
  }));
  route('POST /staff/doors', ({ body }) => addDoor(ctx.db, body.id, ctx.clock.now()));
  route('DELETE /staff/doors/:id', async ({ params }) => {
    found(await ctx.db.delete(doors).where(eq(doors.id, params.id)).returning());
  });

  route('GET /staff/entries', ({ query }) => listEntries(ctx.db, query));
  route('POST /staff/members/:id/check-in', async ({ params }) => {
    const now = ctx.clock.now();
    const member = found([...(await lookUp([params.id], now)).values()]);
    const admitted = admission(member, now);
    if (!admitted) throw new Refusal('no_entitlement');
    const entry: Entry = {
      ...admitted,
      id: randomUUID(),
      profile_id: member.id,
      door_id: null,
      code_window: null,
      result: 'granted',
      reason: null,
    };
    await record([entry], now);
    return { ...entry, at: toIso(now), member };
  });
};
