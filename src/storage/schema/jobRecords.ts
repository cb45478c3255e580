import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { jobs } from './jobs';

/** What the technician observed on site. */
export const jobObservations = sqliteTable('jobObservations', {
  jobId: text()
    .primaryKey()
    .references(() => jobs.id, { onDelete: 'cascade' }),
  areaSize: text(),
  temperature: text(),
  wind: text(),
  findings: text(),
  recommendations: text(),
});

/** A job's own copy of the client and business details, taken when it is first completed. */
export const jobRecords = sqliteTable('jobRecords', {
  jobId: text()
    .primaryKey()
    .references(() => jobs.id, { onDelete: 'cascade' }),
  /** Null on a sample job, which must not consume a number. */
  reportNumber: integer().unique(),
  clientName: text().notNull(),
  clientPhone: text(),
  clientAddress: text(),
  businessName: text(),
  businessAddress: text(),
  businessPhone: text(),
  businessEmail: text(),
  businessLicense: text(),
  applicatorName: text(),
  applicatorLicense: text(),
});

export const jobSignatures = sqliteTable('jobSignatures', {
  jobId: text()
    .primaryKey()
    .references(() => jobs.id, { onDelete: 'cascade' }),
  signerName: text().notNull(),
  /** A wall-clock time (`LocalDateTime`). */
  signedAt: text().notNull(),
  /** SVG path data with one subpath per stroke. */
  pathData: text().notNull(),
});

export type JobObservations = typeof jobObservations.$inferSelect;
export type JobRecord = typeof jobRecords.$inferSelect;
export type JobSignature = typeof jobSignatures.$inferSelect;
