import { screen } from '@testing-library/react-native';
import { clients } from '../../src/storage/schema';
import { TEST_TODAY } from '../fakes/FakeClock';
import { buildClientCsv } from '../support/clientCsv';
import { createTestContext, type TestContext } from '../support/createTestContext';
import {
  doubleTap,
  findControl,
  openTab,
  pickOption,
  renderApp,
  tap,
  tapMenuItem,
} from '../support/renderApp';
import { readRows, seedClient } from '../support/seed';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openPicker() {
  renderApp(context);
  await openTab('Clients');
  await tap('More actions');
  await tap('Import clients');
  await tap('Choose a CSV file');
}

function chooseFile(content: string | Uint8Array) {
  context.documentExchange.setPickedBytes('clients.csv', Buffer.from(content));
  return openPicker();
}

test('the list shows the clients after an import', async () => {
  await chooseFile(buildClientCsv(2));

  await tap('Import 2 clients');

  expect(await screen.findByText('2 clients imported')).toBeOnTheScreen();
  expect(await findControl('Client 2')).toBeOnTheScreen();
});

test('a double tap imports once', async () => {
  await chooseFile(buildClientCsv(2));

  await doubleTap('Import 2 clients');

  await screen.findByText('2 clients imported');
  expect(await readRows(context, clients)).toHaveLength(2);
});

test('the preview gives the number and the reason of a faulty row', async () => {
  await chooseFile('Name,Phone\nAna,555-0101\n,555-0102');

  await tap('Faulty, 1', 'checkbox');

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText(/^No name or company/)).toBeOnTheScreen();
});

test('a file of existing clients offers no import', async () => {
  await seedClient(context, { name: 'Ana', phone: '555-0101' });

  await chooseFile('Name,Phone\nAna,555-0101');

  expect(await screen.findByText(/^Already one of your clients/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('the user maps the columns of a file without a header', async () => {
  await chooseFile('Ana,555-0101');

  await tap('Edit columns');
  await pickOption('Column 1', 'Name');
  await pickOption('Column 2', 'Phone');
  await tap('Save');
  await tap('Import 1 client');

  await screen.findByText('1 client imported');
  expect(await readRows(context, clients)).toMatchObject([{ name: 'Ana', phone: '555-0101' }]);
});

test('a column that the user maps to the notes keeps its header', async () => {
  await chooseFile('Name,Gate code\nAna,4471');

  await tap('Edit');
  await pickOption('Gate code', 'Notes');
  await tap('Save');

  expect(await screen.findByText('Gate code: 4471')).toBeOnTheScreen();
});

test('a file that is not UTF-8 gets the advice to save it as CSV UTF-8', async () => {
  await chooseFile(Buffer.from('Name\nZoé Roy', 'latin1'));

  expect(await screen.findByText(/save it as "CSV UTF-8"/)).toBeOnTheScreen();
});

test('cancelling the picker keeps the preview', async () => {
  await chooseFile(buildClientCsv(2));
  await findControl('Import 2 clients');
  context.documentExchange.pickedDocument = null;

  await tap('Choose a CSV file');

  expect(await findControl('Import 2 clients')).toBeOnTheScreen();
});

test('Cancel stops the reading of a large file without an error', async () => {
  const bytes = Buffer.from(buildClientCsv(6000));
  let finishRead;
  const pendingRead = new Promise<Uint8Array>((resolve) => (finishRead = () => resolve(bytes)));
  context.documentExchange.pickedDocument = {
    fileName: 'clients.csv',
    sizeBytes: bytes.length,
    readBytes: () => pendingRead,
  };
  await openPicker();

  await tap('Cancel');
  finishRead();

  expect(await findControl('Choose a CSV file')).toBeOnTheScreen();
  expect(screen.getByText('Bring your client list')).toBeOnTheScreen();
});

test('the menu exports the clients to the share sheet', async () => {
  await seedClient(context, { phone: '+1 555 0101' });
  renderApp(context);
  await openTab('Clients');

  await tapMenuItem('Export clients as CSV');

  const [{ fileName, bytes }] = context.documentExchange.sharedDocuments;
  expect(fileName).toBe(`clients-${TEST_TODAY}.csv`);
  expect(Buffer.from(bytes).toString()).toBe(
    "\ufeffName,Phone,Email,Address,Notes\r\nAna Ruiz,'+1 555 0101,,,",
  );
});
