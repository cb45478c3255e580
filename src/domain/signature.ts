import { z } from 'zod';
import { requiredTextSchema } from './fieldSchemas';

/** The coordinate space of a signature's path data. */
export const SIGNATURE_SIZE = { width: 600, height: 360 };

export const signatureFormSchema = z.object({
  signerName: requiredTextSchema,
  pathData: z.string().min(1, 'validation.signature'),
});

export type SignatureInput = z.output<typeof signatureFormSchema>;
