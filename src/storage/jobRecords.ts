import { and, eq, isNotNull } from 'drizzle-orm';
import type { Db } from './database';
import { isOtherCompletedVisit, LATEST_VISIT_FIRST } from './jobs';
import {
  jobObservations,
  jobRecords,
  jobs,
  type Job,
  type JobObservations,
  type JobRecord,
} from './schema';

export async function findJobRecord(db: Db, jobId: string): Promise<JobRecord | null> {
  return (await db.select().from(jobRecords).where(eq(jobRecords.jobId, jobId)).get()) ?? null;
}

export async function updateJobRecord(
  db: Db,
  jobId: string,
  changes: Partial<JobRecord>,
): Promise<void> {
  await db.update(jobRecords).set(changes).where(eq(jobRecords.jobId, jobId));
}

export async function upsertObservations(db: Db, observations: JobObservations): Promise<void> {
  await db
    .insert(jobObservations)
    .values(observations)
    .onConflictDoUpdate({ target: jobObservations.jobId, set: observations });
}

/** Copies the area size of the latest completed visit to a job that has no observations yet. */
export async function carryOverAreaSize(db: Db, job: Job): Promise<void> {
  const [lastVisit] = await db
    .select({ areaSize: jobObservations.areaSize })
    .from(jobs)
    .innerJoin(jobObservations, eq(jobObservations.jobId, jobs.id))
    .where(and(isOtherCompletedVisit(job), isNotNull(jobObservations.areaSize)))
    .orderBy(...LATEST_VISIT_FIRST)
    .limit(1);
  if (!lastVisit) return;
  await db
    .insert(jobObservations)
    .values({ jobId: job.id, ...lastVisit })
    .onConflictDoNothing();
}
