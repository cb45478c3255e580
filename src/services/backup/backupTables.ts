// Converts between the rows of the database and the rows of `data.json`.
import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { buildClientSearchColumns } from '../../domain/client';
import { buildJobSearchText } from '../../domain/job';
import { normalizeSearchText } from '../../domain/search';
import {
  getTable,
  type NewTableRows,
  type TableName,
  type TableRows,
} from '../../storage/allTables';
import { SCHEMA_VERSION } from '../../storage/openDatabase';
import type { Settings } from '../../storage/schema';

/** Columns that a restore computes, and that a backup therefore omits. */
const DERIVED_COLUMNS = [
  'searchName',
  'searchText',
  'sortKey',
  'schemaVersion',
  'lastBackupAt',
  'photoDirectory',
] as const;

export type BackupTables = {
  [Name in TableName]: Omit<TableRows[Name][number], (typeof DERIVED_COLUMNS)[number]>[];
};

export function listBackupColumns(tableName: TableName): SQLiteColumn[] {
  return Object.values<SQLiteColumn>(getTableColumns(getTable(tableName))).filter(
    (column) => !DERIVED_COLUMNS.some((name) => name === column.name),
  );
}

export function addDerivedColumns(
  tables: BackupTables,
  localSettings: Pick<Settings, 'lastBackupAt' | 'photoDirectory'>,
): NewTableRows {
  return {
    ...tables,
    clients: tables.clients.map((client) => ({ ...client, ...buildClientSearchColumns(client) })),
    jobs: tables.jobs.map((job) => ({
      ...job,
      searchText: buildJobSearchText(job),
    })),
    chemicals: tables.chemicals.map((chemical) => ({
      ...chemical,
      searchText: normalizeSearchText(chemical.name),
    })),
    settings: tables.settings.map((row) => ({
      ...row,
      ...localSettings,
      schemaVersion: SCHEMA_VERSION,
    })),
  };
}
