import fc from 'fast-check';
import { sumBy } from '../../src/domain/collections';
import { listMonths } from '../../src/domain/dates';
import { toMicro } from '../../src/domain/quantity';
import { reopenJob } from '../../src/services/jobStatus';
import { getReport } from '../../src/storage/reports';
import { chemicalUsages, expenses, jobs, payments } from '../../src/storage/schema';
import { businessArbitrary, createContextWithBusiness } from '../support/businessArbitrary';
import { createTestContext } from '../support/createTestContext';
import { readRows, seedChemical, seedJob, seedUsage } from '../support/seed';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };

function readReport(context, period) {
  return context.database.runQuery((db) => getReport(db, period));
}

async function createContextWithJob(fields) {
  const context = await createTestContext();
  const job = await seedJob(context, { priceMinor: 20000, ...fields });
  await seedUsage(context, job, await seedChemical(context), 1);
  return { context, job };
}

test('a job scheduled on 30 December and completed on 2 January counts in January', async () => {
  const { context } = await createContextWithJob({
    scheduledDate: '2026-12-30',
    completedDate: '2027-01-02',
  });

  expect(await readReport(context, '2027-01')).toMatchObject({
    revenueMinor: 20000,
    chemicalCostMinor: 2400,
  });
  expect(await readReport(context, '2026')).toMatchObject({ revenueMinor: 0, products: [] });
});

test('reopening a job removes its revenue and chemical cost', async () => {
  const { context, job } = await createContextWithJob({ completedDate: '2027-01-02' });

  await reopenJob(context, job.id);

  expect(await readReport(context, '2027')).toMatchObject({
    revenueMinor: 0,
    chemicalCostMinor: 0,
  });
});

test.each(['pending', 'in_progress', 'cancelled'])(
  'a job that is %s adds its quantity but no money',
  async (status) => {
    const { context } = await createContextWithJob({ status });

    expect(await readReport(context, '2027')).toMatchObject({
      revenueMinor: 0,
      jobsByPestType: [],
      topClients: [],
      products: [{ quantityMicro: toMicro(1), applicationCount: 1, costMinor: 0 }],
    });
  },
);

test('topClients ranks the ten clients with the most revenue', async () => {
  const context = await createTestContext();
  for (let priceMinor = 1; priceMinor <= 12; priceMinor++) {
    await seedJob(context, { completedDate: '2027-03-01', priceMinor });
  }

  const { topClients } = await readReport(context, '2027');

  expect(topClients.map((client) => client.revenueMinor)).toEqual([
    12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
  ]);
});

test('the twelve months sum to the year', async () => {
  const property = fc.asyncProperty(businessArbitrary, async (business) => {
    const context = await createContextWithBusiness(business);

    const yearReport = await readReport(context, '2027');
    const monthReports = await Promise.all(
      listMonths(2027).map((month) => readReport(context, month)),
    );

    for (const total of [
      'revenueMinor',
      'expensesMinor',
      'chemicalCostMinor',
      'netMinor',
      'receivedMinor',
    ]) {
      expect(sumBy(monthReports, (report) => report[total])).toBe(yearReport[total]);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the report equals a direct calculation from the rows', async () => {
  const property = fc.asyncProperty(businessArbitrary, async (business) => {
    const context = await createContextWithBusiness(business);
    const [jobRows, usageRows] = [
      await readRows(context, jobs),
      await readRows(context, chemicalUsages),
    ];
    const completedJobs = jobRows.filter((job) => job.completedDate?.startsWith('2027'));
    const appliedJobs = jobRows.filter((job) =>
      (job.completedDate ?? job.startedAt ?? job.scheduledDate).startsWith('2027'),
    );
    const listUsages = (job) => usageRows.filter((usage) => usage.jobId === job.id);
    const sumAmounts = (rows) =>
      sumBy(rows, (row) => (row.date.startsWith('2027') ? row.amountMinor : 0));

    const report = await readReport(context, '2027');

    expect(report).toMatchObject({
      revenueMinor: sumBy(completedJobs, (job) => job.priceMinor),
      chemicalCostMinor: sumBy(completedJobs.flatMap(listUsages), (usage) => usage.lineCostMinor),
      expensesMinor: sumAmounts(await readRows(context, expenses)),
      receivedMinor: sumAmounts(await readRows(context, payments)),
    });
    expect(sumBy(report.products, (product) => product.quantityMicro)).toBe(
      sumBy(appliedJobs.flatMap(listUsages), (usage) => usage.quantityMicro),
    );
    expect(sumBy(report.jobsByPestType, (pestType) => pestType.total)).toBe(completedJobs.length);
    expect(sumBy(report.topClients, (client) => client.revenueMinor)).toBe(report.revenueMinor);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
