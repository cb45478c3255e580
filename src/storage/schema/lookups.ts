import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { BUILT_IN_KEYS, type BuiltInKey, type LookupKind } from '../../domain/lookups';
import { isOneOf } from './conditions';

function defineLookupTable(tableName: string, kind: LookupKind) {
  return sqliteTable(
    tableName,
    {
      id: text().primaryKey(),
      name: text().notNull(),
      builtInKey: text().$type<BuiltInKey>(),
      archived: integer({ mode: 'boolean' }).notNull().default(false),
    },
    (table) => [check(`${kind}BuiltInKey`, isOneOf(table.builtInKey, BUILT_IN_KEYS[kind]))],
  );
}

export const pestTypes = defineLookupTable('pestTypes', 'pestType');
export const serviceTypes = defineLookupTable('serviceTypes', 'serviceType');
export const expenseCategories = defineLookupTable('expenseCategories', 'expenseCategory');
