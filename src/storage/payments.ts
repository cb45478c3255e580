import { desc, eq, sql } from 'drizzle-orm';
import type { PaymentMethod } from '../domain/enums';
import type { Db } from './database';
import { payments, type Payment } from './schema';

export async function listJobPayments(db: Db, jobId: string): Promise<Payment[]> {
  return db
    .select()
    .from(payments)
    .where(eq(payments.jobId, jobId))
    .orderBy(payments.date, payments.createdAt);
}

/** Returns the method of the payment that was recorded last, or cash if there is none. */
export async function getDefaultPaymentMethod(db: Db): Promise<PaymentMethod> {
  const [payment] = await db
    .select()
    .from(payments)
    .orderBy(desc(sql`rowid`))
    .limit(1);
  return payment?.method ?? 'cash';
}
