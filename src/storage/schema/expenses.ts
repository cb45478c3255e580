import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { isAmount, isLocalDate } from './conditions';
import { expenseCategories } from './lookups';

export const expenses = sqliteTable(
  'expenses',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    categoryId: text()
      .notNull()
      .references(() => expenseCategories.id),
    amountMinor: integer().notNull(),
    note: text(),
    isSample: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    check('expenseAmount', isAmount(table.amountMinor, 1)),
    check('expenseDate', isLocalDate(table.date)),
    index('expensesByDate').on(table.date, table.id, table.categoryId, table.amountMinor),
  ],
);

export type Expense = typeof expenses.$inferSelect;
