import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { LABEL_FIELDS } from '../domain/chemical';
import { buildObject } from '../domain/collections';
import type { Period } from '../domain/dates';
import type { PaymentInput } from '../domain/payment';
import type { Db } from './database';
import {
  applicationDate,
  isAppliedIn,
  isInPeriod,
  isJobUnpaid,
  jobBalanceMinor,
  sumOrZero,
} from './expressions';
import {
  chemicals,
  chemicalUsages,
  clients,
  expenses,
  jobObservations,
  jobRecords,
  jobs,
  payments,
  settings,
  type Expense,
  type Job,
} from './schema';

/** Prefers the job's own copy. A job that was never completed has none. */
function selectRecorded(copy: SQLWrapper, current: SQLWrapper): SQL<string | null> {
  return sql`iif(${jobRecords.jobId} is null, ${current}, ${copy})`;
}

const JOB_COLUMNS = {
  reportNumber: jobRecords.reportNumber,
  status: jobs.status,
  clientName: selectRecorded(jobRecords.clientName, clients.name),
  location: jobs.location,
  serviceTypeId: jobs.serviceTypeId,
};

const APPLICATION_COLUMNS = {
  ...JOB_COLUMNS,
  date: applicationDate,
  startedAt: jobs.startedAt,
  finishedAt: jobs.finishedAt,
  clientAddress: selectRecorded(jobRecords.clientAddress, clients.address),
  targetPestTypeId: sql<string>`coalesce(${chemicalUsages.targetPestTypeId}, ${jobs.pestTypeId})`,
  productName: sql<string>`coalesce(${chemicalUsages.productName}, ${chemicals.name})`,
  ...buildObject(
    LABEL_FIELDS,
    (field) =>
      sql<
        string | null
      >`iif(${chemicalUsages.productName} is null, ${chemicals[field]}, ${chemicalUsages[field]})`,
  ),
  quantityMicro: chemicalUsages.quantityMicro,
  unit: chemicals.unit,
  enteredMicro: chemicalUsages.enteredMicro,
  enteredUnit: chemicalUsages.enteredUnit,
  mixRateMicro: chemicalUsages.mixRateMicro,
  mixRateUnit: chemicalUsages.mixRateUnit,
  method: chemicalUsages.method,
  areasTreated: chemicalUsages.areasTreated,
  lotNumber: chemicalUsages.lotNumber,
  areaSize: jobObservations.areaSize,
  temperature: jobObservations.temperature,
  wind: jobObservations.wind,
  ...buildObject(
    ['businessName', 'businessLicense', 'applicatorName', 'applicatorLicense'],
    (field) => selectRecorded(jobRecords[field], settings[field]),
  ),
};

export type ApplicationRow = SelectResultFields<typeof APPLICATION_COLUMNS>;

export interface JobExportRow
  extends
    SelectResultFields<typeof JOB_COLUMNS>,
    Pick<Job, 'scheduledDate' | 'completedDate' | 'pestTypeId' | 'priceMinor' | 'paidMinor'> {
  balanceMinor: number;
  /** These three count the period only, so that their sums equal the report's totals. */
  revenueMinor: number;
  chemicalCostMinor: number;
  receivedMinor: number;
  payments: PaymentInput[];
}

/** Lists every usage of the period, on a job of any status. */
export async function listApplicationRows(db: Db, period: Period): Promise<ApplicationRow[]> {
  return db
    .select(APPLICATION_COLUMNS)
    .from(jobs)
    .innerJoin(chemicalUsages, eq(chemicalUsages.jobId, jobs.id))
    .innerJoin(chemicals, eq(chemicals.id, chemicalUsages.chemicalId))
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .crossJoin(settings)
    .leftJoin(jobRecords, eq(jobRecords.jobId, jobs.id))
    .leftJoin(jobObservations, eq(jobObservations.jobId, jobs.id))
    .where(isAppliedIn(period))
    .orderBy(applicationDate, jobs.sortKey, sql`${chemicalUsages}.rowid`);
}

/** Lists the jobs that are dated in the period or received a payment in it. */
export async function listJobExportRows(db: Db, period: Period): Promise<JobExportRow[]> {
  const isPaidInPeriod = isInPeriod(payments.date, period);
  const isCompletedInPeriod = isInPeriod(jobs.completedDate, period);
  const isOfJob = eq(payments.jobId, jobs.id);
  const chemicalCost = db
    .select({ total: sumOrZero(chemicalUsages.lineCostMinor) })
    .from(chemicalUsages)
    .where(eq(chemicalUsages.jobId, jobs.id));
  const received = db
    .select({ total: sumOrZero(payments.amountMinor) })
    .from(payments)
    .where(and(isOfJob, isPaidInPeriod));
  const paymentJson = sql`json_object('date', ${payments.date}, 'amountMinor', ${payments.amountMinor}, 'method', ${payments.method})`;
  const paymentsJson = db
    .select({ json: sql`json_group_array(${paymentJson} order by ${payments.date})` })
    .from(payments)
    .where(isOfJob);

  return db
    .select({
      ...JOB_COLUMNS,
      scheduledDate: jobs.scheduledDate,
      completedDate: jobs.completedDate,
      pestTypeId: jobs.pestTypeId,
      priceMinor: jobs.priceMinor,
      paidMinor: jobs.paidMinor,
      balanceMinor: sql<number>`iif(${isJobUnpaid}, ${jobBalanceMinor}, 0)`,
      revenueMinor: sql<number>`iif(${isCompletedInPeriod}, ${jobs.priceMinor}, 0)`,
      chemicalCostMinor: sql<number>`iif(${isCompletedInPeriod}, ${chemicalCost}, 0)`,
      receivedMinor: sql<number>`${received}`,
      payments: sql`${paymentsJson}`.mapWith((json: string): PaymentInput[] => JSON.parse(json)),
    })
    .from(jobs)
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .leftJoin(jobRecords, eq(jobRecords.jobId, jobs.id))
    .where(
      or(
        isAppliedIn(period),
        inArray(jobs.id, db.select({ id: payments.jobId }).from(payments).where(isPaidInPeriod)),
      ),
    )
    .orderBy(applicationDate, jobs.sortKey);
}

export async function listExpenseRows(db: Db, period: Period): Promise<Expense[]> {
  return db.select().from(expenses).where(isInPeriod(expenses.date, period)).orderBy(expenses.date);
}
