import { z } from 'zod';
import { optionalEmailSchema, optionalTextSchema } from './fieldSchemas';

export const businessFormSchema = z.object({
  businessName: optionalTextSchema,
  businessAddress: optionalTextSchema,
  businessPhone: optionalTextSchema,
  businessEmail: optionalEmailSchema,
  businessLicense: optionalTextSchema,
  applicatorName: optionalTextSchema,
  applicatorLicense: optionalTextSchema,
});

export type BusinessDetails = z.output<typeof businessFormSchema>;
export type BusinessField = keyof BusinessDetails;

export const BUSINESS_FIELDS: readonly BusinessField[] = businessFormSchema.keyof().options;
