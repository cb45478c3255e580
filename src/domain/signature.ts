import { z } from 'zod';
import { requiredTextSchema } from './fieldSchemas';

/** The coordinate space of a signature's path data. */
export const SIGNATURE_SIZE = { width: 600, height: 360 };

/** One SVG command with its integer coordinates. */
const PATH_COMMAND_PATTERN = /[MLl]-?\d+ -?\d+|S-?\d+( -?\d+){3}|C-?\d+( -?\d+){5}/g;

/** The native SVG parser throws on malformed path data. */
export const pathDataSchema = z
  .string()
  .refine(
    (path) => path.startsWith('M') && path.replace(PATH_COMMAND_PATTERN, '') === '',
    'validation.signature',
  );

export const signatureFormSchema = z.object({
  signerName: requiredTextSchema,
  pathData: pathDataSchema,
});

export type SignatureInput = z.output<typeof signatureFormSchema>;

export interface Point {
  x: number;
  y: number;
}

/** A stroke starts with a zero-length line, which draws a dot if the finger does not move. */
export function appendPoint(pathData: string, { x, y }: Point, startsStroke: boolean): string {
  const coordinates = `${Math.round(x)} ${Math.round(y)}`;
  return pathData + (startsStroke || pathData === '' ? `M${coordinates}l0 0` : `L${coordinates}`);
}
