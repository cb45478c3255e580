import { toMicro } from '../../src/domain/quantity';
import { addUsages, updateUsage } from '../../src/services/usages';
import { updateRow } from '../../src/storage/rows';
import { chemicals, chemicalUsages, stockAdjustments } from '../../src/storage/schema';
import { listLastVisitUsages } from '../../src/storage/usages';
import { createTestContext } from '../support/createTestContext';
import { buildUsageInput, readRows, seedChemical, seedJob, seedUsage } from '../support/seed';

let context, job, chemical;
beforeEach(async () => {
  context = await createTestContext();
  job = await seedJob(context, { location: '412 Alder Ln' });
  chemical = await seedChemical(context);
});

test('updateUsage writes a reversal and a new deduction', async () => {
  const usage = await seedUsage(context, job, chemical, 2);

  await updateUsage(context, usage.id, buildUsageInput(chemical, 1));

  expect((await readRows(context, stockAdjustments)).slice(-2)).toMatchObject([
    { reason: 'usage_reversal', deltaMicro: toMicro(2) },
    { reason: 'usage', deltaMicro: toMicro(-1) },
  ]);
});

test('an edited usage keeps its cost after the price of the chemical changes', async () => {
  const usage = await seedUsage(context, job, chemical, 2);
  await context.database.runTransaction((db) =>
    updateRow(db, chemicals, chemical.id, { costMinor: 9900 }),
  );

  await updateUsage(context, usage.id, buildUsageInput(chemical, 1));

  expect(await readRows(context, chemicalUsages)).toMatchObject([{ lineCostMinor: 2400 }]);
});

test('a usage changed to another chemical takes the cost of that chemical', async () => {
  const usage = await seedUsage(context, job, chemical, 2);
  const otherChemical = await seedChemical(context, { costMinor: 1000 });

  await updateUsage(context, usage.id, buildUsageInput(otherChemical, 2));

  expect(await readRows(context, chemicalUsages)).toMatchObject([{ lineCostMinor: 2000 }]);
});

test('addUsages adds nothing if one quantity rounds to zero in the unit of the stock', async () => {
  const inputs = [
    buildUsageInput(chemical, 1),
    buildUsageInput(chemical, 0.0001, { enteredUnit: 'ml' }),
  ];

  await expect(addUsages(context, job.id, inputs)).rejects.toMatchObject({
    code: 'quantityOutOfRange',
  });

  expect(await readRows(context, chemicalUsages)).toEqual([]);
});

test('listLastVisitUsages reads the latest completed job with usages at the client and location', async () => {
  const seedVisit = (fields) =>
    seedJob(context, { clientId: job.clientId, location: '412 alder ln', ...fields });
  await seedUsage(context, await seedVisit({ completedDate: '2027-01-01' }), chemical, 0.1);
  const expectedUsage = await seedUsage(
    context,
    await seedVisit({ completedDate: '2027-02-01' }),
    chemical,
    0.2,
  );
  await seedVisit({ completedDate: '2027-03-01' });
  await seedUsage(
    context,
    await seedVisit({ completedDate: '2027-03-02', location: 'Warehouse' }),
    chemical,
    0.3,
  );
  await seedUsage(context, await seedVisit({ status: 'cancelled' }), chemical, 0.4);

  const usages = await context.database.runQuery((db) => listLastVisitUsages(db, job));

  expect(usages).toMatchObject([{ id: expectedUsage.id }]);
});
