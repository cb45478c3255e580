import { addToDate, type LocalDate } from '../domain/dates';
import { isOpenStatus } from '../domain/jobStatus';
import { findNextOccurrence, isSameInterval, type RepeatInterval } from '../domain/recurrence';
import type { Db } from '../storage/database';
import { deleteSeriesIfUnused } from '../storage/jobs';
import { getRow, insertRow, updateRow } from '../storage/rows';
import { jobs, jobSeries, type Job, type JobSeries } from '../storage/schema';
import { getToday, type ServiceContext } from './context';
import { insertPendingJob } from './jobRows';

/** What happens to a series when its open visit is cancelled or deleted. */
export type SeriesChoice = 'skip' | 'end';

/** Only an open job can start a series, and only its latest visit can change one. */
export function canEditRepeat(job: Job, series: JobSeries | null): boolean {
  return (
    isOpenStatus(job.status) &&
    (!series || series.isEnded || job.occurrenceIndex === series.lastOccurrenceIndex)
  );
}

/** Returns the interval if `job` is the visit that will book the next one, else null. */
export function getActiveRepeat(job: Job, series: JobSeries | null): RepeatInterval | null {
  if (!series || series.isEnded || !canEditRepeat(job, series)) return null;
  return { intervalCount: series.intervalCount, intervalUnit: series.intervalUnit };
}

async function findSeries(db: Db, job: Job): Promise<JobSeries | null> {
  return job.seriesId ? getRow(db, jobSeries, job.seriesId) : null;
}

export async function startSeries(
  context: ServiceContext,
  db: Db,
  job: Job,
  repeat: RepeatInterval,
): Promise<void> {
  const seriesId = context.createId();
  await insertRow(db, jobSeries, {
    ...repeat,
    id: seriesId,
    anchorDate: job.scheduledDate,
    anchorIndex: 0,
    lastOccurrenceIndex: 0,
  });
  await updateRow(db, jobs, job.id, { seriesId, occurrenceIndex: 0 });
  await deleteSeriesIfUnused(db, job.seriesId);
}

/** Applies the Repeat field of a saved form. A new interval always counts from this visit. */
export async function reviseSeries(
  context: ServiceContext,
  db: Db,
  job: Job,
  change: { repeat: RepeatInterval | null; movesLaterVisits: boolean },
): Promise<void> {
  const { repeat, movesLaterVisits } = change;
  const series = await findSeries(db, job);
  if (!canEditRepeat(job, series)) return;

  if (!series || series.isEnded) {
    if (repeat) await startSeries(context, db, job, repeat);
  } else if (!repeat) {
    await updateRow(db, jobSeries, series.id, { isEnded: true });
  } else if (movesLaterVisits || !isSameInterval(series, repeat)) {
    await updateRow(db, jobSeries, series.id, {
      ...repeat,
      isEnded: false,
      anchorDate: job.scheduledDate,
      anchorIndex: series.lastOccurrenceIndex,
    });
  }
}

/** Books the visit after `openJob` and returns it, or null if that job books none. */
export async function bookNextVisit(
  context: ServiceContext,
  db: Db,
  openJob: Job,
  earliestDate: LocalDate,
): Promise<Job | null> {
  const series = await findSeries(db, openJob);
  if (!series || !getActiveRepeat(openJob, series)) return null;

  const next = findNextOccurrence(series, series.lastOccurrenceIndex, earliestDate);
  await updateRow(db, jobSeries, series.id, { lastOccurrenceIndex: next.index });
  return insertPendingJob(context, db, {
    clientId: openJob.clientId,
    pestTypeId: openJob.pestTypeId,
    serviceTypeId: openJob.serviceTypeId,
    location: openJob.location,
    scheduledTime: openJob.scheduledTime,
    priceMinor: openJob.priceMinor,
    isSample: openJob.isSample,
    notes: null,
    scheduledDate: next.date,
    seriesId: series.id,
    occurrenceIndex: next.index,
  });
}

/** Continues or ends the series of a visit that will not take place. Returns the next visit. */
export async function applySeriesChoice(
  context: ServiceContext,
  db: Db,
  job: Job,
  choice: SeriesChoice,
): Promise<Job | null> {
  if (choice === 'skip') {
    const today = getToday(context);
    const earliestDate = job.scheduledDate < today ? today : addToDate(job.scheduledDate, 1, 'day');
    return bookNextVisit(context, db, job, earliestDate);
  }
  await reviseSeries(context, db, job, { repeat: null, movesLaterVisits: false });
  return null;
}
