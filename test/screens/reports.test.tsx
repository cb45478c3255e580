import { screen, waitFor } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { fillField, openTab, renderApp, tap } from '../support/renderApp';
import { seedExpense, seedJob } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
  await seedJob(context, { completedDate: '2027-02-10', paidMinor: 14500 });
  await seedExpense(context, { amountMinor: 15000, note: 'Full tank' });
  await seedExpense(context, { amountMinor: 2000 });
  renderApp(context);
  await openTab('Reports');
});

test('a negative net is shown as a loss', async () => {
  expect(await screen.findByLabelText('Net loss, −$25.00')).toBeOnTheScreen();
});

test('the previous year has its own totals', async () => {
  await tap('Previous year');

  expect(await screen.findByLabelText('Revenue, $0.00')).toBeOnTheScreen();
});

test('a selected month steps to the next one', async () => {
  await tap(/^February/, 'checkbox');

  await tap('Next month');

  expect(await screen.findByLabelText('Net loss, −$170.00')).toBeOnTheScreen();
});

test('a top client opens Client detail', async () => {
  await tap('Ana Ruiz');

  expect(await screen.findByText('Job history')).toBeOnTheScreen();
});

test('an export covers the selected month', async () => {
  await tap(/^March/, 'checkbox');

  await tap('Export March 2027 as CSV');
  await tap('Expenses');

  await waitFor(() =>
    expect(context.documentExchange.sharedDocuments).toMatchObject([
      { fileName: 'expenses-2027-03.csv' },
    ]),
  );
});

test('editing an expense updates the total of its month', async () => {
  await tap('View all, Expenses by category');
  await tap(/Full tank/);

  await fillField('Amount', '60');
  await tap('Save');

  expect(await screen.findByText('$80.00')).toBeOnTheScreen();
});

test('deleting an expense removes its row', async () => {
  await tap('View all, Expenses by category');
  await tap(/Full tank/);

  await tap('Delete');
  await tap('Delete');

  await screen.findByText('March 2027');
  expect(screen.queryByText(/Full tank/)).toBeNull();
});
