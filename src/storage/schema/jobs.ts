import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { JOB_STATUSES, REPEAT_UNITS } from '../../domain/enums';
import { clients } from './clients';
import { isAmount, isLocalDate, isOneOf } from './conditions';
import { pestTypes, serviceTypes } from './lookups';

export const jobSeries = sqliteTable(
  'jobSeries',
  {
    id: text().primaryKey(),
    intervalCount: integer().notNull(),
    intervalUnit: text({ enum: REPEAT_UNITS }).notNull(),
    /** The date of occurrence `anchorIndex`. Every other date is calculated from it. */
    anchorDate: text().notNull(),
    anchorIndex: integer().notNull(),
    /** The highest `occurrenceIndex` booked so far. Only that visit books another. */
    lastOccurrenceIndex: integer().notNull(),
    isEnded: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    check('seriesIntervalCount', sql`${table.intervalCount} > 0`),
    check('seriesIntervalUnit', isOneOf(table.intervalUnit, REPEAT_UNITS)),
    check('seriesAnchorDate', isLocalDate(table.anchorDate)),
  ],
);

export const jobs = sqliteTable(
  'jobs',
  {
    id: text().primaryKey(),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    pestTypeId: text()
      .notNull()
      .references(() => pestTypes.id),
    serviceTypeId: text()
      .notNull()
      .references(() => serviceTypes.id),
    status: text({ enum: JOB_STATUSES }).notNull(),
    scheduledDate: text().notNull(),
    scheduledTime: text(),
    completedDate: text(),
    /** Wall-clock times (`LocalDateTime`), set by Start and Complete. */
    startedAt: text(),
    finishedAt: text(),
    location: text(),
    priceMinor: integer().notNull(),
    /** Always the sum of the job's payments. */
    paidMinor: integer().notNull().default(0),
    notes: text(),
    seriesId: text().references(() => jobSeries.id),
    occurrenceIndex: integer(),
    isSample: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    /** The normalized location. */
    searchText: text().notNull(),
    /** A unique key in schedule order. A job without a time follows those with one. */
    sortKey: text()
      .notNull()
      .generatedAlwaysAs(sql`scheduledDate || ' ' || coalesce(scheduledTime, '24:00') || id`, {
        mode: 'stored',
      }),
  },
  (table) => [
    check('jobStatus', isOneOf(table.status, JOB_STATUSES)),
    check('jobPrice', isAmount(table.priceMinor, 0)),
    check('jobPaid', sql`${table.paidMinor} between 0 and ${table.priceMinor}`),
    check('jobScheduledDate', isLocalDate(table.scheduledDate)),
    check('jobCompletedDate', isLocalDate(table.completedDate)),
    check(
      'jobCompletedHasDate',
      sql`(${table.status} = 'completed') = (${table.completedDate} is not null)`,
    ),
    check('jobCompletedAfterScheduled', sql`${table.completedDate} >= ${table.scheduledDate}`),
    check('jobOccurrence', sql`(${table.seriesId} is null) = (${table.occurrenceIndex} is null)`),
    index('jobsBySchedule').on(table.sortKey, table.status, table.clientId, table.searchText),
    index('jobsByStatus').on(table.status, table.sortKey, table.clientId, table.searchText),
    index('jobsByLocation').on(table.searchText),
    index('jobsByClient').on(table.clientId, table.sortKey),
    index('jobsByCompletion').on(
      table.completedDate,
      table.priceMinor,
      table.clientId,
      table.pestTypeId,
      table.serviceTypeId,
      table.id,
    ),
    index('jobsUnpaid')
      .on(
        table.status,
        table.sortKey,
        table.clientId,
        table.completedDate,
        table.priceMinor,
        table.paidMinor,
      )
      .where(sql`paidMinor < priceMinor`),
    uniqueIndex('jobsBySeries').on(table.seriesId, table.occurrenceIndex),
  ],
);

export type Job = typeof jobs.$inferSelect;
export type JobSeries = typeof jobSeries.$inferSelect;
