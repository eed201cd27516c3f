import type { Purchase } from '@center/core/contracts';
import { and, eq, inArray } from 'drizzle-orm';

import { purchases, storeRefunds } from '../../db/schema';
import type { Db } from '../../db/store';
import { sha256 } from '../../utils/hashes';

type Reference = Pick<Purchase, 'method' | 'provider_ref'>;

function scrambled(reference: string): string {
  return `deleted:${sha256(reference)}`;
}

/** A store can name the buyer of a reference. Its hash names nobody, yet still spends the receipt. */
export async function scrambleReferencesOf(db: Db, profileId: string): Promise<void> {
  const bought = await db.select().from(purchases).where(eq(purchases.profile_id, profileId));
  for (const { id, provider_ref } of bought) {
    await db
      .update(purchases)
      .set({ provider_ref: scrambled(provider_ref) })
      .where(eq(purchases.id, id));
  }
}

export async function purchaseOfPayment(
  db: Db,
  { method, provider_ref }: Reference,
): Promise<typeof purchases.$inferSelect | undefined> {
  const isSame = inArray(purchases.provider_ref, [provider_ref, scrambled(provider_ref)]);
  const [purchase] = await db
    .select()
    .from(purchases)
    .where(and(isSame, eq(purchases.method, method)));
  return purchase;
}

/** Only its hash is kept, since a store can report a refund after its buyer's deletion too. */
export async function rememberRefund(db: Db, { method, provider_ref }: Reference): Promise<void> {
  await db
    .insert(storeRefunds)
    .values({ method, provider_ref: sha256(provider_ref) })
    .onConflictDoNothing();
}

/** An App Store receipt stays well signed after its refund, so a buyer could hold it back. */
export async function wasRefunded(db: Db, { method, provider_ref }: Reference): Promise<boolean> {
  const isSame = eq(storeRefunds.provider_ref, sha256(provider_ref));
  return (await db.$count(storeRefunds, and(isSame, eq(storeRefunds.method, method)))) > 0;
}
