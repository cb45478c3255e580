import { screen } from '@testing-library/react-native';
import { toMicro } from '../../src/domain/quantity';
import { updateChemical } from '../../src/services/chemicals';
import { createTestContext } from '../support/createTestContext';
import { fillField, findControl, pickOption, renderApp, tap } from '../support/renderApp';
import { seedChemical, seedJob, seedUsage } from '../support/seed';

let context, job;
beforeEach(async () => {
  context = await createTestContext();
  job = await seedJob(context);
});

async function openPendingJob() {
  renderApp(context);
  await tap('Pending');
}

async function openUsageSheet() {
  await openPendingJob();
  await tap('Add chemical');
  await pickOption('Chemical', 'Deltamethrin 2.5%');
}

function seedEarlierVisit() {
  return seedJob(context, { clientId: job.clientId, completedDate: '2027-02-01' });
}

test('the sheet previews the remaining stock and the line cost in another unit', async () => {
  await seedChemical(context);
  await openUsageSheet();

  await pickOption('Unit', 'ml');
  await fillField('Quantity', '250');

  expect(await screen.findByText('4.75 L')).toBeOnTheScreen();
  expect(screen.getByText('$6.00')).toBeOnTheScreen();
});

test('the sheet warns before the stock goes negative', async () => {
  await seedChemical(context);
  await openUsageSheet();

  await fillField('Quantity', '6');

  expect(await screen.findByText(/more than the recorded stock/)).toBeOnTheScreen();
});

test('a finished volume at the default mix rate records the amount of product', async () => {
  await seedChemical(context, { unit: 'flOz', mixRateMicro: toMicro(0.8), mixVolumeUnit: 'gal' });
  await openUsageSheet();

  await tap('Application details');
  await tap('Finished mix', 'radio');
  await fillField('Finished mix', '80');
  await tap('Add to job');

  expect(await findControl('Deltamethrin 2.5%')).toHaveTextContent(/64 fl oz/);
});

test('the sheet remembers the unit last used with the chemical', async () => {
  await seedUsage(context, await seedEarlierVisit(), await seedChemical(context), 50, {
    enteredUnit: 'ml',
  });

  await openUsageSheet();

  expect(await findControl('Unit, ml')).toBeOnTheScreen();
});

test('editing a usage previews the stock without counting it twice', async () => {
  await seedUsage(context, job, await seedChemical(context), 2);
  await openPendingJob();
  await tap('Deltamethrin 2.5%');

  await fillField('Quantity', '0.5');

  expect(await screen.findByText('4.5 L')).toBeOnTheScreen();
});

test('with notifications denied, only the badge reports low stock', async () => {
  context.notifier.isPermissionDenied = true;
  await seedChemical(context);
  await openUsageSheet();

  await fillField('Quantity', '4');
  await tap('Add to job');
  await tap('Back');

  expect(await findControl('Inventory, 1 chemical low')).toBeOnTheScreen();
  expect(context.notifier.alerts).toEqual([]);
});

test("Same as last visit adds the chemicals at today's cost", async () => {
  const chemical = await seedChemical(context);
  await seedUsage(context, await seedEarlierVisit(), chemical, 0.5);
  await updateChemical(context, chemical.id, { ...chemical, costMinor: 3000 });
  await openPendingJob();

  await tap('Same as last visit');
  await tap('Add to job');

  expect(await findControl('$15.00')).toHaveTextContent(/Deltamethrin 2\.5%0\.5 L/);
});

test('Same as last visit leaves out a chemical whose amount is 0', async () => {
  const earlierVisit = await seedEarlierVisit();
  await seedUsage(context, earlierVisit, await seedChemical(context), 0.5);
  await seedUsage(context, earlierVisit, await seedChemical(context, { name: 'Gel bait' }), 1);
  await openPendingJob();
  await tap('Same as last visit');

  await fillField('Gel bait', '0');
  await tap('Add to job');

  await findControl('$12.00');
  expect(screen.queryByText('Gel bait')).toBeNull();
});

test('picking the same chemical again keeps the unit of the edited usage', async () => {
  const chemical = await seedChemical(context);
  await seedUsage(context, job, chemical, 2);
  await seedUsage(context, job, chemical, 50, { enteredUnit: 'ml' });
  await openPendingJob();
  await tap('$48.00');

  await pickOption('Chemical', 'Deltamethrin 2.5%');

  expect(await findControl('Unit, L')).toBeOnTheScreen();
});
