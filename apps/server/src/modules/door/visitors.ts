import { doorWindow, entitlementAt, toIso } from '@center/core';
import type { Face } from '@center/core/contracts';
import { and, eq, gte, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/queries';
import { accessEvents, entitlements, profiles } from '../../db/schema';
import type { Db } from '../../db/store';
import { type HeldCoverage, isNotRevoked } from '../passes/queries';

/** All that the door needs to know about a member. */
export interface Visitor extends Face {
  id: string;
  secret_version: number;
  coverage: HeldCoverage[];
  /** The grants of codes that are still valid. */
  grants: { door_id: string; code_window: number; at: number | string }[];
}

export type VisitorLookup = (profileIds: string[], now: number) => Promise<Map<string, Visitor>>;

export function createVisitorLookup(db: Db): VisitorLookup {
  const isCurrent = and(
    eq(entitlements.profile_id, profiles.id),
    gte(entitlements.valid_to, sql`${sql.placeholder('now')}`),
    isNotRevoked,
  );
  const isRecentGrant = and(
    eq(accessEvents.profile_id, profiles.id),
    gte(accessEvents.code_window, sql.placeholder('window')),
    sql`${accessEvents.result} = 'granted'`,
  );
  const { id, display_name, avatar_url, secret_version } = profiles;
  const query = db
    .select({
      id,
      display_name,
      avatar_url,
      secret_version,
      coverage: sql<Visitor['coverage']>`(select coalesce(json_agg(held), '[]') from
        (select id, kind, valid_from, valid_to from ${entitlements} where ${isCurrent}) held)`,
      grants: sql<Visitor['grants']>`(select coalesce(json_agg(recent), '[]') from
        (select door_id, code_window, at from ${accessEvents} where ${isRecentGrant}) recent)`,
    })
    .from(profiles)
    .where(isAnyOf(id, sql.placeholder('ids')))
    .prepare('visitors');

  return async (ids, now) => {
    const visitors = await query.execute({ ids, now: toIso(now), window: doorWindow(now) - 1 });
    return new Map(visitors.map((visitor) => [visitor.id, visitor]));
  };
}

/** What lets the visitor in now, as the fields of an `Entry`; undefined if nothing does. */
export function admission(
  { coverage }: Visitor,
  now: number,
): { pass_id: string | null } | undefined {
  const entitlement = entitlementAt(coverage, now);
  return entitlement && { pass_id: entitlement.kind === 'day_pass' ? entitlement.id : null };
}
