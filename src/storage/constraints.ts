// Checks rows against the constraints that the schema declares, without writing them.
import { getTableName, is, sql } from 'drizzle-orm';
import { getTableConfig, SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { getTable, type TableName } from './allTables';
import type { Db } from './database';

type Rows = readonly Record<string, unknown>[];
type TableConfig = ReturnType<typeof getTableConfig>;

const CHECK_BATCH_SIZE = 1000;

/** As in SQL, a key that contains a null takes no part in a constraint. */
function listKeys(rows: Rows, columns: readonly SQLiteColumn[]): string[] {
  return rows
    .map((row) => columns.map((column) => row[column.name] ?? null))
    .filter((values) => !values.includes(null))
    .map((values) => JSON.stringify(values));
}

function hasDuplicateKey({ columns, indexes }: TableConfig, rows: Rows): boolean {
  const uniqueColumns = columns.filter((column) => column.primary || column.isUnique);
  const uniqueIndexes = indexes
    .filter(({ config }) => config.unique && !config.where)
    .map(({ config }) => config.columns.filter((column) => is(column, SQLiteColumn)));

  return [...uniqueColumns.map((column) => [column]), ...uniqueIndexes].some((keyColumns) => {
    const keys = listKeys(rows, keyColumns);
    return new Set(keys).size < keys.length;
  });
}

function hasDanglingReference(
  { foreignKeys }: TableConfig,
  rows: Rows,
  tables: Record<string, Rows>,
): boolean {
  return foreignKeys.some((foreignKey) => {
    const { columns, foreignTable, foreignColumns } = foreignKey.reference();
    const parentKeys = new Set(listKeys(tables[getTableName(foreignTable)] ?? [], foreignColumns));
    return listKeys(rows, columns).some((key) => !parentKeys.has(key));
  });
}

/** Evaluates the CHECK expressions over a subquery that takes the name of the table. */
async function hasFailedCheck(
  db: Db,
  { name, columns, checks }: TableConfig,
  rows: Rows,
): Promise<boolean> {
  if (checks.length === 0) return false;
  const selection = sql.raw(
    columns.map((column) => `value ->> '${column.name}' as "${column.name}"`).join(', '),
  );
  const violation = sql.join(
    checks.map((check) => sql`not (${check.value})`),
    sql` or `,
  );

  for (let start = 0; start < rows.length; start += CHECK_BATCH_SIZE) {
    const batch = JSON.stringify(rows.slice(start, start + CHECK_BATCH_SIZE));
    const source = sql`(select ${selection} from json_each(${batch})) as ${sql.identifier(name)}`;
    const failedRows = await db.values(sql`select 1 from ${source} where ${violation} limit 1`);
    if (failedRows.length > 0) return true;
  }
  return false;
}

/** Returns the kind of constraint that a row of `tableName` violates, or null. */
export async function findViolatedConstraint(
  db: Db,
  tableName: TableName,
  tables: Record<TableName, Rows>,
): Promise<'UNIQUE' | 'FOREIGN KEY' | 'CHECK' | null> {
  const config = getTableConfig(getTable(tableName));
  const rows = tables[tableName];
  if (hasDuplicateKey(config, rows)) return 'UNIQUE';
  if (hasDanglingReference(config, rows, tables)) return 'FOREIGN KEY';
  return (await hasFailedCheck(db, config, rows)) ? 'CHECK' : null;
}
