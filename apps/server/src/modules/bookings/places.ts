import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { isAnyOf, perConnection } from '../../db/queries';
import { classSessions } from '../../db/schema';
import { LOCKS } from '../../db/store';
import { transact, type Unit } from '../../unit';

export interface PlacesUnit extends Unit {
  /** Says that the schedule shows these classes differently now. */
  touch: (classIds: readonly string[]) => void;
}

const touchQuery = perConnection((db) =>
  db
    .update(classSessions)
    .set({ revision: sql`default` })
    .where(isAnyOf(classSessions.id, sql.placeholder('ids')))
    .prepare('touch_classes'),
);

/**
 * A transaction that may change who has a place: bookings, classes or entitlements. They all take
 * one lock, so there is no lock order to get wrong, and class revisions rise in commit order.
 * Bookings are batched, so the lock is not what limits a rush; the door never takes it.
 */
export function transactPlaces<T>(
  ctx: Context,
  work: (unit: PlacesUnit) => Promise<T>,
): Promise<T> {
  return ctx.placesQueue(() =>
    transact(ctx, async (unit) => {
      await unit.tx.execute(sql.raw(`select pg_advisory_xact_lock(${LOCKS.places})`));
      const touched = new Set<string>();
      const result = await work({
        ...unit,
        now: ctx.clock.now(),
        touch: (classIds) => classIds.forEach((id) => touched.add(id)),
      });
      if (touched.size > 0) {
        await touchQuery(unit.tx).execute({ ids: [...touched] });
        unit.signal('everyone', 'schedule');
        unit.signal('staff', 'staff');
      }
      return result;
    }),
  );
}
