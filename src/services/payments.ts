import { AppError } from '../domain/errors';
import type { PaymentInput } from '../domain/payment';
import type { Db } from '../storage/database';
import { deleteRow, getRow, insertRow, updateRow } from '../storage/rows';
import { jobs, payments } from '../storage/schema';
import { commitChange, getTimestamp, type ServiceContext } from './context';

/** The only writer of `paidMinor`, which keeps it equal to the sum of the payments. */
async function addToPaidAmount(db: Db, jobId: string, deltaMinor: number): Promise<void> {
  const job = await getRow(db, jobs, jobId);
  const paidMinor = job.paidMinor + deltaMinor;
  if (paidMinor > job.priceMinor) {
    throw new AppError(
      'paymentExceedsBalance',
      `paidMinor ${paidMinor} exceeds priceMinor ${job.priceMinor}`,
    );
  }
  await updateRow(db, jobs, jobId, { paidMinor });
}

export async function insertPayment(
  context: ServiceContext,
  db: Db,
  jobId: string,
  input: PaymentInput,
): Promise<void> {
  await addToPaidAmount(db, jobId, input.amountMinor);
  await insertRow(db, payments, {
    ...input,
    id: context.createId(),
    jobId,
    createdAt: getTimestamp(context),
  });
}

export function recordPayment(
  context: ServiceContext,
  jobId: string,
  input: PaymentInput,
): Promise<void> {
  return commitChange(context, (db) => insertPayment(context, db, jobId, input));
}

export function updatePayment(
  context: ServiceContext,
  paymentId: string,
  input: PaymentInput,
): Promise<void> {
  return commitChange(context, async (db) => {
    const payment = await getRow(db, payments, paymentId);
    await addToPaidAmount(db, payment.jobId, input.amountMinor - payment.amountMinor);
    await updateRow(db, payments, paymentId, input);
  });
}

export function deletePayment(context: ServiceContext, paymentId: string): Promise<void> {
  return commitChange(context, async (db) => {
    const payment = await getRow(db, payments, paymentId);
    await addToPaidAmount(db, payment.jobId, -payment.amountMinor);
    await deleteRow(db, payments, paymentId);
  });
}
