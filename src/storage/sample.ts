import { and, eq, exists, gt, inArray, notExists, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { hasRow } from './rows';
import {
  chemicals,
  chemicalUsages,
  clients,
  expenses,
  jobPhotos,
  jobs,
  jobSignatures,
  payments,
  stockAdjustments,
  type Job,
} from './schema';

const SAMPLE_TABLES = [clients, chemicals, expenses, jobs];

type SampleRowKind =
  | 'clients'
  | 'jobs'
  | 'chemicals'
  | 'expenses'
  | 'usages'
  | 'payments'
  | 'photos'
  | 'signatures'
  | 'stockEntries';

export interface SampleRowCounts {
  deleted: { kind: SampleRowKind; rowCount: number }[];
  /** Sample clients and chemicals that the user's own jobs refer to. */
  keptCount: number;
}

function isDeletableClient(db: Db): SQL | undefined {
  const ownJobs = db
    .select()
    .from(jobs)
    .where(and(eq(jobs.clientId, clients.id), eq(jobs.isSample, false)));
  return and(eq(clients.isSample, true), notExists(ownJobs));
}

function isDeletableChemical(db: Db): SQL | undefined {
  const ownUsages = db
    .select({ id: chemicalUsages.id })
    .from(chemicalUsages)
    .innerJoin(jobs, eq(jobs.id, chemicalUsages.jobId))
    .where(and(eq(chemicalUsages.chemicalId, chemicals.id), eq(jobs.isSample, false)));
  return and(eq(chemicals.isSample, true), notExists(ownUsages));
}

export async function hasSampleRows(db: Db): Promise<boolean> {
  for (const table of SAMPLE_TABLES) {
    if (await hasRow(db, table, eq(table.isSample, true))) return true;
  }
  return false;
}

export async function listSampleJobs(db: Db): Promise<Job[]> {
  return db.select().from(jobs).where(eq(jobs.isSample, true));
}

/** Counts what removing the sample data would delete, the user's additions to it included. */
export async function countSampleRows(db: Db): Promise<SampleRowCounts> {
  const jobIds = (await listSampleJobs(db)).map((job) => job.id);
  const chemicalIds = (await db.select().from(chemicals).where(isDeletableChemical(db))).map(
    (chemical) => chemical.id,
  );
  const clientCount = await db.$count(clients, isDeletableClient(db));
  const isStockEntry = and(
    inArray(stockAdjustments.chemicalId, chemicalIds),
    inArray(stockAdjustments.reason, ['restock', 'manual']),
  );
  const sampleCount =
    (await db.$count(clients, eq(clients.isSample, true))) +
    (await db.$count(chemicals, eq(chemicals.isSample, true)));

  return {
    deleted: [
      { kind: 'clients', rowCount: clientCount },
      { kind: 'jobs', rowCount: jobIds.length },
      { kind: 'chemicals', rowCount: chemicalIds.length },
      { kind: 'expenses', rowCount: await db.$count(expenses, eq(expenses.isSample, true)) },
      {
        kind: 'usages',
        rowCount: await db.$count(chemicalUsages, inArray(chemicalUsages.jobId, jobIds)),
      },
      { kind: 'stockEntries', rowCount: await db.$count(stockAdjustments, isStockEntry) },
      { kind: 'payments', rowCount: await db.$count(payments, inArray(payments.jobId, jobIds)) },
      { kind: 'photos', rowCount: await db.$count(jobPhotos, inArray(jobPhotos.jobId, jobIds)) },
      {
        kind: 'signatures',
        rowCount: await db.$count(jobSignatures, inArray(jobSignatures.jobId, jobIds)),
      },
    ],
    keptCount: sampleCount - clientCount - chemicalIds.length,
  };
}

/** A later stock count already states what is on the shelf, so these usages must return nothing. */
export async function deleteSampleUsagesBeforeCount(db: Db): Promise<void> {
  const sampleJobIds = db.select({ id: jobs.id }).from(jobs).where(eq(jobs.isSample, true));
  const laterCounts = db
    .select()
    .from(stockAdjustments)
    .where(
      and(
        eq(stockAdjustments.chemicalId, chemicalUsages.chemicalId),
        eq(stockAdjustments.reason, 'manual'),
        gt(stockAdjustments.at, chemicalUsages.usedAt),
      ),
    );
  await db
    .delete(chemicalUsages)
    .where(and(inArray(chemicalUsages.jobId, sampleJobIds), exists(laterCounts)));
}

/** Call this once the sample jobs are gone. Rows that are still referred to become the user's own. */
export async function deleteRemainingSampleRows(db: Db): Promise<void> {
  await db.delete(expenses).where(eq(expenses.isSample, true));
  await db.delete(clients).where(isDeletableClient(db));
  await db.delete(chemicals).where(isDeletableChemical(db));
  await db.update(clients).set({ isSample: false }).where(eq(clients.isSample, true));
  await db.update(chemicals).set({ isSample: false }).where(eq(chemicals.isSample, true));
}
