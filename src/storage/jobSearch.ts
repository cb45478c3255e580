import { inArray, or, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';
import { containsText } from './expressions';
import { clients, jobs } from './schema';

/** With this many matches, a scan in schedule order soon fills a page. */
const COMMON_MATCH_COUNT = 500;

/**
 * Returns the condition for jobs whose location or client name contains `query`. Rare matches are
 * first collected from narrow indexes, because finding them in schedule order reads every job.
 */
export async function buildSearchCondition(db: Db, query: string): Promise<SQL | undefined> {
  const matchesLocation = containsText(jobs.searchText, query);
  if (!matchesLocation) return undefined;
  const matchingClientIds = db
    .select({ id: clients.id })
    .from(clients)
    .where(containsText(clients.searchName, query));
  const matchesClient = inArray(jobs.clientId, matchingClientIds);

  const rowId = sql<number>`${jobs}.rowid`;
  const matches = await unionAll(
    db.select({ rowId }).from(jobs).where(matchesClient),
    db.select({ rowId }).from(jobs).where(matchesLocation),
  ).limit(COMMON_MATCH_COUNT);
  if (matches.length === COMMON_MATCH_COUNT) return or(matchesLocation, matchesClient);

  const rowIdsJson = JSON.stringify(matches.map((match) => match.rowId));
  return sql`${rowId} in (select value from json_each(${rowIdsJson}))`;
}
