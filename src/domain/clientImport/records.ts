// Splits CSV text into rows of cells.
import Papa from 'papaparse';
import { ClientFileError } from './fileError';
import type { Pausable } from './pausable';

export interface CsvRow {
  /** Counted from 1 as a spreadsheet does: empty rows count, and quoted line breaks do not. */
  rowNumber: number;
  cells: string[];
}

interface CsvRecord {
  cells: string[];
  isMalformed: boolean;
  endOffset: number;
}

/** The characters parsed between two pauses. It exceeds the length of any valid row. */
export const CHUNK_LENGTH = 256 * 1024;

/** Papa Parse reads a quote after a space as text, so spaces around quoted cells are removed. */
export function trimQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(' "') && !text.endsWith(' ')) return text;
  const quotedCellPattern = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*") *`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

export function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) =>
      records.push({
        cells: data.map((cell) => cell.trim()),
        isMalformed: errors.length > 0,
        endOffset: meta.cursor,
      }),
  });
  return records;
}

/** Visits each row that is not empty. The lines of `text` must end in `\n`. */
export function* visitRows(
  text: string,
  delimiter: string,
  visitRow: (row: CsvRow) => void,
): Pausable<void> {
  const source = trimQuotedCells(text, delimiter);
  let offset = 0;
  let rowNumber = 0;
  for (;;) {
    const isLastChunk = offset + CHUNK_LENGTH >= source.length;
    const records = parseRecords(source.slice(offset, offset + CHUNK_LENGTH), delimiter);
    // The last record of a chunk may be truncated, so the next chunk starts with it.
    if (!isLastChunk && records.length > 1) records.pop();

    for (const { cells, isMalformed } of records) {
      rowNumber += 1;
      // After a malformed quote, the boundaries of the following rows are unknown.
      if (isMalformed) {
        throw new ClientFileError(
          'malformedQuote',
          `malformed quote in row ${rowNumber}`,
          rowNumber,
        );
      }
      if (cells.some(Boolean)) visitRow({ rowNumber, cells });
    }
    if (isLastChunk) return;

    offset += records[records.length - 1]?.endOffset ?? CHUNK_LENGTH;
    if (source[offset - 1] !== '\n') {
      throw new ClientFileError('notCsv', `row ${rowNumber} exceeds ${CHUNK_LENGTH} characters`);
    }
    yield offset / source.length;
  }
}
