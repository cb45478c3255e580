import fc from 'fast-check';
import { sumBy } from '../../src/domain/collections';
import { toMicro } from '../../src/domain/quantity';
import { deleteJob } from '../../src/services/jobs';
import { adjustStock, restockChemical } from '../../src/services/stock';
import { deleteUsage, updateUsage } from '../../src/services/usages';
import { chemicals, chemicalUsages, stockAdjustments } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { buildUsageInput, readRows, seedChemical, seedJob, seedUsage } from '../support/seed';

let context, job, chemical;
beforeEach(async () => {
  context = await createTestContext();
  job = await seedJob(context);
  chemical = await seedChemical(context);
});

async function readChemical() {
  return (await readRows(context, chemicals))[0];
}

test('a usage may take the stock below zero', async () => {
  await seedUsage(context, job, chemical, 6);

  expect(await readChemical()).toMatchObject({ stockMicro: toMicro(-1) });
});

test('fractional usages leave an exact stock', async () => {
  await adjustStock(context, chemical.id, toMicro(0.3));

  await seedUsage(context, job, chemical, 0.1);
  await seedUsage(context, job, chemical, 0.2);

  expect(await readChemical()).toMatchObject({ stockMicro: 0 });
});

test('adjustStock records the difference from the counted amount', async () => {
  await adjustStock(context, chemical.id, toMicro(4.2));

  expect((await readRows(context, stockAdjustments)).at(-1)).toMatchObject({
    reason: 'manual',
    deltaMicro: toMicro(-0.8),
  });
});

test('restockChemical makes the new stock the full stock', async () => {
  await seedUsage(context, job, chemical, 4);

  await restockChemical(context, chemical.id, toMicro(2));

  expect(await readChemical()).toMatchObject({
    stockMicro: toMicro(3),
    fullStockMicro: toMicro(3),
  });
});

describe('low-stock alerts', () => {
  test('one fires when the stock reaches the threshold', async () => {
    await seedUsage(context, job, chemical, 3);

    expect(context.notifier.alerts).toMatchObject([
      { title: 'Deltamethrin 2.5% is running low', body: 'Stock left: 2\u00a0L' },
    ]);
  });

  test('none fires while the stock stays low', async () => {
    await seedUsage(context, job, chemical, 3.5);

    await seedUsage(context, job, chemical, 1);

    expect(context.notifier.alerts).toHaveLength(1);
  });

  test('none fires for the reversal inside an edit', async () => {
    const usage = await seedUsage(context, job, chemical, 3.5);

    await updateUsage(context, usage.id, buildUsageInput(chemical, 4));

    expect(context.notifier.alerts).toHaveLength(1);
  });

  test('another fires for a crossing after a restock', async () => {
    await seedUsage(context, job, chemical, 3.5);
    await restockChemical(context, chemical.id, toMicro(5));

    await adjustStock(context, chemical.id, toMicro(1));

    expect(context.notifier.alerts).toHaveLength(2);
  });
});

test('stock equals the sum of adjustments after any sequence of operations', async () => {
  const stockedChemicals = [chemical, await seedChemical(context, { name: 'Gel bait', unit: 'g' })];
  const operations = {
    use: async (target, quantity) => seedUsage(context, await seedJob(context), target, quantity),
    edit: (target, quantity, usage) =>
      usage && updateUsage(context, usage.id, buildUsageInput(target, quantity)),
    deleteUsage: (_target, _quantity, usage) => usage && deleteUsage(context, usage.id),
    deleteJob: (_target, _quantity, usage) => usage && deleteJob(context, usage.jobId, 'skip'),
    restock: (target, quantity) => restockChemical(context, target.id, toMicro(quantity)),
    adjust: (target, quantity) => adjustStock(context, target.id, toMicro(quantity)),
  };
  const stepArbitrary = fc.record({
    operation: fc.constantFrom(...Object.keys(operations)),
    target: fc.constantFrom(...stockedChemicals),
    quantity: fc.integer({ min: 1, max: 9999 }).map((thousandths) => thousandths / 1000),
    usageIndex: fc.nat(),
  });

  const property = fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
    for (const { operation, target, quantity, usageIndex } of steps) {
      const usages = await readRows(context, chemicalUsages);
      await operations[operation](target, quantity, usages[usageIndex % usages.length]);
    }
    const adjustments = await readRows(context, stockAdjustments);
    for (const { id, stockMicro } of await readRows(context, chemicals)) {
      expect(stockMicro).toBe(
        sumBy(adjustments, (row) => (row.chemicalId === id ? row.deltaMicro : 0)),
      );
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
