// Whole-database reads and writes. The tables come from the schema module, so none is left out.
import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';
import { INSERT_BATCH_SIZE, insertRows } from './rows';
import * as schema from './schema';

export type TableName = keyof typeof schema;
export type TableRows = { [Name in TableName]: (typeof schema)[Name]['$inferSelect'][] };
export type NewTableRows = { [Name in TableName]: (typeof schema)[Name]['$inferInsert'][] };

/** A rejection stops the operation. */
type ProgressListener = (completedFraction: number) => Promise<void>;

function listWithAncestors(table: SQLiteTable): SQLiteTable[] {
  const parents = getTableConfig(table).foreignKeys.map((key) => key.reference().foreignTable);
  return [...parents.flatMap(listWithAncestors), table];
}

const TABLES = Object.values(schema).filter((value) => is(value, SQLiteTable));

/** Every table, after the tables that it references. */
export const TABLE_NAMES: readonly TableName[] = [
  ...new Set(TABLES.flatMap(listWithAncestors)),
].map((table) => getTableName(table) as TableName);

export function getTable(name: TableName): SQLiteTable {
  return schema[name];
}

export async function replaceAllTables(
  db: Db,
  tables: NewTableRows,
  onBatchWritten?: ProgressListener,
): Promise<void> {
  for (const name of [...TABLE_NAMES].reverse()) await db.delete(getTable(name));
  for (const [index, name] of TABLE_NAMES.entries()) {
    const rows = tables[name];
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      await insertRows(db, getTable(name), rows.slice(start, start + INSERT_BATCH_SIZE));
      await onBatchWritten?.((index + start / rows.length) / TABLE_NAMES.length);
    }
  }
}

export async function countAllTables(db: Db): Promise<Record<TableName, number>> {
  const rowCounts: Partial<Record<TableName, number>> = {};
  for (const name of TABLE_NAMES) rowCounts[name] = await db.$count(getTable(name));
  return rowCounts as Record<TableName, number>;
}
