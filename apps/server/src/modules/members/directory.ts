import { foldForSearch } from '@center/core';
import type { MemberFile } from '@center/core/contracts';
import { and, desc, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { currentEntitlements, listPurchases } from '../passes/queries';
import { profileById, type ProfileRow } from '../profile/service';

const MAX_MATCHES = 30;
const PURCHASES_ON_FILE = 100;
/** Keyboards disagree on the apostrophe, so it parts words as a space does. */
const BETWEEN_WORDS = /[\s,'’]+/;

/** Every word must be in the name or the address. "ana" lists Ana before Adriana. */
export function findMembers(db: Db, typed: string): Promise<ProfileRow[]> {
  const { search_name, email } = profiles;
  const words = foldForSearch(typed).split(BETWEEN_WORDS).filter(Boolean);
  const startsAName = sql`strpos(' ' || ${search_name}, ${` ${words[0] ?? ''}`}) > 0`;
  return db
    .select()
    .from(profiles)
    .where(and(...words.map((word) => sql`strpos(${search_name} || ' ' || ${email}, ${word}) > 0`)))
    .orderBy(desc(startsAName), sql`nullif(${search_name}, '')`, email)
    .limit(MAX_MATCHES);
}

export async function memberFile({ db, clock }: Context, id: string): Promise<MemberFile> {
  const [profile, entitlements, purchases] = await Promise.all([
    profileById(db, id),
    currentEntitlements(db, id, clock.now()),
    listPurchases(db, id, { limit: PURCHASES_ON_FILE }),
  ]);
  return { profile, entitlements, purchases: purchases.items };
}
