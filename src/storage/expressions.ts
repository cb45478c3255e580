// SQL expressions that the queries of several resources share.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LocalDate } from '../domain/dates';
import { normalizeSearchText } from '../domain/search';
import { jobs } from './schema';

/** Only a completed job can owe. The status is a literal so that SQLite uses `jobsUnpaid`. */
export const isJobUnpaid = sql`${jobs.status} = 'completed' and ${jobs.paidMinor} < ${jobs.priceMinor}`;

export const jobBalanceMinor = sql<number>`${jobs.priceMinor} - ${jobs.paidMinor}`;

/** The date under which a job's chemical quantities count. */
export const applicationDate = sql<LocalDate>`coalesce(${jobs.completedDate}, substr(${jobs.startedAt}, 1, 10), ${jobs.scheduledDate})`;

export function sumOrZero(value: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${value}), 0)`;
}

/** Matches `query` as literal text in a normalized column. A blank query adds no condition. */
export function containsText(searchColumn: SQLWrapper, query: string): SQL | undefined {
  const normalizedQuery = normalizeSearchText(query);
  return normalizedQuery ? sql`instr(${searchColumn}, ${normalizedQuery}) > 0` : undefined;
}
