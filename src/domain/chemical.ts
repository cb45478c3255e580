import { z } from 'zod';
import type { CostBasis } from './cost';
import { APPLICATION_METHODS, type ApplicationMethod } from './enums';
import {
  allowBlank,
  createMoneySchema,
  createQuantitySchema,
  createSignedQuantitySchema,
  notesSchema,
  optionalTextSchema,
  requiredTextSchema,
  requirePositive,
  type NumberLocale,
} from './fieldSchemas';
import { MICRO_PER_UNIT, UNITS, type Unit } from './quantity';

/** The details from a product's label, which a completed job copies. */
export const LABEL_FIELDS = [
  'registrationNumber',
  'activeIngredient',
  'concentration',
  'precautions',
  'reentryTime',
] as const;
export type LabelField = (typeof LABEL_FIELDS)[number];

interface ChemicalChoices {
  name: string;
  unit: Unit;
  defaultMethod: ApplicationMethod | null;
  mixRateUnit: Unit;
  mixVolumeUnit: Unit;
}

export interface ChemicalInput
  extends ChemicalChoices, CostBasis, Record<LabelField, string | null> {
  stockMicro: number;
  lowThresholdMicro: number;
  mixRateMicro: number | null;
}

export type ChemicalFormValues = ChemicalChoices &
  Record<LabelField | 'stock' | 'lowThreshold' | 'cost' | 'costQuantity' | 'mixRate', string>;

export function createChemicalFormSchema(
  numberLocale: NumberLocale,
  initialMinor?: number,
): z.ZodType<ChemicalInput, ChemicalFormValues> {
  const quantitySchema = createQuantitySchema(numberLocale.locale);
  return z
    .object({
      name: requiredTextSchema,
      unit: z.enum(UNITS),
      stock: allowBlank(createSignedQuantitySchema(numberLocale.locale), 0),
      lowThreshold: allowBlank(quantitySchema, 0),
      cost: allowBlank(createMoneySchema(numberLocale, initialMinor), 0),
      costQuantity: allowBlank(requirePositive(quantitySchema), MICRO_PER_UNIT),
      registrationNumber: optionalTextSchema,
      activeIngredient: optionalTextSchema,
      concentration: optionalTextSchema,
      precautions: notesSchema,
      reentryTime: optionalTextSchema,
      defaultMethod: z.enum(APPLICATION_METHODS).nullable(),
      mixRate: allowBlank(requirePositive(quantitySchema), null),
      mixRateUnit: z.enum(UNITS),
      mixVolumeUnit: z.enum(UNITS),
    })
    .transform(({ stock, lowThreshold, cost, costQuantity, mixRate, ...fields }) => ({
      ...fields,
      stockMicro: stock,
      lowThresholdMicro: lowThreshold,
      costMinor: cost,
      costQuantityMicro: costQuantity,
      mixRateMicro: mixRate,
    }));
}
