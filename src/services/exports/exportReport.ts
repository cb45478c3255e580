import type { SharedDocument } from '../../device/DocumentExchange';
import type { Period } from '../../domain/dates';
import { createFormatter } from '../../i18n/formatter';
import { createLookupNameResolver } from '../../i18n/lookupNames';
import type { Db } from '../../storage/database';
import { listApplicationRows, listExpenseRows, listJobExportRows } from '../../storage/exports';
import { listProductTotals } from '../../storage/reports';
import { loadAppSnapshot } from '../appSnapshot';
import type { ServiceContext } from '../context';
import type { Task } from '../task';
import { buildCsvDocument } from './buildCsvDocument';
import {
  listApplicationColumns,
  listExpenseColumns,
  listJobColumns,
  listProductColumns,
  type CsvColumn,
  type Localization,
} from './columns';

export const REPORT_EXPORT_KINDS = ['applications', 'products', 'jobs', 'expenses'] as const;
type ReportExportKind = (typeof REPORT_EXPORT_KINDS)[number];

export async function exportReport(
  context: ServiceContext,
  kind: ReportExportKind,
  period: Period,
  task: Task,
): Promise<SharedDocument> {
  const { t } = context.i18n;
  const { formatOptions, lookups } = await loadAppSnapshot(context);
  const localization = {
    t,
    formatter: createFormatter(formatOptions, t),
    getLookupName: createLookupNameResolver(lookups, t),
  };

  async function exportRows<Row>(
    listRows: (db: Db, period: Period) => Promise<Row[]>,
    listColumns: (localization: Localization) => CsvColumn<Row>[],
  ): Promise<SharedDocument> {
    const rows = await context.database.runQuery((db) => listRows(db, period));
    const columns = listColumns(localization).map(([fieldName, getCell]) => ({
      header: t(`fields.${fieldName}`),
      getCell,
    }));
    return buildCsvDocument(context, { fileName: `${kind}-${period}.csv`, columns, rows }, task);
  }

  switch (kind) {
    case 'applications':
      return exportRows(listApplicationRows, listApplicationColumns);
    case 'products':
      return exportRows(listProductTotals, listProductColumns);
    case 'jobs':
      return exportRows(listJobExportRows, listJobColumns);
    case 'expenses':
      return exportRows(listExpenseRows, listExpenseColumns);
  }
}
