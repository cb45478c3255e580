// SQL expressions that the queries of several resources share.
import { between, gt, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LocalDate, Period, YearMonth } from '../domain/dates';
import { OPEN_JOB_STATUSES } from '../domain/enums';
import { normalizeSearchText } from '../domain/search';
import { jobs } from './schema';

/** Only a completed job can owe. */
export const isJobUnpaid = sql`${jobs.status} = 'completed' and ${jobs.paidMinor} < ${jobs.priceMinor}`;

export const jobBalanceMinor = sql<number>`${jobs.priceMinor} - ${jobs.paidMinor}`;

/** The date under which a job's chemical quantities count. */
export const applicationDate = sql<LocalDate>`coalesce(${jobs.completedDate}, substr(${jobs.startedAt}, 1, 10), ${jobs.scheduledDate})`;

export const isJobOpen = inArray(jobs.status, OPEN_JOB_STATUSES);

// A `sortKey` starts with the scheduled date, and `~` sorts after every character that follows it.
export function isScheduledAfter(period: LocalDate | YearMonth): SQL {
  return gt(jobs.sortKey, `${period}~`);
}

export function isScheduledIn(period: LocalDate | YearMonth): SQL {
  return isInPeriod(jobs.sortKey, period);
}

export function isJobOverdue(today: LocalDate): SQL {
  return sql`${isJobOpen} and ${jobs.sortKey} < ${today}`;
}

/** Matches values that start with `period`, such as `2027` or `2027-03`, as an indexable range. */
export function isInPeriod(date: SQLWrapper, period: string): SQL {
  return between(date, period, `${period}~`);
}

/** Matches jobs whose `applicationDate` is in `period`, in a form that uses `jobsByCompletion`. */
export function isAppliedIn(period: Period): SQL {
  return sql`(${isInPeriod(jobs.completedDate, period)} or (${jobs.completedDate} is null and ${isInPeriod(applicationDate, period)}))`;
}

export function sumOrZero(value: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${value}), 0)`;
}

/** Matches `query` as literal text in a normalized column. A blank query adds no condition. */
export function containsText(searchColumn: SQLWrapper, query: string): SQL | undefined {
  const normalizedQuery = normalizeSearchText(query);
  return normalizedQuery ? sql`instr(${searchColumn}, ${normalizedQuery}) > 0` : undefined;
}
