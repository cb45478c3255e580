import { z } from 'zod';
import { calculateLineCost, scaleInteger, type CostBasis } from './cost';
import { APPLICATION_METHODS, type ApplicationMethod } from './enums';
import {
  createQuantitySchema,
  optionalTextSchema,
  requirePositive,
  selectionSchema,
} from './fieldSchemas';
import { MAX_AMOUNT_MINOR } from './money';
import { MAX_QUANTITY_MICRO, MICRO_PER_UNIT, UNITS, type Unit } from './quantity';
import { convertQuantity } from './units';

/** An amount as typed: of product, or of finished mix if it has a mix rate. */
export interface UsageAmount {
  enteredMicro: number;
  enteredUnit: Unit;
  /** `mixRateMicro` of `mixRateUnit` per one `enteredUnit`. */
  mixRateMicro: number | null;
  mixRateUnit: Unit | null;
}

export interface UsageInput extends UsageAmount {
  chemicalId: string;
  method: ApplicationMethod | null;
  areasTreated: string | null;
  targetPestTypeId: string | null;
  lotNumber: string | null;
}

export interface UsageFormValues extends Pick<
  UsageInput,
  'enteredUnit' | 'method' | 'targetPestTypeId'
> {
  chemicalId: string | null;
  entered: string;
  /** Null while the amount is entered as product. */
  mixRate: string | null;
  mixRateUnit: Unit;
  areasTreated: string;
  lotNumber: string;
}

export interface UsageTotals {
  /** The amount of product, in the unit of the stock. */
  quantityMicro: number;
  lineCostMinor: number;
}

export function createUsageFormSchema(locale: string): z.ZodType<UsageInput, UsageFormValues> {
  const amountSchema = requirePositive(createQuantitySchema(locale));
  return z
    .object({
      chemicalId: selectionSchema,
      entered: amountSchema,
      enteredUnit: z.enum(UNITS),
      mixRate: amountSchema.nullable(),
      mixRateUnit: z.enum(UNITS),
      method: z.enum(APPLICATION_METHODS).nullable(),
      areasTreated: optionalTextSchema,
      targetPestTypeId: z.string().nullable(),
      lotNumber: optionalTextSchema,
    })
    .transform(({ entered, mixRate, mixRateUnit, ...fields }) => ({
      ...fields,
      enteredMicro: entered,
      mixRateMicro: mixRate,
      mixRateUnit: mixRate === null ? null : mixRateUnit,
    }));
}

export function calculateUsageTotals(
  amount: UsageAmount,
  stockUnit: Unit,
  basis: CostBasis,
): UsageTotals {
  const { enteredMicro, enteredUnit, mixRateMicro, mixRateUnit } = amount;
  const productMicro =
    mixRateMicro === null ? enteredMicro : scaleInteger(enteredMicro, mixRateMicro, MICRO_PER_UNIT);
  const quantityMicro = convertQuantity(productMicro, mixRateUnit ?? enteredUnit, stockUnit);
  return { quantityMicro, lineCostMinor: calculateLineCost(quantityMicro, basis) };
}

export function areTotalsInRange({ quantityMicro, lineCostMinor }: UsageTotals): boolean {
  return (
    quantityMicro > 0 && quantityMicro <= MAX_QUANTITY_MICRO && lineCostMinor <= MAX_AMOUNT_MINOR
  );
}

/** Copies a usage for another job. A lot number never carries over. */
export function repeatUsage(usage: UsageInput, enteredMicro: number): UsageInput {
  const {
    chemicalId,
    enteredUnit,
    mixRateMicro,
    mixRateUnit,
    method,
    areasTreated,
    targetPestTypeId,
  } = usage;
  return {
    chemicalId,
    enteredMicro,
    enteredUnit,
    mixRateMicro,
    mixRateUnit,
    method,
    areasTreated,
    targetPestTypeId,
    lotNumber: null,
  };
}
