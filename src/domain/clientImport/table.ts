import { detectColumns, type ImportColumn } from './columns';
import { ClientFileError, MAX_ROW_COUNT } from './fileError';
import { detectTableFormat } from './header';
import { visitRows, type CsvRow } from './records';
import type { Pausable } from './pausable';

export interface ClientTable {
  /** Null if no header was recognized. Every row is then data. */
  headerRowNumber: number | null;
  columns: ImportColumn[];
  /** The first value of each column, by column index. It is empty for a column without values. */
  sampleValues: string[];
  rows: CsvRow[];
}

const MAX_FILLED_COLUMN_COUNT = 500;

function repeatsHeader({ cells }: CsvRow, header: CsvRow): boolean {
  return header.cells.every((cell, index) => cell === cells[index]);
}

/** Reads the data rows and detects the column mapping. Throws `ClientFileError`. */
export function* readClientTable(text: string): Pausable<ClientTable> {
  if (text.includes('\0')) throw new ClientFileError('notCsv', 'text contains a NUL character');
  const source = text.replace(/\ufeff/g, '').replace(/\r\n?/g, '\n');
  const { delimiter, header } = detectTableFormat(source);
  const rows: CsvRow[] = [];
  const sampleValues: string[] = [];

  yield* visitRows(source, delimiter, (row) => {
    if (header && (row.rowNumber <= header.rowNumber || repeatsHeader(row, header))) return;
    if (rows.length === MAX_ROW_COUNT) {
      throw new ClientFileError('tooManyRows', `row count exceeds ${MAX_ROW_COUNT}`);
    }
    rows.push(row);
    row.cells.forEach((cell, index) => (sampleValues[index] ||= cell));
  });

  if (rows.length === 0) throw new ClientFileError('empty', 'text has no data row');
  if (sampleValues.filter(Boolean).length > MAX_FILLED_COLUMN_COUNT) {
    throw new ClientFileError('notCsv', `column count exceeds ${MAX_FILLED_COLUMN_COUNT}`);
  }
  const columns = detectColumns(header?.cells ?? sampleValues.map(() => ''));
  return { headerRowNumber: header?.rowNumber ?? null, columns, sampleValues, rows };
}
