import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PAYMENT_METHODS } from '../../domain/enums';
import { isAmount, isLocalDate, isOneOf } from './conditions';
import { jobs } from './jobs';

export const payments = sqliteTable(
  'payments',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    amountMinor: integer().notNull(),
    date: text().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    check('paymentAmount', isAmount(table.amountMinor, 1)),
    check('paymentDate', isLocalDate(table.date)),
    check('paymentMethod', isOneOf(table.method, PAYMENT_METHODS)),
    index('paymentsByJob').on(table.jobId),
    index('paymentsByDate').on(table.date, table.amountMinor),
  ],
);

export type Payment = typeof payments.$inferSelect;
