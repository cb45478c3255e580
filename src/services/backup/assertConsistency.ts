// Rules between rows that the services maintain and no SQL constraint expresses.
import { areUnitsCompatible } from '../../domain/units';
import type { BackupTables } from './backupTables';
import { assertIntact } from './errors';

function sumById(amounts: readonly (readonly [id: string, amount: number])[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const [id, amount] of amounts) totals.set(id, (totals.get(id) ?? 0) + amount);
  return totals;
}

function assertTotals({ chemicals, stockAdjustments, jobs, payments }: BackupTables): void {
  const stocks = sumById(stockAdjustments.map((row) => [row.chemicalId, row.deltaMicro]));
  for (const { id, stockMicro } of chemicals) {
    assertIntact(
      stockMicro === (stocks.get(id) ?? 0),
      `stockMicro of chemical ${id} is not the sum of its adjustments`,
    );
  }
  const paidAmounts = sumById(payments.map((row) => [row.jobId, row.amountMinor]));
  for (const { id, paidMinor } of jobs) {
    assertIntact(
      paidMinor === (paidAmounts.get(id) ?? 0),
      `paidMinor of job ${id} is not the sum of its payments`,
    );
  }
}

function assertUnits({ chemicals, chemicalUsages }: BackupTables): void {
  for (const { id, unit, mixRateUnit } of chemicals) {
    assertIntact(
      areUnitsCompatible(mixRateUnit, unit),
      `mixRateUnit of chemical ${id} cannot convert to ${unit}`,
    );
  }
  const stockUnits = new Map(chemicals.map(({ id, unit }) => [id, unit]));
  for (const { id, chemicalId, enteredUnit, mixRateMicro, mixRateUnit } of chemicalUsages) {
    const stockUnit = stockUnits.get(chemicalId);
    assertIntact(stockUnit, `chemicalId of usage ${id} does not exist`);
    assertIntact(
      (mixRateMicro === null) === (mixRateUnit === null),
      `usage ${id} has only one of mixRateMicro and mixRateUnit`,
    );
    assertIntact(
      areUnitsCompatible(mixRateUnit ?? enteredUnit, stockUnit),
      `the unit of usage ${id} cannot convert to ${stockUnit}`,
    );
  }
}

/** A counter that is behind its rows would later issue a duplicate, and block a job's completion. */
function assertCounters({ settings, jobRecords, jobSeries, jobs }: BackupTables): void {
  const [settingsRow] = settings;
  assertIntact(settingsRow, 'the settings row is missing');
  assertIntact(
    jobRecords.every(({ reportNumber }) => (reportNumber ?? 0) <= settingsRow.lastReportNumber),
    `a reportNumber exceeds lastReportNumber ${settingsRow.lastReportNumber}`,
  );

  const lastIndexes = new Map(jobSeries.map((series) => [series.id, series.lastOccurrenceIndex]));
  for (const { id, anchorIndex, lastOccurrenceIndex } of jobSeries) {
    assertIntact(
      anchorIndex <= lastOccurrenceIndex,
      `anchorIndex of series ${id} exceeds lastOccurrenceIndex`,
    );
  }
  for (const { id, seriesId, occurrenceIndex } of jobs) {
    if (seriesId === null || occurrenceIndex === null) continue;
    assertIntact(
      occurrenceIndex <= (lastIndexes.get(seriesId) ?? 0),
      `occurrenceIndex of job ${id} exceeds lastOccurrenceIndex`,
    );
  }
}

export function assertConsistency(tables: BackupTables): void {
  assertTotals(tables);
  assertUnits(tables);
  assertCounters(tables);
}
