import { eq, getTableColumns, sql } from 'drizzle-orm';
import { unionAll, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Lookup, LookupKind, LookupReference } from '../domain/lookups';
import type { Db } from './database';
import { hasRow } from './rows';
import {
  chemicalUsages,
  expenseCategories,
  expenses,
  jobs,
  pestTypes,
  serviceTypes,
} from './schema';

export const LOOKUP_TABLES: Record<LookupKind, typeof pestTypes> = {
  pestType: pestTypes,
  serviceType: serviceTypes,
  expenseCategory: expenseCategories,
};

/** Lists every pest type, service type and expense category, archived ones included. */
export async function listLookups(db: Db): Promise<Lookup[]> {
  const selectKind = (kind: LookupKind) =>
    db
      .select({ ...getTableColumns(LOOKUP_TABLES[kind]), kind: sql<LookupKind>`${kind}` })
      .from(LOOKUP_TABLES[kind]);
  return unionAll(selectKind('pestType'), selectKind('serviceType'), selectKind('expenseCategory'));
}

const REFERENCING_COLUMNS: Record<LookupKind, SQLiteColumn[]> = {
  pestType: [jobs.pestTypeId, chemicalUsages.targetPestTypeId],
  serviceType: [jobs.serviceTypeId],
  expenseCategory: [expenses.categoryId],
};

export async function isLookupInUse(db: Db, { kind, id }: LookupReference): Promise<boolean> {
  for (const column of REFERENCING_COLUMNS[kind]) {
    if (await hasRow(db, column.table, eq(column, id))) return true;
  }
  return false;
}
