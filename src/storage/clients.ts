import { and, count, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { getPhoneQueryDigits } from '../domain/search';
import type { Db } from './database';
import { containsText, isJobOpen, isJobUnpaid, jobBalanceMinor, sumOrZero } from './expressions';
import { buildPage, PAGE_SIZE, type Page } from './paging';
import { hasRow } from './rows';
import { clients, jobs, type Client } from './schema';

export interface ClientFilter {
  query: string;
  hasOpenJobs: boolean;
}

export type ClientCursor = Pick<Client, 'searchName' | 'id'>;
export type ClientSummary = ClientCursor &
  Pick<Client, 'name' | 'phone' | 'address'> & { jobCount: number };

export interface ClientTotals {
  jobCount: number;
  revenueMinor: number;
  balanceMinor: number;
}

function matchesQuery(query: string): SQL | undefined {
  const phoneDigits = getPhoneQueryDigits(query) ?? '';
  return or(containsText(clients.searchText, query), containsText(clients.searchText, phoneDigits));
}

/** Lists clients in name order. */
export async function listClients(
  db: Db,
  filter: ClientFilter,
  cursor: ClientCursor | null,
): Promise<Page<ClientSummary, ClientCursor>> {
  const openJobClientIds = db.select({ id: jobs.clientId }).from(jobs).where(isJobOpen);
  const rows = await db
    .select({
      id: clients.id,
      name: clients.name,
      phone: clients.phone,
      address: clients.address,
      searchName: clients.searchName,
      jobCount: db.$count(jobs, eq(jobs.clientId, clients.id)),
    })
    .from(clients)
    .where(
      and(
        matchesQuery(filter.query),
        filter.hasOpenJobs ? inArray(clients.id, openJobClientIds) : undefined,
        cursor
          ? sql`(${clients.searchName}, ${clients.id}) > (${cursor.searchName}, ${cursor.id})`
          : undefined,
      ),
    )
    .orderBy(clients.searchName, clients.id)
    .limit(PAGE_SIZE);
  return buildPage(rows, ({ searchName, id }) => ({ searchName, id }));
}

export async function getClientTotals(db: Db, clientId: string): Promise<ClientTotals> {
  const totals = await db
    .select({
      jobCount: count(),
      revenueMinor: sumOrZero(sql`iif(${jobs.status} = 'completed', ${jobs.priceMinor}, 0)`),
      balanceMinor: sumOrZero(sql`iif(${isJobUnpaid}, ${jobBalanceMinor}, 0)`),
    })
    .from(jobs)
    .where(eq(jobs.clientId, clientId))
    .get();
  return totals ?? { jobCount: 0, revenueMinor: 0, balanceMinor: 0 };
}

export function hasClientJobs(db: Db, clientId: string): Promise<boolean> {
  return hasRow(db, jobs, eq(jobs.clientId, clientId));
}
