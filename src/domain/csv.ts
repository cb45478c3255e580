import Papa from 'papaparse';
import { getDecimalSeparator } from './decimal';

export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = '\ufeff';

// Text that a spreadsheet would run as a formula, or turn into a number and so lose digits.
// Leading apostrophes match too, which makes the escape reversible.
const UNSAFE_TEXT_PATTERN = /^'*(?:[=+\-@\t\r]|0\d+$|\d{12,}$|\d+e\d+$)/i;

/** Reverses the escape that `formatCsvRows` applies to text. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}

/** Formats rows as a spreadsheet in `locale` expects: with semicolons if decimals use a comma. */
export function formatCsvRows(rows: readonly (readonly CsvCell[])[], locale: string): string {
  const decimalSeparator = getDecimalSeparator(locale);

  function formatCell(cell: CsvCell): string {
    if (typeof cell === 'number') return String(cell).replace('.', decimalSeparator);
    return cell !== null && UNSAFE_TEXT_PATTERN.test(cell) ? `'${cell}` : (cell ?? '');
  }

  return Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    { delimiter: decimalSeparator === ',' ? ';' : ',' },
  );
}

/** Joins results of `formatCsvRows`. Without the mark, Excel would assume a legacy code page. */
export function encodeCsvFile(chunks: readonly string[]): Uint8Array {
  return new TextEncoder().encode(BYTE_ORDER_MARK + chunks.join('\r\n'));
}
