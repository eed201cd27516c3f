import { type Coverage, inStartOrder, toIso, toMillis } from '@center/core';
import type { Entitlement, Page, PageQuery, Purchase, Sale } from '@center/core/contracts';
import { and, desc, eq, getTableColumns, gte, isNull, type SQL, sql } from 'drizzle-orm';

import { beforeCursor, found, isAnyOf, namesOf, perConnection, toPage } from '../../db/queries';
import { entitlements, products, purchases } from '../../db/schema';
import type { Db } from '../../db/store';
import { groupBy } from '../../utils/groupBy';

export type HeldCoverage = Coverage & { id: string };

export const isNotRevoked = isNull(entitlements.revoked_at);
const ofItsProduct = eq(products.id, purchases.product_id);

const coverageQuery = perConnection((db) => {
  const { id, profile_id, kind, valid_from, valid_to } = entitlements;
  return db
    .select({ id, profile_id, kind, valid_from, valid_to })
    .from(entitlements)
    .where(
      and(
        isAnyOf(profile_id, sql.placeholder('profileIds')),
        gte(valid_to, sql.placeholder('from')),
        isNotRevoked,
      ),
    )
    .prepare('coverage');
});

/** Each member's entitlements that last until `from` or longer. */
export async function coverageOf(
  db: Db,
  profileIds: string[],
  from: number,
): Promise<Map<string, HeldCoverage[]>> {
  const rows = await coverageQuery(db).execute({ profileIds, from: toIso(from) });
  return groupBy(rows, (row) => row.profile_id);
}

function selectEntitlements(db: Db, which: SQL): Promise<Entitlement[]> {
  return db
    .select({ ...getTableColumns(entitlements), product: namesOf(products) })
    .from(entitlements)
    .innerJoin(purchases, eq(purchases.id, entitlements.purchase_id))
    .innerJoin(products, ofItsProduct)
    .where(and(which, isNotRevoked))
    .orderBy(entitlements.valid_to);
}

/** The running and future entitlements, and the last that ended, in start order. */
export async function currentEntitlements(
  db: Db,
  profileId: string,
  now: number,
): Promise<Entitlement[]> {
  const all = await selectEntitlements(db, eq(entitlements.profile_id, profileId));
  const ended = all.filter(({ valid_to }) => toMillis(valid_to) < now).length;
  return inStartOrder(all.slice(Math.max(0, ended - 1)));
}

function selectPurchases(
  db: Db,
  which: SQL | undefined,
  limit: number,
): Promise<(Purchase & { seq: number })[]> {
  return db
    .select({ ...getTableColumns(purchases), product: namesOf(products) })
    .from(purchases)
    .innerJoin(products, ofItsProduct)
    .where(which)
    .orderBy(desc(purchases.seq))
    .limit(limit);
}

export async function listPurchases(
  db: Db,
  profileId: string,
  query: PageQuery,
): Promise<Page<Purchase>> {
  const which = and(eq(purchases.profile_id, profileId), beforeCursor(purchases.seq, query));
  return toPage(await selectPurchases(db, which, query.limit + 1), query);
}

/** With `buyerId`, another member's purchase is not found. */
export async function saleOf(db: Db, purchaseId: string, buyerId?: string): Promise<Sale> {
  const which = and(
    eq(purchases.id, purchaseId),
    buyerId ? eq(purchases.profile_id, buyerId) : undefined,
  );
  const purchase = found(await selectPurchases(db, which, 1));
  const [entitlement = null] = await selectEntitlements(
    db,
    eq(entitlements.purchase_id, purchaseId),
  );
  return { purchase, entitlement };
}
