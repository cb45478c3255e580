// The names, limits and JSON documents of a backup. docs/backup.md describes the format.
import dayjs from 'dayjs';
import { z } from 'zod';
import { SCHEMA_VERSION } from '../../storage/openDatabase';
import { BackupError } from './errors';
import { concatBytes } from './zip/concatBytes';

export const DATA_ENTRY_NAME = 'data.json';
export const PART_ENTRY_NAME = 'part.json';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_DATA_BYTES: number = 200 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTES: number = 20 * BYTES_PER_MEGABYTE;
const MAX_PART_COUNT = 1000;

const identitySchema = z.object({
  backupId: z.string().min(1),
  /** The file name of the first part, without its extension. */
  baseName: z.string().regex(/^backup-\d{8}-\d{4}$/),
});

/** `part.json`, which ties each later part to the first. */
export const partDocumentSchema = identitySchema.extend({ partNumber: z.int().min(2) });

export const timestampSchema = z.iso.datetime({ precision: 3 });

/** `data.json`. Its rows are validated separately, in batches. */
export const dataDocumentSchema = identitySchema.extend({
  exportedAt: timestampSchema,
  partCount: z.int().min(1).max(MAX_PART_COUNT),
  /** The `filePath` of each photo whose file was missing from the phone. */
  missingPhotos: z.array(z.string()),
  tables: z.record(z.string(), z.array(z.unknown())),
});

export type PartDocument = z.output<typeof partDocumentSchema>;
export type DataDocument = z.output<typeof dataDocumentSchema>;

export function buildBaseName(exportedAt: string): string {
  return `backup-${dayjs(exportedAt).format('YYYYMMDD-HHmm')}`;
}

export function buildPartFileName(baseName: string, partNumber: number): string {
  return partNumber === 1 ? `${baseName}.zip` : `${baseName}-${partNumber}.zip`;
}

export function buildPhotoEntryName(filePath: string): string {
  return `photos/${filePath}`;
}

/** `tableChunks` is the result of `encodeTables`. It becomes the last member of the document. */
export function encodeDataDocument(
  fields: Omit<DataDocument, 'tables'>,
  tableChunks: readonly Uint8Array[],
): Uint8Array {
  const encoder = new TextEncoder();
  const unclosedJson = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields }).slice(0, -1);
  return concatBytes([
    encoder.encode(`${unclosedJson},"tables":`),
    ...tableChunks,
    encoder.encode('}'),
  ]);
}

export function encodePartDocument(document: PartDocument): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...document }));
}

/** Parses `value`, or throws `damaged`. `description` names the value in the error. */
export function parseIntact<T>(schema: z.ZodType<T>, value: unknown, description: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError('damaged', `${description} is invalid: ${z.prettifyError(result.error)}`);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new BackupError('damaged', 'the document is not JSON in UTF-8', { cause });
  }
}

export function decodeDocument<T>(bytes: Uint8Array, schema: z.ZodType<T>): T {
  const json = parseJson(bytes);
  // The version is checked first, because a newer document may have any other shape.
  const schemaVersion = z.object({ schemaVersion: z.int().min(1) }).safeParse(json)
    .data?.schemaVersion;
  if (!schemaVersion) throw new BackupError('noData', 'the document has no schemaVersion');
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `schemaVersion ${schemaVersion} exceeds supported version ${SCHEMA_VERSION}`,
    );
  }
  return parseIntact(schema, json, 'the document');
}
