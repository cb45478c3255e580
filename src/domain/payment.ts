import { z } from 'zod';
import type { LocalDate } from './dates';
import { PAYMENT_METHODS, type JobStatus, type PaymentMethod } from './enums';
import { createMoneySchema, requirePositive, type NumberLocale } from './fieldSchemas';

export type PaymentStatus = 'paid' | 'partPaid' | 'unpaid';

export interface PaymentInput {
  amountMinor: number;
  date: LocalDate;
  method: PaymentMethod;
}

export interface PaymentFormValues extends Omit<PaymentInput, 'amountMinor'> {
  amount: string;
}

export interface PayableJob {
  status: JobStatus;
  priceMinor: number;
  paidMinor: number;
}

export function createPaymentFormSchema(
  numberLocale: NumberLocale,
  initialMinor?: number,
): z.ZodType<PaymentInput, PaymentFormValues> {
  return z
    .object({
      amount: requirePositive(createMoneySchema(numberLocale, initialMinor)),
      date: z.string(),
      method: z.enum(PAYMENT_METHODS),
    })
    .transform(({ amount, ...fields }) => ({ ...fields, amountMinor: amount }));
}

export function getBalanceMinor(job: PayableJob): number {
  return job.priceMinor - job.paidMinor;
}

/** Returns null for a job that cannot owe: one that is not completed or has no price. */
export function getPaymentStatus(job: PayableJob): PaymentStatus | null {
  if (job.status !== 'completed' || job.priceMinor === 0) return null;
  if (job.paidMinor === 0) return 'unpaid';
  return getBalanceMinor(job) > 0 ? 'partPaid' : 'paid';
}
