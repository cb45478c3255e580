import { count, desc, eq, sql } from 'drizzle-orm';
import { sumBy } from '../domain/collections';
import { getYear, listMonths, type Period, type YearMonth } from '../domain/dates';
import type { Db } from './database';
import { isAppliedIn, isInPeriod, sumOrZero } from './expressions';
import { sumRows } from './rows';
import {
  chemicals,
  chemicalUsages,
  clients,
  expenses,
  jobs,
  payments,
  type Chemical,
} from './schema';

const TOP_CLIENT_COUNT = 10;

/** An amount or a count for one type or category. */
export interface LookupTotal {
  lookupId: string;
  total: number;
}

export interface MonthRevenue {
  month: YearMonth;
  revenueMinor: number;
}

export interface TopClient {
  id: string;
  name: string;
  jobCount: number;
  revenueMinor: number;
}

export interface ProductTotal extends Pick<
  Chemical,
  'id' | 'name' | 'unit' | 'registrationNumber' | 'activeIngredient'
> {
  quantityMicro: number;
  applicationCount: number;
  costMinor: number;
}

export interface Report {
  /** The twelve months of the period's year. */
  months: MonthRevenue[];
  revenueMinor: number;
  expensesMinor: number;
  chemicalCostMinor: number;
  netMinor: number;
  receivedMinor: number;
  expensesByCategory: LookupTotal[];
  jobsByPestType: LookupTotal[];
  jobsByServiceType: LookupTotal[];
  topClients: TopClient[];
  products: ProductTotal[];
}

async function listMonthlyRevenue(db: Db, year: number): Promise<MonthRevenue[]> {
  const completedMonth = sql<YearMonth>`substr(${jobs.completedDate}, 1, 7)`;
  const rows = await db
    .select({ month: completedMonth, revenueMinor: sumOrZero(jobs.priceMinor) })
    .from(jobs)
    .where(isInPeriod(jobs.completedDate, String(year)))
    .groupBy(completedMonth);
  return listMonths(year).map(
    (month) => rows.find((row) => row.month === month) ?? { month, revenueMinor: 0 },
  );
}

async function listExpensesByCategory(db: Db, period: Period): Promise<LookupTotal[]> {
  const total = sumOrZero(expenses.amountMinor);
  return db
    .select({ lookupId: expenses.categoryId, total })
    .from(expenses)
    .where(isInPeriod(expenses.date, period))
    .groupBy(expenses.categoryId)
    .orderBy(desc(total));
}

async function countCompletedJobs(
  db: Db,
  period: Period,
  column: 'pestTypeId' | 'serviceTypeId',
): Promise<LookupTotal[]> {
  return db
    .select({ lookupId: jobs[column], total: count() })
    .from(jobs)
    .where(isInPeriod(jobs.completedDate, period))
    .groupBy(jobs[column])
    .orderBy(desc(count()));
}

async function listTopClients(db: Db, period: Period): Promise<TopClient[]> {
  const revenueMinor = sumOrZero(jobs.priceMinor).as('revenueMinor');
  const totals = db
    .select({ clientId: jobs.clientId, jobCount: count().as('jobCount'), revenueMinor })
    .from(jobs)
    .where(isInPeriod(jobs.completedDate, period))
    .groupBy(jobs.clientId)
    .orderBy(desc(revenueMinor), jobs.clientId)
    .limit(TOP_CLIENT_COUNT)
    .as('totals');
  return db
    .select({
      id: clients.id,
      name: clients.name,
      jobCount: totals.jobCount,
      revenueMinor: totals.revenueMinor,
    })
    .from(totals)
    .innerJoin(clients, eq(clients.id, totals.clientId))
    .orderBy(desc(totals.revenueMinor), clients.id);
}

/** Quantities count every usage. Costs count only those on completed jobs. */
export async function listProductTotals(db: Db, period: Period): Promise<ProductTotal[]> {
  const totals = db
    .select({
      chemicalId: chemicalUsages.chemicalId,
      quantityMicro: sumOrZero(chemicalUsages.quantityMicro).as('totalQuantityMicro'),
      applicationCount: count().as('applicationCount'),
      costMinor: sumOrZero(
        sql`iif(${jobs.completedDate} is null, 0, ${chemicalUsages.lineCostMinor})`,
      ).as('totalCostMinor'),
    })
    .from(jobs)
    .innerJoin(chemicalUsages, eq(chemicalUsages.jobId, jobs.id))
    .where(isAppliedIn(period))
    .groupBy(chemicalUsages.chemicalId)
    .as('totals');
  return db
    .select({
      id: chemicals.id,
      name: chemicals.name,
      unit: chemicals.unit,
      registrationNumber: chemicals.registrationNumber,
      activeIngredient: chemicals.activeIngredient,
      quantityMicro: totals.quantityMicro,
      applicationCount: totals.applicationCount,
      costMinor: totals.costMinor,
    })
    .from(totals)
    .innerJoin(chemicals, eq(chemicals.id, totals.chemicalId))
    .orderBy(desc(totals.costMinor), chemicals.searchText);
}

export async function getReport(db: Db, period: Period): Promise<Report> {
  const months = await listMonthlyRevenue(db, getYear(period));
  const expensesByCategory = await listExpensesByCategory(db, period);
  const products = await listProductTotals(db, period);

  // Each total adds the subtotals that SQL returned, so it always agrees with the rows under it.
  const revenueMinor = sumBy(months, ({ month, revenueMinor }) =>
    month.startsWith(period) ? revenueMinor : 0,
  );
  const expensesMinor = sumBy(expensesByCategory, (category) => category.total);
  const chemicalCostMinor = sumBy(products, (product) => product.costMinor);

  return {
    months,
    expensesByCategory,
    products,
    revenueMinor,
    expensesMinor,
    chemicalCostMinor,
    netMinor: revenueMinor - expensesMinor - chemicalCostMinor,
    receivedMinor: await sumRows(
      db,
      payments,
      payments.amountMinor,
      isInPeriod(payments.date, period),
    ),
    jobsByPestType: await countCompletedJobs(db, period, 'pestTypeId'),
    jobsByServiceType: await countCompletedJobs(db, period, 'serviceTypeId'),
    topClients: await listTopClients(db, period),
  };
}
