import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { deleteRow, hasRow } from './rows';
import { jobs, jobSeries, type Job } from './schema';

/** Matches the other completed jobs at the client and location of `job`. */
export function isOtherCompletedVisit(job: Job): SQL | undefined {
  return and(
    eq(jobs.clientId, job.clientId),
    eq(jobs.searchText, job.searchText),
    // The unary plus keeps SQLite on the client index, which is far more selective.
    sql`+${jobs.status} = 'completed'`,
    ne(jobs.id, job.id),
  );
}

export const LATEST_VISIT_FIRST = [desc(jobs.completedDate), desc(jobs.sortKey)];

/** Returns the last job entered in the form. Visits that a series booked do not count. */
export async function findLastEnteredJob(db: Db): Promise<Job | null> {
  const [job] = await db
    .select()
    .from(jobs)
    .where(sql`coalesce(${jobs.occurrenceIndex}, 0) = 0`)
    .orderBy(desc(sql`rowid`))
    .limit(1);
  return job ?? null;
}

export async function deleteSeriesIfUnused(db: Db, seriesId: string | null): Promise<void> {
  if (seriesId && !(await hasRow(db, jobs, eq(jobs.seriesId, seriesId)))) {
    await deleteRow(db, jobSeries, seriesId);
  }
}
