import type { Profile } from '@center/core/contracts';
import { eq, exists, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/queries';
import { entitlements, profiles, signIns } from '../../db/schema';
import { Refusal } from '../../refusal';
import { batched } from '../../utils/batched';

/** Who is asking. Read anew for each request, so a role change or deletion applies at once. */
export interface Caller extends Pick<Profile, 'id' | 'role' | 'locale'> {
  signInId: string;
  tokenExpiresAt: number;
  /** Anyone can sign up, so other members show only to staff and to those who have held a plan. */
  seesMembers: boolean;
}

export function createCallerLookup({
  db,
  secrets,
  clock,
}: Context): (token: string) => Promise<Caller> {
  const everHeld = db
    .select({ one: sql`1` })
    .from(entitlements)
    .where(eq(entitlements.profile_id, profiles.id));
  const query = db
    .select({
      signInId: signIns.id,
      id: profiles.id,
      role: profiles.role,
      locale: profiles.locale,
      seesMembers: sql<boolean>`${profiles.role} = 'staff' or ${exists(everHeld)}`,
    })
    .from(signIns)
    .innerJoin(profiles, eq(profiles.id, signIns.profile_id))
    .where(isAnyOf(signIns.id, sql.placeholder('ids')))
    .prepare('callers');

  const lookUp = batched(async (ids: string[]) => {
    const rows = new Map((await query.execute({ ids })).map((row) => [row.signInId, row]));
    return ids.map((id) => rows.get(id));
  });

  return async (token) => {
    const [signInId, expiry] = secrets.unseal('access', token);
    const tokenExpiresAt = Number(expiry);
    if (clock.now() >= tokenExpiresAt) throw new Refusal('token_expired');
    const row = signInId && (await lookUp(signInId));
    if (!row) throw new Refusal('unauthorized');
    return { ...row, tokenExpiresAt };
  };
}
