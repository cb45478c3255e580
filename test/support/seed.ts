// Builds rows for tests. Jobs are inserted directly, so that a test can start from any state.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ClientInput } from '../../src/domain/client';
import { requireRecord } from '../../src/domain/errors';
import type { ExpenseInput } from '../../src/domain/expense';
import type { BuiltInKey } from '../../src/domain/lookups';
import { toMicro } from '../../src/domain/quantity';
import { normalizeSearchText } from '../../src/domain/search';
import type { UsageInput } from '../../src/domain/usage';
import { createClient } from '../../src/services/clients';
import { getTimestamp, getToday, type ServiceContext } from '../../src/services/context';
import { createExpense } from '../../src/services/expenses';
import { recordPayment } from '../../src/services/payments';
import { signReport } from '../../src/services/signatures';
import { addUsages } from '../../src/services/usages';
import { listLookups } from '../../src/storage/lookups';
import { getRow, insertRow } from '../../src/storage/rows';
import {
  chemicals,
  chemicalUsages,
  jobs,
  payments,
  stockAdjustments,
  type Chemical,
  type Job,
} from '../../src/storage/schema';

export function readRows<T extends SQLiteTable>(
  context: ServiceContext,
  table: T,
): Promise<T['$inferSelect'][]> {
  return context.database.runQuery((db) => db.select().from(table).all());
}

export async function getBuiltInId(context: ServiceContext, builtInKey: BuiltInKey) {
  const lookups = await context.database.runQuery(listLookups);
  return requireRecord(
    lookups.find((lookup) => lookup.builtInKey === builtInKey),
    builtInKey,
  ).id;
}

export function buildClientInput(overrides: Partial<ClientInput> = {}): ClientInput {
  return { name: 'Ana Ruiz', phone: null, email: null, address: null, notes: null, ...overrides };
}

export function seedClient(context: ServiceContext, overrides: Partial<ClientInput> = {}) {
  return createClient(context, buildClientInput(overrides));
}

/** Inserts a pending job for today, or a completed one if `completedDate` is given. */
export async function seedJob(context: ServiceContext, overrides: Partial<Job> = {}) {
  const row = {
    id: context.createId(),
    clientId: overrides.clientId ?? (await seedClient(context)).id,
    pestTypeId: await getBuiltInId(context, 'ants'),
    serviceTypeId: await getBuiltInId(context, 'inspection'),
    status: overrides.completedDate ? ('completed' as const) : ('pending' as const),
    scheduledDate: overrides.completedDate ?? getToday(context),
    priceMinor: 14500,
    createdAt: getTimestamp(context),
    updatedAt: getTimestamp(context),
    searchText: normalizeSearchText(overrides.location ?? ''),
    ...overrides,
  };
  return context.database.runTransaction(async (db) => {
    await insertRow(db, jobs, row);
    return getRow(db, jobs, row.id);
  });
}

/** Inserts a chemical with its opening stock: by default 5 L at 24.00 per L, low at 2 L. */
export function seedChemical(context: ServiceContext, overrides: Partial<Chemical> = {}) {
  const {
    id = context.createId(),
    name = 'Deltamethrin 2.5%',
    stockMicro = toMicro(5),
  } = overrides;
  return context.database.runTransaction(async (db) => {
    await insertRow(db, chemicals, {
      id,
      name,
      unit: 'L',
      mixRateUnit: overrides.unit ?? 'L',
      mixVolumeUnit: 'L',
      stockMicro,
      fullStockMicro: stockMicro,
      lowThresholdMicro: toMicro(2),
      costMinor: 2400,
      costQuantityMicro: toMicro(1),
      searchText: normalizeSearchText(name),
      ...overrides,
    });
    await insertRow(db, stockAdjustments, {
      id: context.createId(),
      chemicalId: id,
      deltaMicro: stockMicro,
      reason: 'manual',
      at: getTimestamp(context),
    });
    return getRow(db, chemicals, id);
  });
}

export function buildUsageInput(
  chemical: Chemical,
  quantity: number,
  overrides: Partial<UsageInput> = {},
): UsageInput {
  return {
    chemicalId: chemical.id,
    enteredMicro: toMicro(quantity),
    enteredUnit: chemical.unit,
    mixRateMicro: null,
    mixRateUnit: null,
    method: null,
    areasTreated: null,
    targetPestTypeId: null,
    lotNumber: null,
    ...overrides,
  };
}

export async function seedUsage(
  context: ServiceContext,
  job: Job,
  chemical: Chemical,
  quantity: number,
  overrides: Partial<UsageInput> = {},
) {
  await addUsages(context, job.id, [buildUsageInput(chemical, quantity, overrides)]);
  return requireRecord((await readRows(context, chemicalUsages)).at(-1), 'new usage');
}

export async function seedExpense(context: ServiceContext, overrides: Partial<ExpenseInput> = {}) {
  const categoryId = await getBuiltInId(context, 'fuel');
  await createExpense(context, {
    date: getToday(context),
    categoryId,
    amountMinor: 5000,
    note: null,
    ...overrides,
  });
}

export async function seedPayment(
  context: ServiceContext,
  job: Job,
  amountMinor: number,
  date = getToday(context),
) {
  await recordPayment(context, job.id, { amountMinor, date, method: 'cash' });
  return requireRecord((await readRows(context, payments)).at(-1), 'new payment');
}

export function seedSignature(context: ServiceContext, job: Job) {
  return signReport(context, job.id, { signerName: 'Ana Ruiz', pathData: 'M10 10L200 120' });
}
