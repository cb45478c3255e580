import { z } from 'zod';
import type { LocalDate } from './dates';
import {
  createMoneySchema,
  optionalTextSchema,
  requirePositive,
  selectionSchema,
  type NumberLocale,
} from './fieldSchemas';

export interface ExpenseInput {
  date: LocalDate;
  categoryId: string;
  amountMinor: number;
  note: string | null;
}

export interface ExpenseFormValues {
  date: LocalDate;
  categoryId: string | null;
  amount: string;
  note: string;
}

export function createExpenseFormSchema(
  numberLocale: NumberLocale,
  initialMinor?: number,
): z.ZodType<ExpenseInput, ExpenseFormValues> {
  return z
    .object({
      amount: requirePositive(createMoneySchema(numberLocale, initialMinor)),
      categoryId: selectionSchema,
      date: z.string(),
      note: optionalTextSchema,
    })
    .transform(({ amount, ...fields }) => ({ ...fields, amountMinor: amount }));
}
