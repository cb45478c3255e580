import { screen } from '@testing-library/react-native';
import { deleteJob } from '../../src/services/jobs';
import { createTestContext } from '../support/createTestContext';
import {
  doubleTap,
  fillField,
  findControl,
  renderApp,
  tap,
  tapMenuItem,
} from '../support/renderApp';
import { readJob, seedMonthlyJob } from '../support/jobs';
import { seedClient, seedJob, seedPayment } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function openJob() {
  renderApp(context);
  await tap('Ana Ruiz');
}

test('with the app opened at 23:58 on 31 March, a job completed at 00:03 is dated 1 April', async () => {
  context.clock.setNow('2027-03-31T23:58');
  const job = await seedJob(context, { status: 'in_progress' });
  await openJob();
  context.clock.setNow('2027-04-01T00:03');

  await tap('Complete');

  await screen.findByText('Completed');
  expect(await readJob(context, job.id)).toMatchObject({ completedDate: '2027-04-01' });
});

test('a double tap on Complete acts once', async () => {
  await seedJob(context, { status: 'in_progress' });
  await openJob();
  const executeScript = jest.spyOn(await context.openConnection(), 'executeScript');

  await doubleTap('Complete');

  await screen.findByText('Completed');
  expect(executeScript.mock.calls).toEqual([['BEGIN IMMEDIATE'], ['COMMIT']]);
});

test('Complete on a future job offers to move it to today', async () => {
  const job = await seedJob(context, { status: 'in_progress', scheduledDate: '2027-03-20' });
  await openJob();

  await tap('Complete');
  await tap('Move to today and complete');

  await screen.findByText('Completed');
  expect(await readJob(context, job.id)).toMatchObject({ scheduledDate: '2027-03-15' });
});

test("the client's notes are shown", async () => {
  await seedJob(context, { clientId: (await seedClient(context, { notes: 'Gate code 4471' })).id });

  await openJob();

  expect(await screen.findByText('Gate code 4471')).toBeOnTheScreen();
});

test.each([
  ['Call', { app: 'dialer', phone: '555-0142' }],
  [
    'Text',
    { app: 'messages', phone: '555-0142', body: expect.stringMatching(/Ana Ruiz.*on my way/) },
  ],
  ['Directions', { app: 'maps', address: 'Boat shed' }],
])('%s opens its link', async (label, expectedLink) => {
  const client = await seedClient(context, { phone: '555-0142', address: '412 Alder Ln' });
  await seedJob(context, { clientId: client.id, location: 'Boat shed' });
  await openJob();

  await tap(label);

  expect(context.linkOpener.openedLinks).toEqual([expectedLink]);
});

test('Reschedule moves the job to the picked day', async () => {
  await seedJob(context);
  await openJob();

  await tapMenuItem('Reschedule');
  await tap('Mar 18, 2027', 'radio');

  expect(await screen.findByText('Thu, Mar 18')).toBeOnTheScreen();
});

test('skipping a repeating visit announces the next one', async () => {
  await seedMonthlyJob(context);
  await openJob();

  await tapMenuItem('Cancel job');
  await tap('Skip this visit');

  expect(await screen.findByText('Next visit booked for Thu, Apr 15')).toBeOnTheScreen();
});

test('the confirmation for deleting a job names its payments', async () => {
  const job = await seedJob(context);
  await seedPayment(context, job, 2000);
  await seedPayment(context, job, 2500);
  await openJob();

  await tapMenuItem('Delete job');

  expect(await screen.findByText(/2 payments, \$45\.00 in total/)).toBeOnTheScreen();
});

test('deleting the only job returns to the empty list', async () => {
  await seedJob(context);
  await openJob();

  await tapMenuItem('Delete job');
  await tap('Delete');

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test.each([
  ['100', 'Part paid'],
  ['145', 'Paid'],
  ['145.01', 'The payment is more than the balance of this job.'],
])('a payment of %s on a job of 145 shows "%s"', async (amount, expectedText) => {
  await seedJob(context, { completedDate: '2027-03-15' });
  await openJob();

  await tap('Record payment');
  await fillField('Amount', amount);
  await tap('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a job that no longer exists says so', async () => {
  const job = await seedJob(context);
  renderApp(context);
  await findControl('Ana Ruiz');
  await deleteJob(context, job.id, 'skip');

  await tap('Ana Ruiz');

  expect(await screen.findByText('This no longer exists')).toBeOnTheScreen();
});
