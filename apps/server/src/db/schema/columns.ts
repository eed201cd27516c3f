import { bigint, customType, text, uuid } from 'drizzle-orm/pg-core';

/**
 * Read and written as the ISO text that the API speaks. No column defaults to `now()`: the time
 * always comes from the server's one clock.
 */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});

export const identified = { id: uuid().primaryKey().defaultRandom() };

/** Insertion order, which lists are paged by: instants can be equal. */
export const ordered = { seq: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity() };

export const named = {
  name_es: text().notNull(),
  name_ca: text().notNull(),
  name_en: text().notNull(),
};

/** The values of a contract's enum, in the form that `pgEnum` takes. */
export function valuesOf<T extends string>({ options }: { options: T[] }): [T, ...T[]] {
  return options as [T, ...T[]];
}
