import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateFields';
import { FieldPair } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/NumberFields';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useOverlays } from '../../components/overlays/useOverlays';
import { createExpenseFormSchema, type ExpenseInput } from '../../domain/expense';
import { useService } from '../../hooks/useService';
import { useFormatter } from '../../providers/RuntimeProvider';
import { createExpense, deleteExpense, updateExpense } from '../../services/expenses';
import type { Expense } from '../../storage/schema';
import { LookupField } from '../shared/LookupField';

/** Edits `expense`, or adds one if it is undefined. */
export function ExpenseSheet({
  expense,
  onClose,
}: {
  expense?: Expense;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { askToDelete } = useOverlays();
  const runCreateExpense = useService(createExpense);
  const runUpdateExpense = useService(updateExpense);
  const runDeleteExpense = useService(deleteExpense);
  const form = useSchemaForm(createExpenseFormSchema(formatter, expense?.amountMinor), {
    amount: expense ? formatter.formatMoneyInput(expense.amountMinor) : '',
    categoryId: expense?.categoryId ?? null,
    date: expense?.date ?? formatter.today,
    note: expense?.note ?? '',
  });
  const { control } = form;

  async function saveExpense(input: ExpenseInput): Promise<void> {
    await (expense ? runUpdateExpense(expense.id, input) : runCreateExpense(input));
    onClose();
  }

  async function confirmDelete(expenseId: string): Promise<void> {
    if (
      !(await askToDelete({ title: t('expenses.deleteTitle'), message: t('common.cannotUndo') }))
    ) {
      return;
    }
    await runDeleteExpense(expenseId);
    onClose();
  }

  return (
    <FormSheet
      title={t(expense ? 'expenses.edit' : 'expenses.new')}
      form={form}
      onSubmit={saveExpense}
      onDelete={expense && (() => confirmDelete(expense.id))}
      onClose={onClose}
    >
      <MoneyField control={control} name="amount" label={t('fields.amount')} />
      <FieldPair>
        <LookupField
          control={control}
          name="categoryId"
          kind="expenseCategory"
          label={t('fields.category')}
        />
        <DateField control={control} name="date" label={t('fields.date')} />
      </FieldPair>
      <TextField control={control} name="note" label={t('fields.note')} />
    </FormSheet>
  );
}
