import type { TFunction } from 'i18next';
import { buildObject } from '../../domain/collections';
import type { CsvCell } from '../../domain/csv';
import type { LocalDateTime } from '../../domain/dates';
import { APPLICATION_METHODS, JOB_STATUSES } from '../../domain/enums';
import { MINOR_PER_MAJOR } from '../../domain/money';
import { MICRO_PER_UNIT, UNITS } from '../../domain/quantity';
import type { FieldName } from '../../i18n/catalogs';
import type { Formatter } from '../../i18n/formatter';
import type { ApplicationRow, JobExportRow } from '../../storage/exports';
import type { ProductTotal } from '../../storage/reports';
import type { Expense } from '../../storage/schema';

/** The field whose label heads the column, and the function that returns its cell. */
export type CsvColumn<Row> = [FieldName, (row: Row) => CsvCell];

export interface Localization {
  t: TFunction;
  formatter: Formatter;
  getLookupName: (id: string) => string;
}

/** Spreadsheets in every locale read an ISO date and time if a space separates them. */
function toDateTimeCell(dateTime: LocalDateTime | null): CsvCell {
  return dateTime?.replace('T', ' ') ?? null;
}

export function listApplicationColumns({
  t,
  formatter,
  getLookupName,
}: Localization): CsvColumn<ApplicationRow>[] {
  const statusLabels = buildObject(JOB_STATUSES, (status) => t(`status.${status}`));
  const unitLabels = buildObject(UNITS, (unit) => t(`units.${unit}`));
  const methodLabels = buildObject(APPLICATION_METHODS, (method) =>
    t(`applicationMethods.${method}`),
  );
  return [
    ['date', (row) => row.date],
    ['startedAt', (row) => toDateTimeCell(row.startedAt)],
    ['finishedAt', (row) => toDateTimeCell(row.finishedAt)],
    ['reportNumber', (row) => row.reportNumber],
    ['status', (row) => statusLabels[row.status]],
    ['client', (row) => row.clientName],
    ['clientAddress', (row) => row.clientAddress],
    ['location', (row) => row.location],
    ['serviceType', (row) => getLookupName(row.serviceTypeId)],
    ['targetPest', (row) => getLookupName(row.targetPestTypeId)],
    ['product', (row) => row.productName],
    ['registrationNumber', (row) => row.registrationNumber],
    ['activeIngredient', (row) => row.activeIngredient],
    ['concentration', (row) => row.concentration],
    ['quantity', (row) => row.quantityMicro / MICRO_PER_UNIT],
    ['unit', (row) => unitLabels[row.unit]],
    ['mixRate', (row) => formatter.formatMixRate(row, row.enteredUnit)],
    [
      'mixVolume',
      (row) => row.mixRateUnit && formatter.formatQuantity(row.enteredMicro, row.enteredUnit),
    ],
    ['method', (row) => row.method && methodLabels[row.method]],
    ['areasTreated', (row) => row.areasTreated],
    ['areaSize', (row) => row.areaSize],
    ['lotNumber', (row) => row.lotNumber],
    ['temperature', (row) => row.temperature],
    ['wind', (row) => row.wind],
    ['reentryTime', (row) => row.reentryTime],
    ['precautions', (row) => row.precautions],
    ['applicatorName', (row) => row.applicatorName],
    ['applicatorLicense', (row) => row.applicatorLicense],
    ['businessName', (row) => row.businessName],
    ['businessLicense', (row) => row.businessLicense],
  ];
}

export function listProductColumns({ t }: Localization): CsvColumn<ProductTotal>[] {
  return [
    ['product', (row) => row.name],
    ['registrationNumber', (row) => row.registrationNumber],
    ['activeIngredient', (row) => row.activeIngredient],
    ['quantity', (row) => row.quantityMicro / MICRO_PER_UNIT],
    ['unit', (row) => t(`units.${row.unit}`)],
    ['applications', (row) => row.applicationCount],
    ['chemicalCost', (row) => row.costMinor / MINOR_PER_MAJOR],
  ];
}

export function listJobColumns({
  t,
  formatter,
  getLookupName,
}: Localization): CsvColumn<JobExportRow>[] {
  const formatPayments = ({ payments }: JobExportRow): string =>
    payments
      .map(
        ({ date, amountMinor, method }) =>
          `${date} ${formatter.formatMoney(amountMinor)} ${t(`paymentMethods.${method}`)}`,
      )
      .join(' | ');
  return [
    ['scheduledDate', (row) => row.scheduledDate],
    ['completedDate', (row) => row.completedDate],
    ['reportNumber', (row) => row.reportNumber],
    ['status', (row) => t(`status.${row.status}`)],
    ['client', (row) => row.clientName],
    ['location', (row) => row.location],
    ['pestType', (row) => getLookupName(row.pestTypeId)],
    ['serviceType', (row) => getLookupName(row.serviceTypeId)],
    ['price', (row) => row.priceMinor / MINOR_PER_MAJOR],
    ['revenue', (row) => row.revenueMinor / MINOR_PER_MAJOR],
    ['chemicalCost', (row) => row.chemicalCostMinor / MINOR_PER_MAJOR],
    ['received', (row) => row.receivedMinor / MINOR_PER_MAJOR],
    ['paid', (row) => row.paidMinor / MINOR_PER_MAJOR],
    ['balance', (row) => row.balanceMinor / MINOR_PER_MAJOR],
    ['payments', formatPayments],
  ];
}

export function listExpenseColumns({ getLookupName }: Localization): CsvColumn<Expense>[] {
  return [
    ['date', (row) => row.date],
    ['category', (row) => getLookupName(row.categoryId)],
    ['amount', (row) => row.amountMinor / MINOR_PER_MAJOR],
    ['note', (row) => row.note],
  ];
}
