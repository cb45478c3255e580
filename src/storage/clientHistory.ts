import { and, desc, eq, lt } from 'drizzle-orm';
import type { Db } from './database';
import { buildPage, PAGE_SIZE, type Page } from './paging';
import { jobs, type Job } from './schema';

/** Lists a client's jobs, newest first. `cursor` is the `sortKey` of the last job read. */
export async function listJobsByClient(
  db: Db,
  clientId: string,
  cursor: string | null,
): Promise<Page<Job, string>> {
  const rows = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.clientId, clientId), cursor ? lt(jobs.sortKey, cursor) : undefined))
    .orderBy(desc(jobs.sortKey))
    .limit(PAGE_SIZE);
  return buildPage(rows, (job) => job.sortKey);
}
