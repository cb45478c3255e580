import { addToDate, toLocalDateTime, type LocalDate, type LocalDateTime } from '../domain/dates';
import type { JobStatus } from '../domain/enums';
import { assertCompletionDate, assertStatusTransition } from '../domain/jobStatus';
import type { Db } from '../storage/database';
import { carryOverAreaSize } from '../storage/jobRecords';
import { getRow, updateRow } from '../storage/rows';
import { jobs, type Job } from '../storage/schema';
import { deleteSignature } from '../storage/signatures';
import { commitChange, getTimestamp, getToday, type ServiceContext } from './context';
import { takeRecordCopies } from './recordCopies';
import { applySeriesChoice, bookNextVisit, type SeriesChoice } from './series';

async function changeStatus(
  context: ServiceContext,
  db: Db,
  job: Job,
  changes: Partial<Job> & { status: JobStatus },
): Promise<void> {
  assertStatusTransition(job.status, changes.status);
  await updateRow(db, jobs, job.id, { ...changes, updatedAt: getTimestamp(context) });
}

/** A reopened job keeps its recorded times, unless it has been rescheduled to a later day. */
export async function applyStart(context: ServiceContext, db: Db, jobId: string): Promise<void> {
  const job = await getRow(db, jobs, jobId);
  const keepsTimes = job.finishedAt !== null && job.finishedAt >= job.scheduledDate;
  const times = keepsTimes
    ? {}
    : { startedAt: toLocalDateTime(context.clock.getNow()), finishedAt: null };
  await changeStatus(context, db, job, { status: 'in_progress', ...times });
  await carryOverAreaSize(db, job);
}

/** Returns the next visit if the completion booked one. */
export async function applyCompletion(
  context: ServiceContext,
  db: Db,
  jobId: string,
): Promise<Job | null> {
  const job = await getRow(db, jobs, jobId);
  const today = getToday(context);
  const now = toLocalDateTime(context.clock.getNow());
  // The start time is editable, so it can be later than now.
  const earliestFinish = job.startedAt && job.startedAt > now ? job.startedAt : now;
  assertCompletionDate(job.scheduledDate, today);
  await changeStatus(context, db, job, {
    status: 'completed',
    completedDate: today,
    finishedAt: job.finishedAt ?? earliestFinish,
  });
  await takeRecordCopies(db, job);
  return bookNextVisit(context, db, job, addToDate(today, 1, 'day'));
}

export function startJob(context: ServiceContext, jobId: string): Promise<void> {
  return commitChange(context, (db) => applyStart(context, db, jobId));
}

/** `movesToToday` reschedules the job first, which a job scheduled after today requires. */
export function markJobCompleted(
  context: ServiceContext,
  jobId: string,
  { movesToToday = false }: { movesToToday?: boolean } = {},
): Promise<Job | null> {
  return commitChange(context, async (db) => {
    if (movesToToday) await updateRow(db, jobs, jobId, { scheduledDate: getToday(context) });
    return applyCompletion(context, db, jobId);
  });
}

/** Returns the visit that was booked in its place, if any. */
export function cancelJob(
  context: ServiceContext,
  jobId: string,
  seriesChoice: SeriesChoice,
): Promise<Job | null> {
  return commitChange(context, async (db) => {
    const job = await getRow(db, jobs, jobId);
    await changeStatus(context, db, job, { status: 'cancelled' });
    return applySeriesChoice(context, db, job, seriesChoice);
  });
}

export function reopenJob(context: ServiceContext, jobId: string): Promise<void> {
  return commitChange(context, async (db) => {
    const job = await getRow(db, jobs, jobId);
    await changeStatus(context, db, job, { status: 'pending', completedDate: null });
    await deleteSignature(db, jobId);
  });
}

/** Times on the old completion date move to the new one, so that the record agrees with itself. */
function moveVisitTimes(job: Job, newDate: LocalDate): Pick<Job, 'startedAt' | 'finishedAt'> {
  const moveTime = (dateTime: LocalDateTime | null): LocalDateTime | null =>
    dateTime?.replace(job.completedDate ?? newDate, newDate) ?? null;
  const [startedAt, finishedAt] = [moveTime(job.startedAt), moveTime(job.finishedAt)];
  // Complete was tapped on a later morning, so the real finish time is unknown.
  const isReversed = startedAt !== null && finishedAt !== null && finishedAt < startedAt;
  return { startedAt, finishedAt: isReversed ? null : finishedAt };
}

export function setCompletedDate(
  context: ServiceContext,
  jobId: string,
  completedDate: LocalDate,
): Promise<void> {
  return commitChange(context, async (db) => {
    const job = await getRow(db, jobs, jobId);
    assertCompletionDate(job.scheduledDate, completedDate);
    await updateRow(db, jobs, jobId, {
      ...moveVisitTimes(job, completedDate),
      completedDate,
      updatedAt: getTimestamp(context),
    });
    await deleteSignature(db, jobId);
  });
}
