import { desc, eq } from 'drizzle-orm';
import type { Db } from './database';
import { jobPhotos, type JobPhoto } from './schema';

/** Lists the before photos, then the after photos, each in the order taken. */
export async function listJobPhotos(db: Db, jobId: string): Promise<JobPhoto[]> {
  return db
    .select()
    .from(jobPhotos)
    .where(eq(jobPhotos.jobId, jobId))
    .orderBy(desc(jobPhotos.kind), jobPhotos.takenAt);
}

export async function listAllPhotos(db: Db): Promise<JobPhoto[]> {
  return db.select().from(jobPhotos);
}
