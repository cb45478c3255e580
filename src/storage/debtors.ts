import { count, eq, sql } from 'drizzle-orm';
import type { LocalDate } from '../domain/dates';
import type { Db } from './database';
import { isJobUnpaid, jobBalanceMinor, sumOrZero } from './expressions';
import { buildPage, PAGE_SIZE, type Page } from './paging';
import { clients, jobs } from './schema';

export interface DebtorCursor {
  /** The completion date of the client's oldest job with a balance. */
  owingSince: LocalDate;
  clientId: string;
}

export interface Debtor extends DebtorCursor {
  name: string;
  jobCount: number;
  balanceMinor: number;
}

/** Lists the clients who owe money, oldest debt first. */
export async function listDebtors(
  db: Db,
  cursor: DebtorCursor | null,
): Promise<Page<Debtor, DebtorCursor>> {
  const oldestDate = sql<LocalDate>`min(${jobs.completedDate})`;
  const rows = await db
    .select({
      clientId: jobs.clientId,
      name: clients.name,
      owingSince: oldestDate,
      jobCount: count(),
      balanceMinor: sumOrZero(jobBalanceMinor),
    })
    .from(jobs)
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .where(isJobUnpaid)
    .groupBy(jobs.clientId)
    .having(
      cursor
        ? sql`(${oldestDate}, ${jobs.clientId}) > (${cursor.owingSince}, ${cursor.clientId})`
        : undefined,
    )
    .orderBy(oldestDate, jobs.clientId)
    .limit(PAGE_SIZE);
  return buildPage(rows, ({ owingSince, clientId }) => ({ owingSince, clientId }));
}
