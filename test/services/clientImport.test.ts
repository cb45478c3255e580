import fc from 'fast-check';
import JSZip from 'jszip';
import { clientFormSchema } from '../../src/domain/client';
import { LANGUAGES } from '../../src/domain/language';
import {
  importClients,
  previewClientImport,
  readClientFile,
} from '../../src/services/clientImport/importClients';
import { shareClientCsv } from '../../src/services/exports/shareClientCsv';
import { listClientExportRows } from '../../src/storage/clientContacts';
import { buildClientCsv, readClientFixture } from '../support/clientCsv';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedClient } from '../support/seed';

function buildDocument(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return { fileName: 'clients.csv', sizeBytes: bytes.length, readBytes: async () => bytes };
}

async function importFile(context: TestContext, content: string | Uint8Array, options = {}) {
  const table = await readClientFile(buildDocument(content), options);
  return importClients(context, await previewClientImport(context, table, options), options);
}

function readClients(context: TestContext) {
  return context.database.runQuery(listClientExportRows);
}

describe('export followed by import', () => {
  async function expectRoundTrip(clients, language = 'en') {
    const source = await createTestContext({ languageCodes: [language], regionCode: null });
    const target = await createTestContext();
    for (const client of clients) await seedClient(source, client);

    await shareClientCsv(source);
    await importFile(target, source.documentExchange.sharedDocuments[0].bytes);

    expect(await readClients(target)).toEqual(await readClients(source));
  }

  test.each(LANGUAGES)('gives the same clients from an app in %s', (language) =>
    expectRoundTrip(
      [
        { name: '=SUM(A1)', phone: '+84 91 234 5678', notes: '- gate "B"; left\n\n- dog, large' },
        { name: "'=quoted", phone: '0412345678', email: 'ana@example.com' },
        { name: 'Café 山田', phone: '555-0100 / 555-0101', address: '1 Elm St,Austin' },
        { name: 'Café 山田', phone: '555-0100 / 555-0101', address: '2 Oak St' },
        { name: 'Ana Ruiz' },
        { name: 'Ana Ruiz' },
        { name: 'Total' },
      ],
      language,
    ),
  );

  test('gives the same clients for any text that the form accepts', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aé0 ,;|"\'=+-@') });
    const name = text.filter((value) => value.trim() !== '');
    const client = fc
      .record({ name, phone: text, email: fc.emailAddress(), address: text, notes: text })
      .map((values) => clientFormSchema.parse(values));
    const clients = fc.uniqueArray(client, { minLength: 20, selector: ({ email }) => email });

    return fc.assert(fc.asyncProperty(clients, expectRoundTrip), { numRuns: 10 });
  });
});

describe('importClients', () => {
  test.each(['google', 'jobber', 'gorilladesk', 'home-made'])(
    'a second import of the %s fixture adds nothing',
    async (name) => {
      const context = await createTestContext();
      const clientCount = await importFile(context, readClientFixture(name));

      expect(await importFile(context, readClientFixture(name))).toBe(0);
      expect(await readClients(context)).toHaveLength(clientCount);
    },
  );

  test('a second import adds nothing when rows overlap or lack details', async () => {
    const context = await createTestContext();
    const text = 'Name,Phone,Email\nAna,1,a@b.co\nAna,2,a@b.co\nAna,2\nAna\nAna\nBo,none,invalid';

    expect(await importFile(context, text)).toBe(4);
    expect(await importFile(context, text)).toBe(0);
  });

  test('labels the values that move to the notes', async () => {
    const context = await createTestContext();

    await importFile(context, readClientFixture('gorilladesk'));

    const [client] = await readClients(context);
    expect(client.notes).toBe('Email: ruiz@example.org\nBilling address: PO Box 7');
  });

  test('a failure in a later batch saves no client', async () => {
    const context = await createTestContext();
    let idCount = 0;
    context.createId = () => String(Math.min(++idCount, 1200));

    await expect(importFile(context, buildClientCsv(1500))).rejects.toThrow('UNIQUE');
    expect(await readClients(context)).toEqual([]);
  });

  test.each(['reading', 'checking', 'saving'])(
    'an abort while %s saves no client',
    async (phase) => {
      const context = await createTestContext();
      const controller = new AbortController();
      const onProgress = (progress) => progress.phase === phase && controller.abort();

      await expect(
        importFile(context, buildClientCsv(6000), { signal: controller.signal, onProgress }),
      ).rejects.toThrow(`aborted in phase ${phase}`);
      expect(await readClients(context)).toEqual([]);
    },
  );
});

describe('readClientFile', () => {
  test.each([
    ['Windows-1252 text', 'notCsv', Buffer.from('Name\nZoé', 'latin1')],
    ['UTF-16 text', 'notCsv', Buffer.from('Name\nAna', 'utf16le')],
    ['one very long line', 'notCsv', 'x'.repeat(300_000)],
    ['thousands of columns', 'notCsv', 'x,'.repeat(2000)],
    ['an empty file', 'empty', ''],
    ['a header without rows', 'empty', 'Name,Phone\n,\n'],
    ['50,001 rows', 'tooManyRows', buildClientCsv(50_001)],
  ])('refuses %s as %s', async (_description, code, content) => {
    await expect(readClientFile(buildDocument(content))).rejects.toMatchObject({ code });
  });

  test('accepts 50,000 rows', async () => {
    const table = await readClientFile(buildDocument(buildClientCsv(50_000)));

    expect(table.rows).toHaveLength(50_000);
  });

  test('refuses a workbook', async () => {
    const archive = new JSZip().file('xl/workbook.xml', '<workbook/>');
    const document = buildDocument(await archive.generateAsync({ type: 'uint8array' }));

    await expect(readClientFile(document)).rejects.toMatchObject({ code: 'notCsv' });
  });

  test('refuses more than 20 MB without reading it', async () => {
    const document = { fileName: 'a.csv', sizeBytes: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };

    await expect(readClientFile(document)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(document.readBytes).not.toHaveBeenCalled();
  });

  test('names the row of an unclosed quote', async () => {
    await expect(readClientFile(buildDocument('Name\nAna\n"Bo\nCy'))).rejects.toMatchObject({
      code: 'malformedQuote',
      rowNumber: 3,
    });
  });
});
