import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { listJobPayments } from './payments';
import { listJobPhotos } from './photos';
import {
  clients,
  jobObservations,
  jobRecords,
  jobs,
  jobSeries,
  jobSignatures,
  type Client,
  type Job,
  type JobObservations,
  type JobPhoto,
  type JobRecord,
  type JobSeries,
  type JobSignature,
  type Payment,
} from './schema';
import { listJobUsages, listLastVisitUsages, type UsageWithChemical } from './usages';

export interface JobDetails {
  job: Job;
  client: Client;
  series: JobSeries | null;
  observations: JobObservations | null;
  record: JobRecord | null;
  signature: JobSignature | null;
  usages: UsageWithChemical[];
  /** Empty once the job has usages of its own. */
  lastVisitUsages: UsageWithChemical[];
  photos: JobPhoto[];
  payments: Payment[];
}

export async function findJobDetails(db: Db, jobId: string): Promise<JobDetails | null> {
  const row = await db
    .select({
      job: jobs,
      client: clients,
      series: jobSeries,
      observations: jobObservations,
      record: jobRecords,
      signature: jobSignatures,
    })
    .from(jobs)
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .leftJoin(jobSeries, eq(jobSeries.id, jobs.seriesId))
    .leftJoin(jobObservations, eq(jobObservations.jobId, jobs.id))
    .leftJoin(jobRecords, eq(jobRecords.jobId, jobs.id))
    .leftJoin(jobSignatures, eq(jobSignatures.jobId, jobs.id))
    .where(eq(jobs.id, jobId))
    .get();
  if (!row) return null;

  const usages = await listJobUsages(db, jobId);
  return {
    ...row,
    usages,
    lastVisitUsages: usages.length === 0 ? await listLastVisitUsages(db, row.job) : [],
    photos: await listJobPhotos(db, jobId),
    payments: await listJobPayments(db, jobId),
  };
}
