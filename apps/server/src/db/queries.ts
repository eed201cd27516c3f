import type { LocalizedName, Page, PageQuery } from '@center/core/contracts';
import { type Column, lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { Refusal } from '../refusal';
import type { Db } from './store';

/** Writing a query can take Drizzle as long as PostgreSQL takes to run it, so it is written once. */
export function perConnection<Query>(prepare: (db: Db) => Query): (db: Db) => Query {
  const prepared = new WeakMap<object, Query>();
  return (db) => {
    const query = prepared.get(db._.session) ?? prepare(db);
    prepared.set(db._.session, query);
    return query;
  };
}

/** Unlike `inArray`, one parameter whatever the length, so the statement can be prepared. */
export function isAnyOf(column: Column, values: readonly string[] | SQLWrapper): SQL {
  return sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;
}

/** The row that a query was after, or `not_found`. */
export function found<T>([row]: readonly T[]): T {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

/** The condition of a newest-first page; pair it with `limit + 1` and `toPage`. */
export function beforeCursor(seq: Column, { cursor }: PageQuery): SQL | undefined {
  return cursor ? lt(seq, Number(cursor)) : undefined;
}

export function toPage<T extends { seq: number }>(rows: T[], { limit }: PageQuery): Page<T> {
  const items = rows.slice(0, limit);
  return { items, next_cursor: rows.length > limit ? items.at(-1)?.seq.toString() : undefined };
}

/** The name columns of `disciplines` or `products`, to select as a `LocalizedName`. */
export function namesOf<T extends Record<keyof LocalizedName, Column>>(
  table: T,
): Pick<T, keyof LocalizedName> {
  return { name_es: table.name_es, name_ca: table.name_ca, name_en: table.name_en };
}
