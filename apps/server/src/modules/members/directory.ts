import { foldForSearch } from '@center/core';
import type { MemberFile } from '@center/core/contracts';
import { and, getTableColumns, like, or, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { currentEntitlements, listPurchases } from '../passes/queries';
import { profileById, type ProfileRow } from '../profile/service';

const MAX_MATCHES = 30;
const PURCHASES_ON_FILE = 100;
/** Keyboards disagree on the apostrophe, so it parts words as a space does. */
const BETWEEN_WORDS = /[\s,'’]+/;

/** Typed text as part of a LIKE pattern. */
function literally(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Every word must be in the name or the address. "ana" lists Ana before Adriana. */
export async function findMembers(db: Db, typed: string): Promise<ProfileRow[]> {
  const { search_name, email } = profiles;
  const words = literally(foldForSearch(typed)).split(BETWEEN_WORDS).filter(Boolean);
  const matches = and(
    ...words.map((word) => or(like(search_name, `%${word}%`), like(email, `%${word}%`))),
  );
  const startsAName = sql<boolean>`' ' || ${search_name} like ${`% ${words[0] ?? ''}%`}`;

  // In the order of an index, so that a common word is not looked for in every profile.
  const firstByName = (which?: SQL): Promise<(ProfileRow & { startsAName: boolean })[]> =>
    db
      .select({ ...getTableColumns(profiles), startsAName })
      .from(profiles)
      .where(which)
      .orderBy(sql`nullif(${search_name}, '')`, email)
      .limit(MAX_MATCHES);

  const first = await firstByName(matches);
  const weaker = first.filter((member) => !member.startsAName);
  const mayMissBetter = weaker.length > 0 && first.length === MAX_MATCHES;
  const better = mayMissBetter
    ? await firstByName(and(matches, startsAName))
    : first.filter((member) => member.startsAName);
  return [...better, ...weaker].slice(0, MAX_MATCHES);
}

export async function memberFile({ db, clock }: Context, id: string): Promise<MemberFile> {
  const [profile, entitlements, purchases] = await Promise.all([
    profileById(db, id),
    currentEntitlements(db, id, clock.now()),
    listPurchases(db, id, { limit: PURCHASES_ON_FILE }),
  ]);
  return { profile, entitlements, purchases: purchases.items };
}
