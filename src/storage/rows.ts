// Single-table operations that every resource shares.
import { eq, getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { requireRecord } from '../domain/errors';
import type { Db } from './database';

type TableWithId = SQLiteTable & { id: SQLiteColumn };

export const INSERT_BATCH_SIZE = 1000;

export async function findRow<T extends TableWithId>(
  db: Db,
  table: T,
  id: string,
): Promise<T['$inferSelect'] | null> {
  return (await db.select().from(table).where(eq(table.id, id)).get()) ?? null;
}

/** Like `findRow`, but throws `recordMissing`. */
export async function getRow<T extends TableWithId>(
  db: Db,
  table: T,
  id: string,
): Promise<T['$inferSelect']> {
  return requireRecord(await findRow(db, table, id), `row ${id} of ${getTableName(table)}`);
}

export async function hasRow(db: Db, table: SQLiteTable, condition?: SQL): Promise<boolean> {
  const rows = await db
    .select({ found: sql`1` })
    .from(table)
    .where(condition)
    .limit(1);
  return rows.length > 0;
}

export async function sumRows(
  db: Db,
  table: SQLiteTable,
  value: SQLWrapper,
  condition?: SQL,
): Promise<number> {
  const [row] = await db
    .select({ total: sql<number | null>`sum(${value})` })
    .from(table)
    .where(condition);
  return row?.total ?? 0;
}

/**
 * Inserts any number of rows. Each batch is bound as one JSON parameter, which avoids both the
 * variable limit and the cost of building and binding a placeholder for each value.
 */
export async function insertRows<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  const columns = Object.values<SQLiteColumn>(getTableColumns(table)).filter(
    (column) => !column.generated,
  );
  const names = sql.raw(columns.map((column) => `"${column.name}"`).join(', '));
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const toValues = (row: Record<string, unknown>): unknown[] =>
    columns.map((column) => row[column.name] ?? column.default ?? null);

  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = JSON.stringify(rows.slice(start, start + INSERT_BATCH_SIZE).map(toValues));
    await db.run(sql`insert into ${table} (${names}) select ${values} from json_each(${batch})`);
  }
}

export async function insertRow<T extends SQLiteTable>(
  db: Db,
  table: T,
  row: T['$inferInsert'],
): Promise<void> {
  await insertRows(db, table, [row]);
}

/** Throws `recordMissing` if no row has `id`. */
export async function updateRow<T extends TableWithId>(
  db: Db,
  table: T,
  id: string,
  changes: Partial<T['$inferInsert']>,
): Promise<void> {
  const [updatedRow] = await db
    .update<TableWithId>(table)
    .set(changes)
    .where(eq(table.id, id))
    .returning({ id: table.id });
  requireRecord(updatedRow, `row ${id} of ${getTableName(table)}`);
}

export async function deleteRow(db: Db, table: TableWithId, id: string): Promise<void> {
  await db.delete(table).where(eq(table.id, id));
}
