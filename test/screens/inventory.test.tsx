import { screen } from '@testing-library/react-native';
import { toMicro } from '../../src/domain/quantity';
import { chemicals } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import {
  fillField,
  findControl,
  openTab,
  pickOption,
  renderApp,
  tap,
  tapMenuItem,
} from '../support/renderApp';
import { readRows, seedChemical } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function openFromInventory(controlName) {
  renderApp(context);
  await openTab('Inventory');
  await tap(controlName);
}

test('the form takes a cost for an amount', async () => {
  await openFromInventory('New chemical');

  await fillField('Name', 'Granules');
  await pickOption('Unit', 'lb');
  await fillField('Current stock', '10');
  await fillField('Cost', '89.58');
  await fillField('For this amount', '50');
  await tap('Save');

  expect(await screen.findByLabelText('Total value, $17.92')).toBeOnTheScreen();
});

test('saving the form unchanged keeps a negative stock', async () => {
  const chemical = await seedChemical(context, { stockMicro: toMicro(-1.125) });
  await openFromInventory('Deltamethrin 2.5%');

  await tap('Edit');
  await tap('Save');

  await findControl('Restock');
  expect(await readRows(context, chemicals)).toEqual([chemical]);
});

test.each([
  ['Restock', 'Quantity added', '+3 L'],
  ['Adjust stock', 'Counted amount', '−2 L'],
])('%s with a "%s" of 3 logs %s', async (action, label, expectedText) => {
  await seedChemical(context);
  await openFromInventory('Deltamethrin 2.5%');

  await tap(action);
  await fillField(label, '3');
  await tap('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('archiving a low chemical clears the low count', async () => {
  await seedChemical(context, { stockMicro: toMicro(1) });
  await openFromInventory('Deltamethrin 2.5%');

  await tapMenuItem('Archive');
  await tap('Back');

  expect(await screen.findByLabelText('Low stock, 0 chemicals')).toBeOnTheScreen();
});
