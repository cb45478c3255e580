import { getTableColumns, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import type { Lookup, LookupKind } from '../domain/lookups';
import type { Db } from './database';
import { expenseCategories, pestTypes, serviceTypes } from './schema';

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
