import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createDemoServer } from '../../src/demo/server';
import { driveDemo } from './client';
import { openTestStore } from './database';

/** A Tuesday, five days before the clocks go back. */
export const START = '2026-10-20T10:00:00';

/**
 * One real demo server for the test file: `app`, `ctx`, the `mails` it sent, and all of
 * `driveDemo`. Each test begins at START with no members or classes.
 */
export function useCenter() {
  const center = { mails: [] };

  beforeAll(async () => {
    const server = await createDemoServer({
      store: await openTestStore(),
      publicUrl: 'https://center.example',
      sendMail: async (mail) => void center.mails.push(mail),
      fastify: { logger: { level: 'error' } },
      empty: true,
    });
    Object.assign(center, server, await driveDemo(server.app));
  });

  beforeEach(async () => {
    await center.ctx.db.execute(sql`delete from profiles where id <> ${center.staff.id}`);
    for (const table of ['bookings', 'entitlements', 'purchases', 'notifications', 'posts']) {
      await center.ctx.db.execute(sql.raw(`delete from ${table}`));
    }
    // Classes are never deleted in service, so the old ones move out of sight instead.
    await center.ctx.db.execute(
      sql`update class_sessions set starts_at = '2000-01-01', revision = default`,
    );
    center.mails.length = 0;
    center.forgetMembers();
    await center.setClock(START);
  });

  afterAll(() => center.app.close());
  return center;
}
