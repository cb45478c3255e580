import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoDocumentExchange } from '../../src/device/expo/documentExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName) {
  await expoDocumentExchange.shareDocument({
    fileName,
    mimeType: 'text/csv',
    bytes: Uint8Array.of(65),
  });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a shared file outlives the share sheet', async () => {
  const file = await shareFile('jobs.csv');

  expect(await file.text()).toBe('A');
});

test('the next share deletes the previous file', async () => {
  const previousFile = await shareFile('jobs.csv');

  await shareFile('expenses.csv');

  expect(previousFile.exists).toBe(false);
});

test('pickDocument returns null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentExchange.pickDocument()).toBeNull();
});

test('reading a picked document deletes its cached copy', async () => {
  const cachedCopy = new File(Paths.cache, 'picked.csv');
  cachedCopy.create();
  cachedCopy.write('AB');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'clients.csv' }],
  });

  const document = await expoDocumentExchange.pickDocument();

  expect([...(await document.readBytes())]).toEqual([65, 66]);
  expect(cachedCopy.exists).toBe(false);
});
