import type { JobInput } from '../../src/domain/job';
import { getToday, type ServiceContext } from '../../src/services/context';
import { markJobCompleted, startJob } from '../../src/services/jobStatus';
import { startSeries } from '../../src/services/series';
import { getRow } from '../../src/storage/rows';
import { jobs, type Job } from '../../src/storage/schema';
import { seedJob } from './seed';

export const MONTHLY = { intervalCount: 1, intervalUnit: 'month' } as const;

export async function seedMonthlyJob(context: ServiceContext, overrides: Partial<Job> = {}) {
  const job = await seedJob(context, overrides);
  await context.database.runTransaction((db) => startSeries(context, db, job, MONTHLY));
  return readJob(context, job.id);
}

/** Starts and completes a pending job. Returns the next visit, if one was booked. */
export async function runJobToCompletion(context: ServiceContext, job: Job) {
  await startJob(context, job.id);
  return markJobCompleted(context, job.id, { movesToToday: job.scheduledDate > getToday(context) });
}

export function readJob(context: ServiceContext, jobId: string) {
  return context.database.runQuery((db) => getRow(db, jobs, jobId));
}

/** Returns what the job form would submit for `job` after `changes`. */
export function buildJobInput(job: Job, changes: Partial<JobInput> = {}): JobInput {
  const {
    clientId,
    pestTypeId,
    serviceTypeId,
    scheduledDate,
    scheduledTime,
    location,
    priceMinor,
    notes,
  } = job;
  return {
    clientId,
    pestTypeId,
    serviceTypeId,
    scheduledDate,
    scheduledTime,
    location,
    priceMinor,
    notes,
    repeat: null,
    ...changes,
  };
}
