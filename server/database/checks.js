// Conditions for check constraints that mean the same on both databases.
import { sql } from 'kysely';
import { isSqlite } from './open.js';

export const hasLength = (column, max) =>
  sql`trim(${sql.ref(column)}) <> '' and length(${sql.ref(column)}) <= ${sql.lit(max)}`;

/** SQLite would otherwise let a fraction into an integer column. */
export function isWholeBetween(column, min, max) {
  const value = sql.ref(column);
  return sql`${value} between ${sql.lit(min)} and ${sql.lit(max)} and ${value} = cast(${value} as integer)`;
}

export function isDate(db, column) {
  const value = sql.ref(column);
  return isSqlite(db)
    ? sql`${value} is date(${value}, '+0 days')`
    : sql`${value} = to_char(to_date(${value}, 'YYYY-MM-DD'), 'YYYY-MM-DD')`;
}
