import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';
import { buildObject } from '../../domain/collections';
import { MAX_AMOUNT_MINOR } from '../../domain/money';
import { MAX_QUANTITY_MICRO } from '../../domain/quantity';
import { pathDataSchema } from '../../domain/signature';
import { getTable, TABLE_NAMES, type TableName } from '../../storage/allTables';
import { listBackupColumns, type BackupTables } from './backupTables';
import { assertIntact } from './errors';
import { parseIntact, timestampSchema, type DataDocument } from './format';
import type { ProgressReporter } from '../task';

const ROW_BATCH_SIZE = 500;

const dateSchema = z.iso.date();
const timeSchema = z.iso.time({ precision: -1 });
const localDateTimeSchema = z.templateLiteral([dateSchema, 'T', timeSchema]);
const quantitySchema = z.int().positive().max(MAX_QUANTITY_MICRO);

/** Rules that the SQL types do not express, by column name. Screens rely on them. */
const COLUMN_SCHEMAS: Record<string, z.ZodType> = {
  ...buildObject(['date', 'anchorDate', 'scheduledDate', 'completedDate'], () => dateSchema),
  ...buildObject(['startedAt', 'finishedAt', 'signedAt'], () => localDateTimeSchema),
  ...buildObject(
    ['at', 'createdAt', 'updatedAt', 'takenAt', 'usedAt', 'lastChangedAt'],
    () => timestampSchema,
  ),
  ...buildObject(['quantityMicro', 'enteredMicro', 'mixRateMicro'], () => quantitySchema),
  ...buildObject(['anchorIndex', 'occurrenceIndex', 'lastReportNumber'], () =>
    z.int().nonnegative(),
  ),
  scheduledTime: timeSchema,
  lineCostMinor: z.int().max(MAX_AMOUNT_MINOR),
  // A bare file name, which cannot reach outside the photo directory.
  filePath: z.string().regex(/^\w[\w.-]{0,127}$/),
  pathData: pathDataSchema,
};

function createRowSchema(tableName: TableName): z.ZodType {
  const sqlTypeSchemas: Record<string, unknown> = createSelectSchema(getTable(tableName)).shape;
  const columnSchemas = listBackupColumns(tableName).map(({ name, notNull }) => {
    const rule = notNull ? COLUMN_SCHEMAS[name] : COLUMN_SCHEMAS[name]?.nullable();
    return [name, rule ?? sqlTypeSchemas[name]];
  });
  return z.object(Object.fromEntries(columnSchemas));
}

/** Validates the type and format of every value of every table. */
export async function parseTables(
  rawTables: DataDocument['tables'],
  reportProgress: ProgressReporter,
): Promise<BackupTables> {
  const tables = buildObject(TABLE_NAMES, (): unknown[] => []);
  for (const [tableIndex, tableName] of TABLE_NAMES.entries()) {
    const rawRows = rawTables[tableName];
    assertIntact(rawRows, `table ${tableName} is missing`);
    const rowSchema = createRowSchema(tableName);

    for (const [rowIndex, rawRow] of rawRows.entries()) {
      if (rowIndex % ROW_BATCH_SIZE === 0) {
        await reportProgress({ step: 'reading', fraction: tableIndex / TABLE_NAMES.length });
      }
      tables[tableName].push(parseIntact(rowSchema, rawRow, `row ${rowIndex} of ${tableName}`));
    }
  }
  return tables as BackupTables;
}
