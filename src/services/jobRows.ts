import { buildJobSearchText, type JobFields } from '../domain/job';
import type { Db } from '../storage/database';
import { getRow, insertRow } from '../storage/rows';
import { jobs, type Job } from '../storage/schema';
import { getTimestamp, type ServiceContext } from './context';

type NewJob = JobFields & Partial<Pick<Job, 'seriesId' | 'occurrenceIndex' | 'isSample'>>;

export async function insertPendingJob(
  context: ServiceContext,
  db: Db,
  fields: NewJob,
): Promise<Job> {
  const id = context.createId();
  const timestamp = getTimestamp(context);
  await insertRow(db, jobs, {
    ...fields,
    id,
    status: 'pending',
    searchText: buildJobSearchText(fields),
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return getRow(db, jobs, id);
}
