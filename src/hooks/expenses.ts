import type { ListQuery } from '../components/PagedList';
import type { YearMonth } from '../domain/dates';
import { listExpenses, sumExpenses } from '../storage/expenses';
import type { Expense } from '../storage/schema';
import { useDatabaseQuery, usePagedQuery, type Query } from './useDatabaseQuery';

export function useExpenseList(): ListQuery<Expense> {
  return usePagedQuery(['expenses', 'list'], listExpenses);
}

export function useExpenseTotal(month: YearMonth): Query<number> {
  return useDatabaseQuery(['expenses', 'total', month], (db) => sumExpenses(db, month));
}
