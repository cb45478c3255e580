import fc from 'fast-check';
import Papa from 'papaparse';
import { sumBy } from '../../src/domain/collections';
import { toMicro } from '../../src/domain/quantity';
import { updateChemical } from '../../src/services/chemicals';
import { updateClient } from '../../src/services/clients';
import { exportReport } from '../../src/services/exports/exportReport';
import { getReport } from '../../src/storage/reports';
import { businessArbitrary, createContextWithBusiness } from '../support/businessArbitrary';
import { createTask } from '../support/createTask';
import { createTestContext } from '../support/createTestContext';
import { runJobToCompletion } from '../support/jobs';
import { buildClientInput, seedChemical, seedJob, seedPayment, seedUsage } from '../support/seed';

async function readExport(context, kind, period = '2027') {
  const { bytes } = await exportReport(context, kind, period, createTask());
  return Papa.parse(new TextDecoder().decode(bytes), { header: true }).data;
}

function sumMoney(rows, header) {
  return sumBy(rows, (row) => Math.round(Number(row[header]) * 100));
}

test('export totals equal those of the report', async () => {
  const property = fc.asyncProperty(
    businessArbitrary,
    fc.constantFrom('2027', '2026-12'),
    async (business, period) => {
      const context = await createContextWithBusiness(business);
      const report = await context.database.runQuery((db) => getReport(db, period));

      const jobRows = await readExport(context, 'jobs', period);
      const applicationRows = await readExport(context, 'applications', period);

      expect(sumMoney(jobRows, 'Revenue')).toBe(report.revenueMinor);
      expect(sumMoney(jobRows, 'Received')).toBe(report.receivedMinor);
      expect(sumMoney(jobRows, 'Chemical cost')).toBe(report.chemicalCostMinor);
      expect(sumMoney(await readExport(context, 'products', period), 'Chemical cost')).toBe(
        report.chemicalCostMinor,
      );
      expect(sumMoney(await readExport(context, 'expenses', period), 'Amount')).toBe(
        report.expensesMinor,
      );
      expect(sumBy(applicationRows, (row) => toMicro(Number(row.Quantity)))).toBe(
        sumBy(report.products, (product) => product.quantityMicro),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('application records use the copies of a completed job and the current details of an open one', async () => {
  const context = await createTestContext();
  const chemical = await seedChemical(context);
  const completedJob = await seedJob(context);
  await seedUsage(context, completedJob, chemical, 1);
  await seedUsage(
    context,
    await seedJob(context, { clientId: completedJob.clientId }),
    chemical,
    1,
  );
  await runJobToCompletion(context, completedJob);

  await updateChemical(context, chemical.id, {
    ...chemical,
    name: 'Renamed',
    registrationNumber: '25(b)',
  });
  await updateClient(context, completedJob.clientId, buildClientInput({ name: 'Ana Vega' }));

  expect(await readExport(context, 'applications')).toMatchObject([
    {
      Status: 'Completed',
      Client: 'Ana Ruiz',
      Product: 'Deltamethrin 2.5%',
      'Registration number': '',
      'Target pest': 'Ants',
    },
    { Status: 'Pending', Client: 'Ana Vega', Product: 'Renamed', 'Registration number': '25(b)' },
  ]);
});

test('the jobs export lists each payment of a job', async () => {
  const context = await createTestContext();
  const job = await seedJob(context, { completedDate: '2027-03-01' });
  await seedPayment(context, job, 4500, '2027-03-09');
  await seedPayment(context, job, 2000, '2027-03-02');

  expect(await readExport(context, 'jobs')).toMatchObject([
    { Balance: '80', Payments: '2027-03-02 $20.00 Cash | 2027-03-09 $45.00 Cash' },
  ]);
});
