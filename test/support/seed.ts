// Inserts rows directly, so that a test can start from any valid state.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ClientInput } from '../../src/domain/client';
import { requireRecord } from '../../src/domain/errors';
import type { BuiltInKey } from '../../src/domain/lookups';
import { MICRO_PER_UNIT } from '../../src/domain/quantity';
import { normalizeSearchText } from '../../src/domain/search';
import { createClient } from '../../src/services/clients';
import { getTimestamp, getToday, type ServiceContext } from '../../src/services/context';
import { listLookups } from '../../src/storage/lookups';
import { getRow, insertRow } from '../../src/storage/rows';
import {
  chemicals,
  jobs,
  stockAdjustments,
  type Chemical,
  type Job,
} from '../../src/storage/schema';

export function toMicro(quantity: number) {
  return Math.round(quantity * MICRO_PER_UNIT);
}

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
