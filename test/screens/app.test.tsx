import { screen } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { findControl, openTab, renderApp, returnToForeground, tap } from '../support/renderApp';
import { seedJob } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
  await seedJob(context);
});

test('Retry opens a database that failed to open, with its data', async () => {
  jest
    .spyOn(context, 'openConnection')
    .mockRejectedValueOnce(new Error('simulated SQLITE_CANTOPEN'));
  renderApp(context);
  await screen.findByText('Your data could not be opened');

  await tap('Retry');

  expect(await findControl('Ana Ruiz')).toBeOnTheScreen();
});

test('Retry recovers from an error thrown while rendering', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  context.camera.Viewfinder = () => {
    throw new Error('simulated render failure');
  };
  renderApp(context);
  await tap('Ana Ruiz');
  await tap('Add before photo');
  await screen.findByText('Something went wrong');

  await tap('Retry');

  expect(await findControl('New job')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('Retry reloads a list that failed to load', async () => {
  renderApp(context);
  await screen.findByText(/1 job/);
  const executeStatement = jest
    .spyOn(await context.openConnection(), 'executeStatement')
    .mockRejectedValue(new Error('simulated SQLITE_IOERR'));
  await openTab('Clients');
  await screen.findByText('This could not be loaded');
  executeStatement.mockRestore();

  await tap('Retry');

  expect(await findControl('Ana Ruiz')).toBeOnTheScreen();
});

test('a write refetches only the queries on screen', async () => {
  renderApp(context);
  await openTab('Reports');
  await screen.findByText('Who owes');
  await openTab('Jobs');
  await tap('Ana Ruiz');
  const executeStatement = jest.spyOn(await context.openConnection(), 'executeStatement');

  await tap('Start');
  await screen.findByText('In Progress');

  expect(executeStatement.mock.calls.filter(([statement]) => statement.includes('sum('))).toEqual(
    [],
  );
});

test('a list shows a change after going back to it', async () => {
  renderApp(context);
  await tap('Ana Ruiz');
  await tap('Start');

  await tap('Back');

  expect(await findControl('In Progress')).toHaveTextContent(/Ana Ruiz/);
});

test('Today moves when the app returns to the foreground', async () => {
  renderApp(context);
  await screen.findByLabelText('Overdue, 0');
  context.clock.setNow('2027-03-16T07:00');

  await returnToForeground();

  expect(await screen.findByLabelText('Overdue, 1')).toBeOnTheScreen();
});

test('Today moves at midnight', async () => {
  context.clock.setNow('2027-03-15T23:59:59.900');
  renderApp(context);
  await screen.findByLabelText('Overdue, 0');

  context.clock.setNow('2027-03-16T00:00:01');

  expect(await screen.findByLabelText('Overdue, 1')).toBeOnTheScreen();
});
