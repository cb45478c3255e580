import { screen } from '@testing-library/react-native';
import { setLookupArchived } from '../../src/services/lookups';
import { jobs, jobSeries } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import {
  doubleTap,
  fillField,
  findControl,
  openTab,
  pickOption,
  renderApp,
  tap,
} from '../support/renderApp';
import { runJobToCompletion, seedMonthlyJob } from '../support/jobs';
import { readRows, seedClient, seedJob, seedPayment } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function openNewJobForm() {
  await seedClient(context, { address: '412 Alder Ln' });
  await seedClient(context, { name: 'Tom Becker', address: '63 Orchard Way' });
  renderApp(context);
  await tap('Create');
  await pickOption('Client', 'Ana Ruiz');
}

async function openEditForm() {
  renderApp(context);
  await tap('Ana Ruiz');
  await tap('Edit');
}

test('picking a client fills an empty location', async () => {
  await openNewJobForm();

  expect(await screen.findByLabelText('Location')).toHaveDisplayValue('412 Alder Ln');
});

test('picking another client replaces the address of the previous one', async () => {
  await openNewJobForm();

  await pickOption('Client', 'Tom Becker');

  expect(await screen.findByLabelText('Location')).toHaveDisplayValue('63 Orchard Way');
});

test('picking another client keeps a typed location', async () => {
  await openNewJobForm();
  await fillField('Location', 'Boat shed');

  await pickOption('Client', 'Tom Becker');

  expect(await screen.findByLabelText('Location')).toHaveDisplayValue('Boat shed');
});

test('a double tap on Save creates one job', async () => {
  await openNewJobForm();

  await doubleTap('Save');

  await findControl('Start');
  expect(await readRows(context, jobs)).toHaveLength(1);
});

test('an invalid price shows an error and saves nothing', async () => {
  await openNewJobForm();
  await fillField('Price', '14.5.0');

  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an amount such as 145.00');
  expect(await readRows(context, jobs)).toEqual([]);
});

test('a failed save keeps the input', async () => {
  await openNewJobForm();
  await fillField('Price', '84.50');
  jest
    .spyOn(await context.openConnection(), 'executeScript')
    .mockRejectedValueOnce(new Error('database or disk is full'));

  await tap('Save');
  await screen.findByText(/storage is full/);
  await tap('OK');

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('84.50');
});

test.each([
  ['Keep editing', 'Client, Ana Ruiz'],
  ['Discard', 'Create'],
])('answering %s after Back shows %s', async (answer, expectedControl) => {
  await openNewJobForm();

  await tap('Back');
  await tap(answer);

  expect(await findControl(expectedControl)).toBeOnTheScreen();
});

test('a pest type added in the picker is selected', async () => {
  await openNewJobForm();

  await tap(/^Pest type,/);
  await tap('Add new');
  await fillField('Name', 'Silverfish');
  await tap('Save');

  expect(await findControl('Pest type, Silverfish')).toBeOnTheScreen();
});

test('the picked time is saved', async () => {
  await openNewJobForm();

  await tap('Time, None');
  await tap('14', 'radio');
  await tap('30', 'radio');
  await tap('Set 14:30');
  await tap('Save');

  expect(await screen.findByText('Mon, Mar 15, 14:30')).toBeOnTheScreen();
});

test('a custom interval starts a series', async () => {
  await openNewJobForm();

  await tap(/^Repeat,/);
  await tap('Other interval');
  await fillField('Repeat every', '6');
  await tap('Done');
  await tap('Save');

  await findControl('Start');
  expect(await readRows(context, jobSeries)).toMatchObject([
    { intervalCount: 6, intervalUnit: 'week' },
  ]);
});

test('an archived type stays on its job and leaves the picker', async () => {
  const { pestTypeId } = await seedJob(context);
  await setLookupArchived(context, { kind: 'pestType', id: pestTypeId }, true);
  await openEditForm();

  await tap('Pest type, Ants');

  await findControl('Fleas', 'radio');
  expect(screen.queryByRole('radio', { name: 'Ants' })).toBeNull();
});

test('a price below the paid amount shows an error under the field', async () => {
  await seedPayment(context, await seedJob(context), 10000);
  await openEditForm();
  await fillField('Price', '99');

  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already been paid/);
});

test('editing the date of a repeating job asks whether later visits move', async () => {
  await seedMonthlyJob(context);
  await openEditForm();
  await pickOption('Scheduled date', 'Mar 18, 2027');

  await tap('Save');
  await tap('This and later visits');

  await findControl('Start');
  expect(await readRows(context, jobSeries)).toMatchObject([{ anchorDate: '2027-03-18' }]);
});

test('Book follow-up opens a prefilled form that does not repeat', async () => {
  await runJobToCompletion(context, await seedMonthlyJob(context, { location: 'Boat shed' }));
  renderApp(context);

  await tap('Completed');
  await tap('Book follow-up');

  expect(await findControl('Repeat, Does not repeat')).toBeOnTheScreen();
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Boat shed');
});

test('New job on Client detail preselects the client', async () => {
  await seedClient(context);
  renderApp(context);
  await openTab('Clients');
  await tap('Ana Ruiz');

  await tap('New job');

  expect(await findControl('Client, Ana Ruiz')).toBeOnTheScreen();
});

test('New job starts on the day picked in the calendar', async () => {
  await seedJob(context, { scheduledDate: '2027-03-22' });
  renderApp(context);
  await tap('Show calendar');
  await tap('Mar 22, 2027, 1 job', 'radio');

  await tap('New job');

  expect(await findControl('Scheduled date, Mar 22, 2027')).toBeOnTheScreen();
});

test('a price saved under a currency with a higher limit does not block an edit', async () => {
  await seedJob(context, { priceMinor: 1_500_000_000 });
  await openEditForm();
  await fillField('Notes', 'Bring a ladder');

  await tap('Save');

  expect(await screen.findByText('Bring a ladder')).toBeOnTheScreen();
});
