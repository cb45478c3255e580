import type { LocalDate } from '../domain/dates';
import { AppError } from '../domain/errors';
import { buildJobSearchText, changesServiceReport, type JobInput } from '../domain/job';
import { assertCompletionDate } from '../domain/jobStatus';
import type { Db } from '../storage/database';
import { deleteSeriesIfUnused } from '../storage/jobs';
import { listJobPhotos } from '../storage/photos';
import { deleteRow, getRow, updateRow } from '../storage/rows';
import { jobs, type Job, type JobPhoto } from '../storage/schema';
import { deleteSignature } from '../storage/signatures';
import { listJobUsages } from '../storage/usages';
import { commitChange, getTimestamp, type ServiceContext } from './context';
import { insertPendingJob } from './jobRows';
import { deletePhotoFiles } from './photos';
import { reviseJobRecord } from './recordCopies';
import { applySeriesChoice, reviseSeries, startSeries, type SeriesChoice } from './series';
import { reverseUsage } from './usages';

/** Returns the ID of the new job. */
export function createJob(
  context: ServiceContext,
  { repeat, ...fields }: JobInput,
): Promise<string> {
  return commitChange(context, async (db) => {
    const job = await insertPendingJob(context, db, fields);
    if (repeat) await startSeries(context, db, job, repeat);
    return job.id;
  });
}

/** Saves the job form. Saving a sample job makes it the user's own. */
export function updateJob(
  context: ServiceContext,
  jobId: string,
  { repeat, ...fields }: JobInput,
  { movesLaterVisits = false }: { movesLaterVisits?: boolean } = {},
): Promise<void> {
  return commitChange(context, async (db) => {
    const job = await getRow(db, jobs, jobId);
    assertCompletionDate(fields.scheduledDate, job.completedDate);
    if (fields.priceMinor < job.paidMinor) {
      throw new AppError(
        'priceBelowPaid',
        `priceMinor ${fields.priceMinor} is below paidMinor ${job.paidMinor}`,
      );
    }

    await updateRow(db, jobs, jobId, {
      ...fields,
      searchText: buildJobSearchText(fields),
      isSample: false,
      updatedAt: getTimestamp(context),
    });
    await reviseSeries(context, db, { ...job, ...fields }, { repeat, movesLaterVisits });
    await reviseJobRecord(db, job, fields.clientId);
    if (changesServiceReport(job, fields)) await deleteSignature(db, jobId);
  });
}

/** Moves one visit. Its series keeps its dates. */
export function rescheduleJob(
  context: ServiceContext,
  jobId: string,
  scheduledDate: LocalDate,
): Promise<void> {
  return commitChange(context, async (db) => {
    const job = await getRow(db, jobs, jobId);
    assertCompletionDate(scheduledDate, job.completedDate);
    await updateRow(db, jobs, jobId, { scheduledDate, updatedAt: getTimestamp(context) });
  });
}

/** Deletes a job and its dependents. Returns the photos whose files to delete after the commit. */
export async function deleteJobWithDependents(
  context: ServiceContext,
  db: Db,
  job: Job,
): Promise<JobPhoto[]> {
  const photos = await listJobPhotos(db, job.id);
  for (const usage of await listJobUsages(db, job.id)) await reverseUsage(context, db, usage);
  await deleteRow(db, jobs, job.id);
  await deleteSeriesIfUnused(db, job.seriesId);
  return photos;
}

/** Returns the visit that was booked in its place, if any. */
export async function deleteJob(
  context: ServiceContext,
  jobId: string,
  seriesChoice: SeriesChoice,
): Promise<Job | null> {
  const { nextVisit, photos } = await commitChange(context, async (db) => {
    const job = await getRow(db, jobs, jobId);
    return {
      nextVisit: await applySeriesChoice(context, db, job, seriesChoice),
      photos: await deleteJobWithDependents(context, db, job),
    };
  });
  await deletePhotoFiles(context, photos);
  return nextVisit;
}
