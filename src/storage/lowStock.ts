import { sql } from 'drizzle-orm';
import type { Db } from './database';
import { chemicals } from './schema';

export const isChemicalLow = sql`(not ${chemicals.archived} and ${chemicals.stockMicro} <= ${chemicals.lowThresholdMicro})`;

export async function countLowChemicals(db: Db): Promise<number> {
  return db.$count(chemicals, isChemicalLow);
}
