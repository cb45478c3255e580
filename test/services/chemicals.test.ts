import { toMicro } from '../../src/domain/quantity';
import { createChemical, deleteChemical, updateChemical } from '../../src/services/chemicals';
import { chemicals, stockAdjustments } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { readRows, seedChemical, seedJob, seedUsage } from '../support/seed';

let context, chemical;
beforeEach(async () => {
  context = await createTestContext();
  chemical = await seedChemical(context);
});

test('createChemical records the opening stock as a manual adjustment', async () => {
  const { id } = await createChemical(context, { ...chemical, stockMicro: toMicro(8) });

  expect((await readRows(context, stockAdjustments)).at(-1)).toMatchObject({
    chemicalId: id,
    reason: 'manual',
    deltaMicro: toMicro(8),
  });
});

test('updateChemical records a changed stock as a manual adjustment', async () => {
  await updateChemical(context, chemical.id, { ...chemical, stockMicro: toMicro(4) });

  expect((await readRows(context, stockAdjustments)).at(-1)).toMatchObject({
    reason: 'manual',
    deltaMicro: toMicro(-1),
  });
});

test('updateChemical rejects another unit once the chemical has a usage', async () => {
  await seedUsage(context, await seedJob(context), chemical, 1);

  await expect(
    updateChemical(context, chemical.id, { ...chemical, unit: 'ml' }),
  ).rejects.toMatchObject({ code: 'unitLocked' });
});

test('deleteChemical deletes an unused chemical', async () => {
  await deleteChemical(context, chemical.id);

  expect(await readRows(context, chemicals)).toEqual([]);
});

test('deleteChemical rejects a chemical with a usage', async () => {
  await seedUsage(context, await seedJob(context), chemical, 1);

  await expect(deleteChemical(context, chemical.id)).rejects.toMatchObject({
    code: 'chemicalInUse',
  });
});
