import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ADJUSTMENT_REASONS, APPLICATION_METHODS } from '../../domain/enums';
import { UNITS } from '../../domain/quantity';
import { isAmount, isOneOf } from './conditions';

export const chemicals = sqliteTable(
  'chemicals',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    /** Always the sum of the chemical's adjustments. */
    stockMicro: integer().notNull(),
    /** The stock after the last restock, which fills the stock bar. */
    fullStockMicro: integer().notNull(),
    lowThresholdMicro: integer().notNull(),
    /** `costMinor` buys `costQuantityMicro`. */
    costMinor: integer().notNull(),
    costQuantityMicro: integer().notNull(),
    registrationNumber: text(),
    activeIngredient: text(),
    concentration: text(),
    precautions: text(),
    reentryTime: text(),
    defaultMethod: text({ enum: APPLICATION_METHODS }),
    /** The default mix rate: `mixRateMicro` of `mixRateUnit` per one `mixVolumeUnit`. */
    mixRateMicro: integer(),
    mixRateUnit: text({ enum: UNITS }).notNull(),
    mixVolumeUnit: text({ enum: UNITS }).notNull(),
    archived: integer({ mode: 'boolean' }).notNull().default(false),
    isSample: integer({ mode: 'boolean' }).notNull().default(false),
    /** The normalized name. */
    searchText: text().notNull(),
  },
  (table) => [
    check('chemicalUnit', isOneOf(table.unit, UNITS)),
    check('chemicalCost', isAmount(table.costMinor, 0)),
    check('chemicalCostQuantity', sql`${table.costQuantityMicro} > 0`),
    check('chemicalLowThreshold', sql`${table.lowThresholdMicro} >= 0`),
    check('chemicalMethod', isOneOf(table.defaultMethod, APPLICATION_METHODS)),
  ],
);

export const stockAdjustments = sqliteTable(
  'stockAdjustments',
  {
    id: text().primaryKey(),
    chemicalId: text()
      .notNull()
      .references(() => chemicals.id, { onDelete: 'cascade' }),
    deltaMicro: integer().notNull(),
    reason: text({ enum: ADJUSTMENT_REASONS }).notNull(),
    at: text().notNull(),
  },
  (table) => [
    check('adjustmentReason', isOneOf(table.reason, ADJUSTMENT_REASONS)),
    index('adjustmentsByChemical').on(table.chemicalId, table.reason, table.at),
  ],
);

export type Chemical = typeof chemicals.$inferSelect;
