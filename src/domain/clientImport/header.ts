// Finds the delimiter and the header row, below any title rows.
import { detectColumns } from './columns';
import { parseRecords, trimQuotedCells, type CsvRow } from './records';

export interface TableFormat {
  delimiter: string;
  /** Null if no row has a recognized header. */
  header: CsvRow | null;
}

interface FormatCandidate extends TableFormat {
  roleCount: number;
  /** The rows that are as wide as the header or, without one, have several cells. */
  regularRowCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 20;
const EMAIL_OR_PHONE_PATTERN = /\S@\S|^[\d\s()+.-]{7,}$/;

function countHeaderRoles(cells: readonly string[]): number {
  const roles = new Set(detectColumns(cells.filter(Boolean)).flatMap(({ role }) => role ?? []));
  const hasNameHeader = roles.has('name') || roles.has('lastName');
  // A row such as `Phone:,555-0100` belongs to a letterhead or to the data.
  return hasNameHeader || !cells.some((cell) => EMAIL_OR_PHONE_PATTERN.test(cell)) ? roles.size : 0;
}

function evaluateDelimiter(sample: string, delimiter: string): FormatCandidate {
  const rows = parseRecords(trimQuotedCells(sample, delimiter), delimiter)
    .map(({ cells }, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean))
    .slice(0, SAMPLE_ROW_COUNT);
  const roleCounts = rows.map(({ cells }) => countHeaderRoles(cells));
  const roleCount = Math.max(0, ...roleCounts);
  const header = roleCount > 0 ? (rows[roleCounts.indexOf(roleCount)] ?? null) : null;
  const regularRowCount = rows.filter(({ cells }) =>
    header ? cells.length === header.cells.length : cells.length > 1,
  ).length;
  return { delimiter, header, roleCount, regularRowCount };
}

/** Title rows mislead Papa Parse's own guess, so the delimiter that reveals most headers wins. */
export function detectTableFormat(text: string): TableFormat {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return DELIMITERS.map((delimiter) => evaluateDelimiter(sample, delimiter)).reduce((best, next) =>
    (next.roleCount - best.roleCount || next.regularRowCount - best.regularRowCount) > 0
      ? next
      : best,
  );
}
