import type { Purchase } from '@center/core/contracts';
import { and, eq, inArray } from 'drizzle-orm';

import { purchases } from '../../db/schema';
import type { Db } from '../../db/store';
import { sha256 } from '../../utils/hashes';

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
  { method, provider_ref }: Pick<Purchase, 'method' | 'provider_ref'>,
): Promise<typeof purchases.$inferSelect | undefined> {
  const isSame = inArray(purchases.provider_ref, [provider_ref, scrambled(provider_ref)]);
  const [purchase] = await db
    .select()
    .from(purchases)
    .where(and(isSame, eq(purchases.method, method)));
  return purchase;
}
