import { and, desc, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import type { LocalDate } from '../domain/dates';
import type { Db } from './database';
import { applicationDate } from './expressions';
import { buildPage, PAGE_SIZE, type Page } from './paging';
import { chemicalUsages, clients, jobs, stockAdjustments } from './schema';

type StockLogKind = 'usage' | 'restock' | 'manual';

export interface StockLogCursor {
  loggedAt: string;
  entryId: string;
}

export interface StockLogEntry extends StockLogCursor {
  kind: StockLogKind;
  deltaMicro: number;
  /** The remaining fields are set for a usage only. */
  jobId: string | null;
  clientName: string | null;
  jobDate: LocalDate | null;
}

/** Lists a chemical's usages, restocks and manual adjustments, last entered first. */
export async function listStockLog(
  db: Db,
  chemicalId: string,
  cursor: StockLogCursor | null,
): Promise<Page<StockLogEntry, StockLogCursor>> {
  const isBeforeCursor = (loggedAt: SQLWrapper, id: SQLWrapper): SQL | undefined =>
    cursor ? sql`(${loggedAt}, ${id}) < (${cursor.loggedAt}, ${cursor.entryId})` : undefined;

  const usageEntries = db
    .select({
      loggedAt: sql<string>`${chemicalUsages.usedAt}`.as('loggedAt'),
      entryId: sql<string>`${chemicalUsages.id}`.as('entryId'),
      kind: sql<StockLogKind>`'usage'`,
      deltaMicro: sql<number>`-${chemicalUsages.quantityMicro}`,
      jobId: sql<string | null>`${jobs.id}`,
      clientName: sql<string | null>`${clients.name}`,
      jobDate: sql<LocalDate | null>`${applicationDate}`,
    })
    .from(chemicalUsages)
    .innerJoin(jobs, eq(jobs.id, chemicalUsages.jobId))
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .where(
      and(
        eq(chemicalUsages.chemicalId, chemicalId),
        isBeforeCursor(chemicalUsages.usedAt, chemicalUsages.id),
      ),
    );

  const adjustmentEntries = db
    .select({
      loggedAt: stockAdjustments.at,
      entryId: stockAdjustments.id,
      kind: sql<StockLogKind>`${stockAdjustments.reason}`,
      deltaMicro: stockAdjustments.deltaMicro,
      jobId: sql<string | null>`null`,
      clientName: sql<string | null>`null`,
      jobDate: sql<LocalDate | null>`null`,
    })
    .from(stockAdjustments)
    .where(
      and(
        eq(stockAdjustments.chemicalId, chemicalId),
        inArray(stockAdjustments.reason, ['restock', 'manual']),
        isBeforeCursor(stockAdjustments.at, stockAdjustments.id),
      ),
    );

  const entries = await unionAll(usageEntries, adjustmentEntries)
    .orderBy(desc(sql`loggedAt`), desc(sql`entryId`))
    .limit(PAGE_SIZE);
  return buildPage(entries, ({ loggedAt, entryId }) => ({ loggedAt, entryId }));
}
