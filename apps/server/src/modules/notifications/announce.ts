import type { ParsedInput } from '@center/core/contracts';
import { and, eq } from 'drizzle-orm';

import { bookings, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import type { Unit } from '../../unit';
import { isLive } from '../bookings/queries';
import { classById } from '../schedule/queries';
import { notify } from './notify';

async function membersOfClass(db: Db, classId: string): Promise<{ id: string }[]> {
  const { id } = await classById(db, classId);
  return db
    .select({ id: bookings.profile_id })
    .from(bookings)
    .where(and(eq(bookings.session_id, id), isLive));
}

export async function announce(
  unit: Unit,
  { session_id, request_id, ...text }: ParsedInput<'POST /staff/announcements'>['body'],
): Promise<{ recipients: number }> {
  const audience = session_id
    ? await membersOfClass(unit.tx, session_id)
    : await unit.tx.select({ id: profiles.id }).from(profiles);
  const target = session_id ? ({ type: 'session', id: session_id } as const) : undefined;
  await notify(
    unit,
    audience.map(({ id }) => id),
    { key: 'announcement', ...text },
    target,
    request_id,
  );
  return { recipients: audience.length };
}
