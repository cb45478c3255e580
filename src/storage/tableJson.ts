import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';

const BATCH_SIZE = 2000;

function toJsonMember(column: SQLiteColumn): SQL {
  const value = column.dataType === 'boolean' ? sql`json(iif(${column}, 'true', 'false'))` : column;
  return sql`${column.name}, ${value}`;
}

/**
 * Visits a table in insertion order, as batches of comma-separated JSON objects. SQLite writes the
 * text, so no row is ever held as a JavaScript object.
 */
export async function visitTableJson(
  db: Db,
  table: SQLiteTable,
  columns: readonly SQLiteColumn[],
  visitBatch: (json: string) => Promise<void>,
): Promise<void> {
  const rowJson = sql`json_object(${sql.join(columns.map(toJsonMember), sql`, `)})`;
  let lastRowId = 0;
  for (;;) {
    const batch = sql`select rowid as rowId, ${rowJson} as json from ${table} where rowid > ${lastRowId} order by rowid limit ${BATCH_SIZE}`;
    const [row] = await db.values<[number, string]>(
      sql`select max(rowId), group_concat(json, ',' order by rowId) from (${batch}) having count(*) > 0`,
    );
    if (!row) return;
    const [maxRowId, json] = row;
    await visitBatch(json);
    lastRowId = maxRowId;
  }
}
