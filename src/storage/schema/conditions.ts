import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { MAX_AMOUNT_MINOR } from '../../domain/money';

// A CHECK constraint cannot take parameters, so these conditions inline their constants.

export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

export function isAmount(column: SQLiteColumn, minAmountMinor: number): SQL {
  return sql`${column} between ${minAmountMinor} and ${MAX_AMOUNT_MINOR}`.inlineParams();
}

export function isLocalDate(column: SQLiteColumn): SQL {
  return sql`${column} is date(${column})`;
}
