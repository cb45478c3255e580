import type { SharedDocument } from '../../device/DocumentExchange';
import { encodeCsvFile, formatCsvRows, type CsvCell } from '../../domain/csv';
import { getSettings } from '../../storage/settings';
import type { ServiceContext } from '../context';
import { getFormatOptions } from '../formatting';
import { createProgressReporter, type Task } from '../task';

const BATCH_SIZE = 500;

export interface CsvTable<Row> {
  fileName: string;
  columns: { header: string; getCell: (row: Row) => CsvCell }[];
  rows: readonly Row[];
}

export async function buildCsvDocument<Row>(
  context: ServiceContext,
  { fileName, columns, rows }: CsvTable<Row>,
  task: Task,
): Promise<SharedDocument> {
  const reportProgress = createProgressReporter(task);
  const { locale } = getFormatOptions(context, await context.database.runQuery(getSettings));
  const chunks = [formatCsvRows([columns.map(({ header }) => header)], locale)];

  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    await reportProgress({ step: 'preparingFile', fraction: start / rows.length });
    const batch = rows.slice(start, start + BATCH_SIZE);
    chunks.push(
      formatCsvRows(
        batch.map((row) => columns.map(({ getCell }) => getCell(row))),
        locale,
      ),
    );
  }
  return { fileName, mimeType: 'text/csv', bytes: encodeCsvFile(chunks) };
}
