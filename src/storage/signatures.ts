import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { jobSignatures, type JobSignature } from './schema';

export async function findSignature(db: Db, jobId: string): Promise<JobSignature | null> {
  return (
    (await db.select().from(jobSignatures).where(eq(jobSignatures.jobId, jobId)).get()) ?? null
  );
}

/** Call this in every transaction that changes what the job's service report shows. */
export async function deleteSignature(db: Db, jobId: string): Promise<void> {
  await db.delete(jobSignatures).where(eq(jobSignatures.jobId, jobId));
}
