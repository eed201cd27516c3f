import { randomBytes } from 'node:crypto';

import { toIso } from '@center/core';
import type { Door } from '@center/core/contracts';

import { doors } from '../../db/schema';
import type { Db } from '../../db/store';
import { Refusal } from '../../refusal';
import { isSameSecret, sha256 } from '../../utils/hashes';

type DoorRow = typeof doors.$inferSelect;

/** Only the key's hash is stored, so this is the one time that it can be shown. */
export async function addDoor(db: Db, id: string, now: number): Promise<Door & { key: string }> {
  const key = randomBytes(24).toString('hex');
  const [door] = await db
    .insert(doors)
    .values({ id, key_hash: sha256(key), created_at: toIso(now) })
    .onConflictDoNothing()
    .returning();
  if (!door) throw new Refusal('already_exists', `There is a door named ${id} already.`);
  return { ...door, key };
}

export function doorWithKey(all: readonly DoorRow[], key: string): DoorRow | undefined {
  const hash = sha256(key);
  return all.find(({ key_hash }) => isSameSecret(hash, key_hash));
}
