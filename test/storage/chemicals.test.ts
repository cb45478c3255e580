import { toMicro } from '../../src/domain/quantity';
import { restockChemical } from '../../src/services/stock';
import { countLowChemicals, listChemicals, sumInventoryValue } from '../../src/storage/chemicals';
import { PAGE_SIZE } from '../../src/storage/paging';
import { listStockLog } from '../../src/storage/stockLog';
import { createTestContext } from '../support/createTestContext';
import { readAllPages } from '../support/readAllPages';
import { seedChemical, seedJob, seedUsage } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function readLog(chemical) {
  return readAllPages(context, (db, cursor) => listStockLog(db, chemical.id, cursor));
}

test('listChemicals sorts low chemicals first and archived ones last', async () => {
  await seedChemical(context, { name: 'Archived', stockMicro: 0, archived: true });
  await seedChemical(context, { name: 'In stock' });
  await seedChemical(context, { name: 'Low', stockMicro: toMicro(2) });

  const rows = await context.database.runQuery((db) => listChemicals(db, ''));

  expect(rows.map((row) => row.name)).toEqual(['Low', 'In stock', 'Archived']);
});

test('countLowChemicals omits archived chemicals', async () => {
  await seedChemical(context, { stockMicro: 0, archived: true });

  expect(await context.database.runQuery(countLowChemicals)).toBe(0);
});

test('sumInventoryValue counts a negative stock as zero', async () => {
  await seedChemical(context, {
    stockMicro: toMicro(384),
    costMinor: 4108,
    costQuantityMicro: toMicro(128),
  });
  await seedChemical(context, { stockMicro: toMicro(-3) });

  expect(await context.database.runQuery(sumInventoryValue)).toBe(12324);
});

test('listStockLog lists restocks and adjustments beside usages, last entered first', async () => {
  const chemical = await seedChemical(context);
  await seedUsage(context, await seedJob(context, { completedDate: '2027-03-10' }), chemical, 1);
  await restockChemical(context, chemical.id, toMicro(2));

  expect(await readLog(chemical)).toMatchObject([
    { kind: 'restock', deltaMicro: toMicro(2) },
    { kind: 'usage', deltaMicro: toMicro(-1), clientName: 'Ana Ruiz', jobDate: '2027-03-10' },
    { kind: 'manual', deltaMicro: toMicro(5) },
  ]);
});

test('listStockLog pages through entries with equal timestamps', async () => {
  const chemical = await seedChemical(context);
  const job = await seedJob(context);
  for (let index = 0; index < PAGE_SIZE + 5; index++) await seedUsage(context, job, chemical, 0.01);

  expect(await readLog(chemical)).toHaveLength(PAGE_SIZE + 6);
});
