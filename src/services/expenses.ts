import type { ExpenseInput } from '../domain/expense';
import { deleteRow, insertRow, updateRow } from '../storage/rows';
import { expenses } from '../storage/schema';
import { commitChange, type ServiceContext } from './context';

export function createExpense(context: ServiceContext, input: ExpenseInput): Promise<void> {
  return commitChange(context, (db) =>
    insertRow(db, expenses, { ...input, id: context.createId() }),
  );
}

/** Saving a sample expense makes it the user's own. */
export function updateExpense(
  context: ServiceContext,
  expenseId: string,
  input: ExpenseInput,
): Promise<void> {
  return commitChange(context, (db) =>
    updateRow(db, expenses, expenseId, { ...input, isSample: false }),
  );
}

export function deleteExpense(context: ServiceContext, expenseId: string): Promise<void> {
  return commitChange(context, (db) => deleteRow(db, expenses, expenseId));
}
