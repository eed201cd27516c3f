import { sql } from 'drizzle-orm';

import type { Mode } from '../../context';
import { disciplines, installation, products, welcomeMessages } from '../schema';
import { LOCKS, type Store } from '../store';
import { WELCOME_MESSAGES } from './welcomeMessages';

const DISCIPLINES: (typeof disciplines.$inferInsert)[] = [
  { name_es: 'Jiu-jitsu', name_ca: 'Jiu-jitsu', name_en: 'Jiu-jitsu', color: '#2563EB' },
  { name_es: 'Muay thai', name_ca: 'Muai thai', name_en: 'Muay Thai', color: '#DC2626' },
  { name_es: 'Kárate', name_ca: 'Karate', name_en: 'Karate', color: '#B45309' },
  { name_es: 'Judo', name_ca: 'Judo', name_en: 'Judo', color: '#9333EA' },
  { name_es: 'Boxeo', name_ca: 'Boxa', name_en: 'Boxing', color: '#0F766E' },
  {
    name_es: 'Defensa personal',
    name_ca: 'Autodefensa',
    name_en: 'Self-defence',
    color: '#BE185D',
  },
];

const PRODUCTS: (typeof products.$inferInsert)[] = [
  {
    kind: 'day_pass',
    duration_days: 1,
    price_cents: 1200,
    name_es: 'Pase de día',
    name_ca: 'Passi de dia',
    name_en: 'Day pass',
  },
  {
    kind: 'membership',
    duration_days: 30,
    price_cents: 4990,
    name_es: 'Mensual',
    name_ca: 'Mensual',
    name_en: 'Monthly',
  },
  {
    kind: 'membership',
    duration_days: 90,
    price_cents: 13_490,
    name_es: 'Trimestral',
    name_ca: 'Trimestral',
    name_en: 'Quarterly',
  },
  {
    kind: 'membership',
    duration_days: 365,
    price_cents: 47_900,
    name_es: 'Anual',
    name_ca: 'Anual',
    name_en: 'Yearly',
  },
];

/** Gives a new database its mode and first catalog, and refuses one that the other mode made. */
export async function seedBasics(store: Store, mode: Mode): Promise<void> {
  await store.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS.seed})`);
    const [made] = await tx.select().from(installation);
    if (made?.mode === mode) return;
    if (made) {
      throw new Error(`This database was made in ${made.mode} mode; ${mode} mode needs its own.`);
    }
    await tx.insert(installation).values({ mode });
    await tx.insert(disciplines).values(DISCIPLINES);
    await tx.insert(products).values(PRODUCTS);
    await tx.insert(welcomeMessages).values([...WELCOME_MESSAGES]);
  });
}
