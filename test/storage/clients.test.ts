import { getClientTotals, listClients } from '../../src/storage/clients';
import { PAGE_SIZE } from '../../src/storage/paging';
import { createTestContext } from '../support/createTestContext';
import { seedClient, seedJob } from '../support/seed';

function readPage(context, filter = {}, cursor = null) {
  return context.database.runQuery((db) =>
    listClients(db, { query: '', hasOpenJobs: false, ...filter }, cursor),
  );
}

test.each([
  ['dang duc', { name: 'Đặng Đức' }],
  ['3号', { address: '仓库，3号门' }],
  ['5550100142', { phone: '(555) 010-0142' }],
  ['555-010-0142', { phone: '(555) 010-0142' }],
  ['%', { name: '100% Organic' }],
  ["o'neil", { name: 'Pat O’Neil' }],
  ['BAKERY@', { email: 'bakery@example.com' }],
])('listClients with query %s finds only %j', async (query, fields) => {
  const context = await createTestContext();
  await seedClient(context, { name: 'Other Client', phone: '777 1234' });
  const expectedClient = await seedClient(context, fields);

  const page = await readPage(context, { query });

  expect(page.items).toMatchObject([{ id: expectedClient.id }]);
});

test('listClients with hasOpenJobs omits clients whose jobs are all closed', async () => {
  const context = await createTestContext();
  await seedJob(context, { completedDate: '2027-03-01' });
  const openJob = await seedJob(context, { status: 'in_progress' });

  const page = await readPage(context, { hasOpenJobs: true });

  expect(page.items).toMatchObject([{ id: openJob.clientId, jobCount: 1 }]);
});

test('listClients pages through equal names without a gap or repeat', async () => {
  const context = await createTestContext();
  const expectedIds = [];
  for (let index = 0; index < PAGE_SIZE + 2; index++) {
    expectedIds.push((await seedClient(context)).id);
  }

  const firstPage = await readPage(context);
  const secondPage = await readPage(context, {}, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map((client) => client.id)).toEqual(expectedIds);
});

test('getClientTotals counts money from completed jobs only', async () => {
  const context = await createTestContext();
  const { clientId } = await seedJob(context, {
    completedDate: '2027-03-01',
    priceMinor: 20000,
    paidMinor: 5000,
  });
  await seedJob(context, { clientId, priceMinor: 9900 });

  const totals = await context.database.runQuery((db) => getClientTotals(db, clientId));

  expect(totals).toEqual({ jobCount: 2, revenueMinor: 20000, balanceMinor: 15000 });
});
