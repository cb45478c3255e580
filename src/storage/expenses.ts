import { desc, sql } from 'drizzle-orm';
import type { YearMonth } from '../domain/dates';
import type { Db } from './database';
import { isInPeriod } from './expressions';
import { buildPage, PAGE_SIZE, type Page } from './paging';
import { sumRows } from './rows';
import { expenses, type Expense } from './schema';

export type ExpenseCursor = Pick<Expense, 'date' | 'id'>;

/** Lists expenses, newest first. */
export async function listExpenses(
  db: Db,
  cursor: ExpenseCursor | null,
): Promise<Page<Expense, ExpenseCursor>> {
  const rows = await db
    .select()
    .from(expenses)
    .where(
      cursor ? sql`(${expenses.date}, ${expenses.id}) < (${cursor.date}, ${cursor.id})` : undefined,
    )
    .orderBy(desc(expenses.date), desc(expenses.id))
    .limit(PAGE_SIZE);
  return buildPage(rows, ({ date, id }) => ({ date, id }));
}

export function sumExpenses(db: Db, month: YearMonth): Promise<number> {
  return sumRows(db, expenses, expenses.amountMinor, isInPeriod(expenses.date, month));
}
