import {
  createLookup,
  deleteLookup,
  renameLookup,
  setLookupArchived,
} from '../../src/services/lookups';
import { listLookups } from '../../src/storage/lookups';
import { createTestContext } from '../support/createTestContext';
import { getBuiltInId, seedChemical, seedExpense, seedJob, seedUsage } from '../support/seed';

let context, fleas;
beforeEach(async () => {
  context = await createTestContext();
  fleas = { kind: 'pestType', id: await getBuiltInId(context, 'fleas') };
});

async function findLookup(id) {
  return (await context.database.runQuery(listLookups)).find((lookup) => lookup.id === id);
}

test('createLookup rejects a name that differs only in case and spacing', async () => {
  await expect(createLookup(context, 'pestType', 'BED  bugs')).rejects.toMatchObject({
    code: 'duplicateName',
  });
});

test('createLookup unarchives an entry with the same name', async () => {
  await setLookupArchived(context, fleas, true);

  const id = await createLookup(context, 'pestType', 'Fleas');

  expect(await findLookup(id)).toMatchObject({ id: fleas.id, archived: false });
});

test('renameLookup stops a built-in entry from following the language', async () => {
  await renameLookup(context, fleas, 'Cat fleas');

  expect(await findLookup(fleas.id)).toMatchObject({ name: 'Cat fleas', builtInKey: null });
});

test('renameLookup with the unchanged name keeps builtInKey', async () => {
  await renameLookup(context, fleas, 'Fleas');

  expect(await findLookup(fleas.id)).toMatchObject({ builtInKey: 'fleas' });
});

test('renameLookup rejects the name of another entry', async () => {
  await expect(renameLookup(context, fleas, 'Ants')).rejects.toMatchObject({
    code: 'duplicateName',
  });
});

test('deleteLookup deletes an unused entry', async () => {
  await deleteLookup(context, fleas);

  expect(await findLookup(fleas.id)).toBeUndefined();
});

test.each([
  ['pestType', 'ants'],
  ['pestType', 'fleas'],
  ['serviceType', 'inspection'],
  ['expenseCategory', 'fuel'],
])('deleteLookup rejects the %s %s while it is in use', async (kind, builtInKey) => {
  await seedUsage(context, await seedJob(context), await seedChemical(context), 1, {
    targetPestTypeId: fleas.id,
  });
  await seedExpense(context);

  await expect(
    deleteLookup(context, { kind, id: await getBuiltInId(context, builtInKey) }),
  ).rejects.toMatchObject({ code: 'typeInUse' });
});
