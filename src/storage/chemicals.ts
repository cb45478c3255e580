import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from './database';
import { containsText } from './expressions';
import { hasRow, sumRows } from './rows';
import { chemicals, chemicalUsages, type Chemical } from './schema';

export interface ValuedChemical extends Chemical {
  valueMinor: number;
}

export interface ChemicalDetails extends ValuedChemical {
  hasUsages: boolean;
}

const isLow = sql`(not ${chemicals.archived} and ${chemicals.stockMicro} <= ${chemicals.lowThresholdMicro})`;

// The product can exceed 64 bits, so it is calculated as REAL.
const valueMinor = sql<number>`round(cast(max(${chemicals.stockMicro}, 0) as real) * ${chemicals.costMinor} / ${chemicals.costQuantityMicro})`;

const VALUED_COLUMNS = { ...getTableColumns(chemicals), valueMinor };

/** Lists low chemicals first and archived ones last, each group in name order. */
export async function listChemicals(db: Db, query: string): Promise<ValuedChemical[]> {
  return db
    .select(VALUED_COLUMNS)
    .from(chemicals)
    .where(containsText(chemicals.searchText, query))
    .orderBy(chemicals.archived, desc(isLow), chemicals.searchText);
}

export async function listLowChemicals(db: Db): Promise<Chemical[]> {
  return db.select().from(chemicals).where(isLow);
}

export async function countLowChemicals(db: Db): Promise<number> {
  return db.$count(chemicals, isLow);
}

export function sumInventoryValue(db: Db): Promise<number> {
  return sumRows(db, chemicals, valueMinor);
}

export function hasChemicalUsages(db: Db, chemicalId: string): Promise<boolean> {
  return hasRow(db, chemicalUsages, eq(chemicalUsages.chemicalId, chemicalId));
}

export async function findChemicalDetails(
  db: Db,
  chemicalId: string,
): Promise<ChemicalDetails | null> {
  const chemical = await db
    .select(VALUED_COLUMNS)
    .from(chemicals)
    .where(eq(chemicals.id, chemicalId))
    .get();
  return chemical ? { ...chemical, hasUsages: await hasChemicalUsages(db, chemicalId) } : null;
}
