import { screen } from '@testing-library/react-native';
import { chemicals, clients, expenses, jobs } from '../../src/storage/schema';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { createTestContext } from '../support/createTestContext';
import { fillField, findControl, openTab, pickOption, renderApp, tap } from '../support/renderApp';
import { readRows, seedChemical, seedExpense, seedJob, seedUsage } from '../support/seed';

test('check 6: the net for March is 200.00 less a 50.00 expense and the chemical cost', async () => {
  const context = await createTestContext();
  const marchJob = await seedJob(context, { completedDate: '2027-03-10', priceMinor: 20000 });
  await seedUsage(context, marchJob, await seedChemical(context), 0.5);
  await seedJob(context, { completedDate: '2027-02-10' });
  renderApp(context);
  await openTab('Reports');

  await tap('New expense');
  await fillField('Amount', '50.00');
  await pickOption('Category', 'Fuel');
  await tap('Save');
  await tap('March, $200.00', 'checkbox');

  expect(await screen.findByLabelText('Net profit, $138.00')).toBeOnTheScreen();
});

test('check 10: Japanese and Dark relabel the tabs and invert the colors without a restart', async () => {
  renderApp(await createTestContext());
  await openTab('Settings');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: LIGHT_COLORS.text,
  });

  await tap('Theme');
  await tap('Dark', 'radio');
  await tap('Language');
  await tap('日本語', 'radio');

  for (const tabName of ['作業', '顧客', '在庫', '集計', '設定']) {
    expect(await findControl(tabName)).toBeOnTheScreen();
  }
  expect(screen.getByRole('heading', { name: '設定' })).toHaveStyle({ color: DARK_COLORS.text });
});

test("check 11: generating and removing sample data leaves only the user's records", async () => {
  const context = await createTestContext();
  await seedJob(context);
  await seedChemical(context);
  await seedExpense(context);
  const readRecords = () =>
    Promise.all([clients, jobs, chemicals, expenses].map((table) => readRows(context, table)));
  const expectedRecords = await readRecords();
  renderApp(context);
  await openTab('Settings');

  await tap('Generate sample data');
  await screen.findByText('Sample data added');
  await tap('Remove sample data');
  await tap('Remove sample data');

  await screen.findByText('Sample data removed');
  expect(await readRecords()).toEqual(expectedRecords);
});
