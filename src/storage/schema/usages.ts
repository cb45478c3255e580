import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { APPLICATION_METHODS } from '../../domain/enums';
import { UNITS } from '../../domain/quantity';
import { chemicals } from './chemicals';
import { isOneOf } from './conditions';
import { jobs } from './jobs';
import { pestTypes } from './lookups';

export const chemicalUsages = sqliteTable(
  'chemicalUsages',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    chemicalId: text()
      .notNull()
      .references(() => chemicals.id),
    /** In the chemical's unit. */
    quantityMicro: integer().notNull(),
    /** The chemical's cost at the time of use. */
    costMinor: integer().notNull(),
    costQuantityMicro: integer().notNull(),
    lineCostMinor: integer().notNull(),
    usedAt: text().notNull(),
    /** The amount as typed: of product, or of finished mix if `mixRateMicro` is set. */
    enteredMicro: integer().notNull(),
    enteredUnit: text({ enum: UNITS }).notNull(),
    /** `mixRateMicro` of `mixRateUnit` per one `enteredUnit` of finished mix. */
    mixRateMicro: integer(),
    mixRateUnit: text({ enum: UNITS }),
    method: text({ enum: APPLICATION_METHODS }),
    areasTreated: text(),
    /** Null means the job's pest type. */
    targetPestTypeId: text().references(() => pestTypes.id),
    lotNumber: text(),
    /** The job's own copy of the product details. `productName` is null until it is taken. */
    productName: text(),
    registrationNumber: text(),
    activeIngredient: text(),
    concentration: text(),
    precautions: text(),
    reentryTime: text(),
  },
  (table) => [
    check('usageQuantity', sql`${table.quantityMicro} > 0 and ${table.enteredMicro} > 0`),
    check('usageCost', sql`${table.costMinor} >= 0 and ${table.lineCostMinor} >= 0`),
    check('usageCostQuantity', sql`${table.costQuantityMicro} > 0`),
    check('usageEnteredUnit', isOneOf(table.enteredUnit, UNITS)),
    check('usageMethod', isOneOf(table.method, APPLICATION_METHODS)),
    index('usagesByJob').on(
      table.jobId,
      table.chemicalId,
      table.quantityMicro,
      table.lineCostMinor,
    ),
    index('usagesByChemical').on(table.chemicalId, table.usedAt),
  ],
);

export type ChemicalUsage = typeof chemicalUsages.$inferSelect;
