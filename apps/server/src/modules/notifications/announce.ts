import { randomUUID } from 'node:crypto';

import type { ParsedInput } from '@center/core/contracts';
import { and, eq, not } from 'drizzle-orm';

import type { Context } from '../../context';
import { found } from '../../db/queries';
import { announcements, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { transact, type Unit } from '../../unit';
import { liveBookings } from '../bookings/queries';
import { classById } from '../schedule/queries';
import { notify } from './notify';

const isUndelivered = not(announcements.delivered);

async function membersOfClass(db: Db, classId: string): Promise<string[]> {
  const { id } = await classById(db, classId);
  return (await liveBookings(db, id)).map(({ profile_id }) => profile_id);
}

/** A class is told at once. Telling everyone is left to `deliverAnnouncements`. */
export async function announce(
  unit: Unit,
  {
    session_id,
    request_id: id = randomUUID(),
    ...text
  }: ParsedInput<'POST /staff/announcements'>['body'],
): Promise<{ recipients: number }> {
  const { tx } = unit;
  const inClass = session_id ? await membersOfClass(tx, session_id) : undefined;
  const [made] = await tx
    .insert(announcements)
    .values({
      ...text,
      id,
      recipients: inClass?.length ?? tx.$count(profiles),
      delivered: !!inClass,
    })
    .onConflictDoNothing()
    .returning();
  if (made && session_id && inClass) {
    await notify(
      unit,
      inClass,
      { key: 'announcement', ...text },
      { type: 'session', id: session_id },
    );
  }
  return made ?? found(await tx.select().from(announcements).where(eq(announcements.id, id)));
}

/** Of two processes that try, the second waits for the first and then finds it done. */
async function deliver(unit: Unit, id: string): Promise<void> {
  const [text] = await unit.tx
    .update(announcements)
    .set({ delivered: true })
    .where(and(eq(announcements.id, id), isUndelivered))
    .returning({ title: announcements.title, body: announcements.body });
  if (!text) return;
  // The lock leaves out a member who is being deleted, whose item would fail them all.
  const everyone = await unit.tx.select({ id: profiles.id }).from(profiles).for('key share');
  await notify(
    unit,
    everyone.map((reader) => reader.id),
    { key: 'announcement', ...text },
  );
}

/** Puts each announcement that is waiting into every inbox, oldest first. */
export async function deliverAnnouncements(ctx: Context): Promise<void> {
  const waiting = await ctx.db
    .select({ id: announcements.id })
    .from(announcements)
    .where(isUndelivered)
    .orderBy(announcements.seq);
  for (const { id } of waiting) await transact(ctx, (unit) => deliver(unit, id));
}
