import { screen } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { fillField, findControl, openTab, renderApp, tap, tapMenuItem } from '../support/renderApp';
import { seedClient, seedJob } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
  const client = await seedClient(context, { email: 'ana@example.com' });
  await seedJob(context, { clientId: client.id, completedDate: '2027-03-01', paidMinor: 4500 });
  renderApp(context);
  await openTab('Clients');
});

test('the form rejects a malformed email', async () => {
  await tap('New client');
  await fillField('Name', 'Tom Becker');
  await fillField('Email', 'tom@example');

  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email/);
});

test('Client detail shows the lifetime revenue and the balance', async () => {
  await tap('Ana Ruiz');

  expect(await screen.findByLabelText('Lifetime revenue, $145.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unpaid, $100.00')).toBeOnTheScreen();
});

test('tapping the email address opens the mail app', async () => {
  await tap('Ana Ruiz');

  await tap('ana@example.com');

  expect(context.linkOpener.openedLinks).toEqual([{ app: 'mail', email: 'ana@example.com' }]);
});

test('deleting a client with jobs is blocked with a message', async () => {
  await tap('Ana Ruiz');
  await screen.findByText('1 job');

  await tapMenuItem('Delete client');

  expect(await screen.findByText(/This client has jobs/)).toBeOnTheScreen();
});

test('Clear filters leaves the no-match state', async () => {
  await fillField('Search clients', 'zebra');

  await tap('Clear filters');

  expect(await findControl('Ana Ruiz')).toBeOnTheScreen();
});
