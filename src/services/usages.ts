import { LABEL_FIELDS, type LabelField } from '../domain/chemical';
import type { CostBasis } from '../domain/cost';
import { AppError } from '../domain/errors';
import { buildObject } from '../domain/collections';
import {
  areTotalsInRange,
  calculateUsageTotals,
  type UsageInput,
  type UsageTotals,
} from '../domain/usage';
import type { Db } from '../storage/database';
import { deleteRow, getRow, insertRow, updateRow } from '../storage/rows';
import {
  chemicals,
  chemicalUsages,
  jobs,
  type Chemical,
  type ChemicalUsage,
  type Job,
} from '../storage/schema';
import { deleteSignature } from '../storage/signatures';
import { commitChange, getTimestamp, type ServiceContext } from './context';
import { copyProductDetails } from './recordCopies';
import { applyStockChange, commitStockChange } from './stock';

type ChemicalSnapshot = CostBasis & Pick<ChemicalUsage, 'productName' | LabelField>;

/** Returns today's cost and, if the job is already completed, the product details. */
function takeChemicalSnapshot(chemical: Chemical, job: Job): ChemicalSnapshot {
  const productDetails =
    job.status === 'completed'
      ? copyProductDetails(chemical)
      : buildObject(['productName', ...LABEL_FIELDS], () => null);
  return {
    ...productDetails,
    costMinor: chemical.costMinor,
    costQuantityMicro: chemical.costQuantityMicro,
  };
}

function calculateValidTotals(
  input: UsageInput,
  chemical: Chemical,
  basis: CostBasis,
): UsageTotals {
  const totals = calculateUsageTotals(input, chemical.unit, basis);
  if (!areTotalsInRange(totals)) {
    throw new AppError(
      'quantityOutOfRange',
      `usage totals ${JSON.stringify(totals)} are out of range`,
    );
  }
  return totals;
}

function deductStock(
  context: ServiceContext,
  db: Db,
  chemicalId: string,
  quantityMicro: number,
): Promise<void> {
  return applyStockChange(context, db, { chemicalId, deltaMicro: -quantityMicro, reason: 'usage' });
}

function returnStock(
  context: ServiceContext,
  db: Db,
  { chemicalId, quantityMicro }: ChemicalUsage,
): Promise<void> {
  return applyStockChange(context, db, {
    chemicalId,
    deltaMicro: quantityMicro,
    reason: 'usage_reversal',
  });
}

export async function insertUsage(
  context: ServiceContext,
  db: Db,
  job: Job,
  input: UsageInput,
): Promise<void> {
  const chemical = await getRow(db, chemicals, input.chemicalId);
  const snapshot = takeChemicalSnapshot(chemical, job);
  const totals = calculateValidTotals(input, chemical, snapshot);
  await insertRow(db, chemicalUsages, {
    ...input,
    ...snapshot,
    ...totals,
    id: context.createId(),
    jobId: job.id,
    usedAt: getTimestamp(context),
  });
  await deductStock(context, db, chemical.id, totals.quantityMicro);
}

/** Deletes a usage and returns its quantity to stock. */
export async function reverseUsage(
  context: ServiceContext,
  db: Db,
  usage: ChemicalUsage,
): Promise<void> {
  await returnStock(context, db, usage);
  await deleteRow(db, chemicalUsages, usage.id);
}

export function addUsages(
  context: ServiceContext,
  jobId: string,
  inputs: readonly UsageInput[],
): Promise<void> {
  return commitStockChange(context, async (db) => {
    const job = await getRow(db, jobs, jobId);
    for (const input of inputs) await insertUsage(context, db, job, input);
    await deleteSignature(db, jobId);
  });
}

/** The usage keeps the cost from when it was added, unless another chemical is picked. */
export function updateUsage(
  context: ServiceContext,
  usageId: string,
  input: UsageInput,
): Promise<void> {
  return commitStockChange(context, async (db) => {
    const usage = await getRow(db, chemicalUsages, usageId);
    const job = await getRow(db, jobs, usage.jobId);
    const chemical = await getRow(db, chemicals, input.chemicalId);
    const newSnapshot =
      chemical.id === usage.chemicalId ? null : takeChemicalSnapshot(chemical, job);
    const totals = calculateValidTotals(input, chemical, newSnapshot ?? usage);

    await returnStock(context, db, usage);
    await updateRow(db, chemicalUsages, usageId, { ...input, ...newSnapshot, ...totals });
    await deductStock(context, db, chemical.id, totals.quantityMicro);
    await deleteSignature(db, job.id);
  });
}

export function deleteUsage(context: ServiceContext, usageId: string): Promise<void> {
  return commitChange(context, async (db) => {
    const usage = await getRow(db, chemicalUsages, usageId);
    await reverseUsage(context, db, usage);
    await deleteSignature(db, usage.jobId);
  });
}
