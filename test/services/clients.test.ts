import { deleteClient, updateClient } from '../../src/services/clients';
import { updateRow } from '../../src/storage/rows';
import { clients } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { buildClientInput, readRows, seedClient, seedJob } from '../support/seed';

test('updateClient recomputes the search columns', async () => {
  const context = await createTestContext();
  const client = await seedClient(context);

  await updateClient(context, client.id, buildClientInput({ name: 'Émile Roux' }));

  expect(await readRows(context, clients)).toMatchObject([
    { name: 'Émile Roux', searchName: 'emile roux' },
  ]);
});

test('updateClient clears isSample', async () => {
  const context = await createTestContext();
  const client = await seedClient(context);
  await context.database.runTransaction((db) =>
    updateRow(db, clients, client.id, { isSample: true }),
  );

  await updateClient(context, client.id, buildClientInput());

  expect(await readRows(context, clients)).toMatchObject([{ isSample: false }]);
});

test('updateClient rejects an unknown clientId', async () => {
  const context = await createTestContext();

  await expect(updateClient(context, 'unknown', buildClientInput())).rejects.toMatchObject({
    code: 'recordMissing',
  });
});

test('deleteClient deletes a client without jobs', async () => {
  const context = await createTestContext();
  const client = await seedClient(context);

  await deleteClient(context, client.id);

  expect(await readRows(context, clients)).toEqual([]);
});

test('deleteClient rejects a client with jobs', async () => {
  const context = await createTestContext();
  const job = await seedJob(context, { status: 'cancelled' });

  await expect(deleteClient(context, job.clientId)).rejects.toMatchObject({
    code: 'clientHasJobs',
  });
});
