import { encodeCsv, type CsvCell } from '../../domain/csv';
import type { Period } from '../../domain/dates';
import { createFormatter } from '../../i18n/formatter';
import { createLookupNameResolver } from '../../i18n/lookupNames';
import type { Db } from '../../storage/database';
import { listApplicationRows, listExpenseRows, listJobExportRows } from '../../storage/exports';
import { listProductTotals } from '../../storage/reports';
import { loadAppSnapshot } from '../appSnapshot';
import type { ServiceContext } from '../context';
import {
  listApplicationColumns,
  listExpenseColumns,
  listJobColumns,
  listProductColumns,
  type CsvColumn,
  type Localization,
} from './columns';

export const CSV_EXPORT_KINDS = ['applications', 'products', 'jobs', 'expenses'] as const;
export type CsvExportKind = (typeof CSV_EXPORT_KINDS)[number];

type TableReader = (db: Db, period: Period, localization: Localization) => Promise<CsvCell[][]>;

function createTableReader<Row>(
  listRows: (db: Db, period: Period) => Promise<Row[]>,
  listColumns: (localization: Localization) => CsvColumn<Row>[],
): TableReader {
  return async (db, period, localization) => {
    const columns = listColumns(localization);
    const header = columns.map(([fieldName]) => localization.t(`fields.${fieldName}`));
    const rows = await listRows(db, period);
    return [header, ...rows.map((row) => columns.map(([, getCell]) => getCell(row)))];
  };
}

const TABLE_READERS: Record<CsvExportKind, TableReader> = {
  applications: createTableReader(listApplicationRows, listApplicationColumns),
  products: createTableReader(listProductTotals, listProductColumns),
  jobs: createTableReader(listJobExportRows, listJobColumns),
  expenses: createTableReader(listExpenseRows, listExpenseColumns),
};

export async function shareCsvExport(
  context: ServiceContext,
  kind: CsvExportKind,
  period: Period,
): Promise<void> {
  const { t } = context.i18n;
  const { formatOptions, lookups } = await loadAppSnapshot(context);
  const localization = {
    t,
    formatter: createFormatter(formatOptions, t),
    getLookupName: createLookupNameResolver(lookups, t),
  };
  const table = await context.database.runQuery((db) =>
    TABLE_READERS[kind](db, period, localization),
  );
  await context.documentExchange.shareDocument({
    fileName: `${kind}-${period}.csv`,
    mimeType: 'text/csv',
    bytes: encodeCsv(table, formatOptions.locale),
  });
}
