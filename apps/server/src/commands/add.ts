import { doorIdInput, emailInput } from '@center/core/contracts';
import { eq } from 'drizzle-orm';

import { openPostgres } from '../db/postgres';
import { profiles } from '../db/schema';
import { seedBasics } from '../db/seed/basics';
import type { Db } from '../db/store';
import { addDoor } from '../modules/door/doors';
import { profileForEmail } from '../modules/profile/service';
import { readDatabaseUrl } from '../settings';

/** Works before the first `serve` too, and beside a running one. */
async function inProduction<T>(work: (tx: Db) => Promise<T>): Promise<T> {
  const store = await openPostgres(readDatabaseUrl(process.env));
  try {
    await seedBasics(store, 'production');
    return await store.transaction(work);
  } finally {
    await store.close();
  }
}

export async function runStaffAdd(typed: string): Promise<void> {
  const email = emailInput.safeParse(typed).data;
  if (!email) throw new Error(`${typed} is not an e-mail address.`);
  await inProduction(async (tx) => {
    const { id } = await profileForEmail({ tx, now: Date.now() }, email, 'en');
    await tx.update(profiles).set({ role: 'staff' }).where(eq(profiles.id, id));
  });
  console.log(`${email} is staff, and signs in like any member.`);
}

/** Only the key goes to standard output, so that a script can take it. */
export async function runDoorAdd(typed: string): Promise<void> {
  const id = doorIdInput.safeParse(typed).data;
  if (!id) throw new Error('A door id is up to 40 letters, digits and hyphens.');
  const { key } = await inProduction((tx) => addDoor(tx, id, Date.now()));
  console.error(`The key of door ${id}, shown only this once:`);
  console.log(key);
}
