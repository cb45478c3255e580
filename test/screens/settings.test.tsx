import { screen } from '@testing-library/react-native';
import { generateSampleData } from '../../src/services/sample/generateSampleData';
import { clients, jobs } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { fillField, findControl, openTab, renderApp, tap } from '../support/renderApp';
import { readRows, seedJob } from '../support/seed';

async function openSetting(context, name) {
  const app = renderApp(context);
  await openTab('Settings');
  await tap(name);
  return app;
}

test('80,000 won reads the same on every screen', async () => {
  const context = await createTestContext({ currencyCode: 'KRW' });
  await seedJob(context, { completedDate: '2027-03-15', priceMinor: 8_000_000 });
  renderApp(context);

  // The jobs list, then the job, its client, back twice, and Reports.
  for (const controlName of ['Jobs', 'Ana Ruiz', 'Ana Ruiz', 'Back', 'Back', 'Reports']) {
    await tap(controlName);
    expect(await screen.findAllByText(/80\D?000/)).toEqual(screen.getAllByText(/₩80,000$/));
  }
});

test('changing the currency changes no stored amount', async () => {
  const context = await createTestContext();
  await seedJob(context, { priceMinor: 8450 });
  await openSetting(context, 'Currency symbol');

  await tap(/South Korean won/, 'radio');

  await findControl('₩');
  expect(await readRows(context, jobs)).toMatchObject([{ priceMinor: 8450 }]);
});

test('a custom symbol survives a restart', async () => {
  const context = await createTestContext();
  await seedJob(context);
  const app = await openSetting(context, 'Currency symbol');
  await tap('Other symbol');
  await fillField('Currency symbol', 'KSh');
  await tap('Save');

  app.unmount();
  renderApp(context);

  expect(await screen.findByText('KSh 145.00')).toBeOnTheScreen();
});

test('84,50 typed in French is 84.50', async () => {
  const context = await createTestContext({
    languageCodes: ['fr'],
    regionCode: 'FR',
    currencyCode: 'EUR',
  });
  await seedJob(context);
  renderApp(context);
  await tap('Ana Ruiz');
  await tap('Modifier');

  await fillField('Prix', '84,50');
  await tap('Enregistrer');

  await screen.findAllByText('84,50 €');
  expect(await readRows(context, jobs)).toMatchObject([{ priceMinor: 8450 }]);
});

test('built-in types follow the language', async () => {
  const context = await createTestContext();
  await seedJob(context);
  await openSetting(context, 'Language');

  await tap('Español', 'radio');
  await openTab('Servicios');

  expect(await screen.findByText('Hormigas · Inspección')).toBeOnTheScreen();
});

test('a renamed type shows on its jobs at once', async () => {
  const context = await createTestContext();
  await seedJob(context);
  await openSetting(context, 'Pest types');

  await tap('Ants');
  await fillField('Name', 'Carpenter ants');
  await tap('Save');
  await tap('Back');
  await openTab('Jobs');

  expect(await screen.findByText('Carpenter ants · Inspection')).toBeOnTheScreen();
});

test('the confirmation for removing sample data says what is kept', async () => {
  const context = await createTestContext();
  await generateSampleData(context);
  await seedJob(context, { clientId: (await readRows(context, clients))[0].id });

  await openSetting(context, 'Remove sample data');

  expect(
    await screen.findByText(/1 sample client or chemical is kept.*Clients: 7/),
  ).toBeOnTheScreen();
});
