import { screen } from '@testing-library/react-native';
import { jobs } from '../../src/storage/schema';
import { TEST_TODAY } from '../fakes/FakeClock';
import { createTestContext } from '../support/createTestContext';
import { fillField, findControl, openTab, pickOption, renderApp, tap } from '../support/renderApp';
import { readRows, seedChemical, seedJob, seedUsage } from '../support/seed';

test('check 1: a fresh install shows the empty state and report totals of 0', async () => {
  renderApp(await createTestContext());
  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();

  await openTab('Reports');

  expect(await screen.findByLabelText('Net profit, $0.00')).toBeOnTheScreen();
  expect(screen.getAllByText(/\$/)).toHaveLength(screen.getAllByText('$0.00').length);
});

test('check 2: a job with an inline client saves as Pending under that client', async () => {
  renderApp(await createTestContext());

  await tap('Create');
  await tap('Client, Choose');
  await tap('New client');
  await fillField('Name', 'Ana Ruiz');
  await tap('Save');
  await findControl('Client, Ana Ruiz');
  await tap('Save');
  await tap('Ana Ruiz');

  expect(await screen.findByText('1 job')).toBeOnTheScreen();
  expect(await findControl('Initial treatment')).toHaveTextContent(/Pending/);
});

test('check 3: Start then Complete dates the job today', async () => {
  const context = await createTestContext();
  await seedJob(context);
  renderApp(context);

  await tap('Ana Ruiz');
  await tap('Start');
  await tap('Complete');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(await readRows(context, jobs)).toMatchObject([
    { status: 'completed', completedDate: TEST_TODAY },
  ]);
});

test('check 4: using 3.5 L of 5 L leaves 1.5 L, flagged low, with a badge of 1', async () => {
  const context = await createTestContext();
  await seedJob(context);
  await seedChemical(context);
  renderApp(context);

  await tap('Ana Ruiz');
  await tap('Add chemical');
  await pickOption('Chemical', 'Deltamethrin 2.5%');
  await fillField('Quantity', '3.5');
  await tap('Add to job');
  await tap('Back');
  await openTab('Inventory');

  expect(await findControl('Deltamethrin 2.5%')).toHaveTextContent(/Low1\.5 L/);
  expect(screen.getByLabelText('Inventory, 1 chemical low')).toHaveTextContent(/1/);
});

test('check 5: deleting the usage returns the stock to 5 L and clears the low flag', async () => {
  const context = await createTestContext();
  await seedUsage(context, await seedJob(context), await seedChemical(context), 3.5);
  renderApp(context);

  await tap('Ana Ruiz');
  await tap('Deltamethrin 2.5%');
  await tap('Delete');
  await tap('Delete');
  await tap('Back');
  await openTab('Inventory');

  expect(await screen.findByText('5 L')).toBeOnTheScreen();
  expect(screen.queryByText('Low')).toBeNull();
});

test.each(['denied', 'blocked'])(
  'check 7: a %s camera shows an explanation with a settings link',
  async (permission) => {
    const context = await createTestContext();
    context.camera.permission = permission;
    await seedJob(context);
    renderApp(context);

    await tap('Ana Ruiz');
    await tap('Add before photo');
    await tap('Open settings');

    expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();
    expect(context.linkOpener.openedLinks).toEqual([{ app: 'settings' }]);
  },
);
