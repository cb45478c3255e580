import fc from 'fast-check';
import JSZip from 'jszip';
import { clientFormSchema } from '../../src/domain/client';
import { LANGUAGES } from '../../src/domain/language';
import { exportClients } from '../../src/services/exports/exportClients';
import { readClientFile } from '../../src/services/importClients';
import { CancelledError } from '../../src/services/task';
import { listClientExportRows } from '../../src/storage/clientContacts';
import { buildClientCsv, buildDocument, importFile, readClientFixture } from '../support/clientCsv';
import { createTask } from '../support/createTask';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedClient } from '../support/seed';

function readDocument(document) {
  return readClientFile(document, createTask());
}

function readClients(context: TestContext) {
  return context.database.runQuery(listClientExportRows);
}

describe('export followed by import', () => {
  async function expectRoundTrip(clients, language = 'en') {
    const source = await createTestContext({ languageCodes: [language], regionCode: null });
    const target = await createTestContext();
    for (const client of clients) await seedClient(source, client);

    await importFile(target, (await exportClients(source, createTask())).bytes);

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

  test.each(['readingFile', 'checkingRows', 'savingClients'])(
    'a cancellation in step %s saves no client',
    async (step) => {
      const context = await createTestContext();

      await expect(importFile(context, buildClientCsv(6000), createTask(step))).rejects.toThrow(
        CancelledError,
      );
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
    await expect(readDocument(buildDocument(content))).rejects.toMatchObject({ code });
  });

  test('accepts 50,000 rows', async () => {
    const table = await readDocument(buildDocument(buildClientCsv(50_000)));

    expect(table.rows).toHaveLength(50_000);
  });

  test('refuses a workbook', async () => {
    const archive = new JSZip().file('xl/workbook.xml', '<workbook/>');
    const document = buildDocument(await archive.generateAsync({ type: 'uint8array' }));

    await expect(readDocument(document)).rejects.toMatchObject({ code: 'notCsv' });
  });

  test('refuses more than 20 MB without reading it', async () => {
    const document = { fileName: 'a.csv', sizeBytes: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };

    await expect(readDocument(document)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(document.readBytes).not.toHaveBeenCalled();
  });

  test('names the row of an unclosed quote', async () => {
    await expect(readDocument(buildDocument('Name\nAna\n"Bo\nCy'))).rejects.toMatchObject({
      code: 'malformedQuote',
      rowNumber: 3,
    });
  });
});
