import { MAX_DATA_BYTES, MAX_PHOTO_BYTES } from '../../../src/services/backup/format';
import { inspectBackup } from '../../../src/services/backup/inspectBackup';
import {
  BACKUP_FILE_NAME,
  createSampleContext,
  createSeededContext,
  editDocument,
  exportFiles,
  inspectFiles,
  readAllData,
  restoreFiles,
  unzipEntries,
  zipEntries,
} from '../../support/backup';
import { createTask } from '../../support/createTask';

/** The uncompressed size precedes the name by this many bytes in a central directory record. */
const SIZE_TO_NAME_BYTES = 22;

let validFile, entries, photoName, target, expectedData;
beforeAll(async () => {
  [validFile] = await exportFiles(await createSampleContext());
  entries = await unzipEntries(validFile);
  photoName = Object.keys(entries)[1];
  target = await createSeededContext(1, 'Tom Becker');
  expectedData = await readAllData(target);
});

/** By default the refusal must come from the validation, before the user is asked. */
async function expectRefusal(file, code, run = inspectFiles) {
  await expect(run(target, [file])).rejects.toMatchObject({ code, fileName: BACKUP_FILE_NAME });
  expect(await readAllData(target)).toEqual(expectedData);
}

function declareEntrySize(file, entryName, sizeBytes) {
  const bytes = Buffer.from(file.bytes);
  bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(entryName) - SIZE_TO_NAME_BYTES);
  return { ...file, bytes };
}

test.each([
  ['an empty file', 'notZip', () => ({ ...validFile, bytes: new Uint8Array() })],
  ['a text file', 'notZip', () => ({ ...validFile, bytes: Buffer.alloc(100, 'text') })],
  ['an empty ZIP', 'noData', () => zipEntries({})],
  ['a ZIP without data.json', 'noData', () => zipEntries({ 'notes.txt': 'text' })],
  ["another app's data.json", 'noData', () => zipEntries({ 'data.json': '{"items":[]}' })],
  ['a data.json that is not JSON', 'damaged', () => zipEntries({ 'data.json': '{"schemaV' })],
  [
    'a truncated backup',
    'damaged',
    () => ({ ...validFile, bytes: validFile.bytes.subarray(0, 999) }),
  ],
  [
    'a newer schemaVersion',
    'newerVersion',
    () => zipEntries({ 'data.json': '{"schemaVersion":999}' }),
  ],
])('%s is refused as %s', async (_description, code, buildFile) => {
  await expectRefusal(await buildFile(), code);
});

test('a changed byte of a photo fails its CRC check', async () => {
  const bytes = Buffer.from(validFile.bytes);
  bytes[bytes.indexOf('Ana Ruiz photo 1')] ^= 1;

  await expectRefusal({ ...validFile, bytes }, 'damaged', restoreFiles);
});

test.each([
  ['a missing table', ({ tables }) => delete tables.expenses],
  ['no settings row', ({ tables }) => tables.settings.pop()],
  ['a duplicate ID', ({ tables }) => tables.clients.push(tables.clients[0])],
  [
    'a duplicate filePath',
    ({ tables }) => tables.jobPhotos.push({ ...tables.jobPhotos[0], id: 'x' }),
  ],
  ['a row that is not an object', ({ tables }) => tables.jobs.push(null)],
  ['a lost payment', ({ tables }) => tables.payments.pop()],
  ['a lost stock adjustment', ({ tables }) => tables.stockAdjustments.pop()],
])('a backup with %s is damaged', async (_description, edit) => {
  await expectRefusal(await editDocument(validFile, edit), 'damaged');
});

test.each([
  ['clients', { name: null }],
  ['clients', { phone: undefined }],
  ['jobs', { clientId: 'unknown' }],
  ['jobs', { status: 'done' }],
  ['jobs', { priceMinor: '20000' }],
  ['jobs', { priceMinor: 99_999.5 }],
  ['jobs', { status: 'completed', completedDate: null }],
  ['jobs', { scheduledDate: '2026-02-30' }],
  ['jobs', { scheduledTime: '25:00' }],
  ['jobs', { startedAt: '2027-03-15T09:00Z' }],
  ['jobSeries', { lastOccurrenceIndex: -1 }],
  ['jobSeries', { anchorIndex: 1e15 }],
  ['jobSignatures', { pathData: 'M10 10L' }],
  ['chemicals', { mixRateUnit: 'kg' }],
  ['chemicals', { costQuantityMicro: 0 }],
  ['chemicalUsages', { mixRateMicro: 1, mixRateUnit: null }],
  ['expenses', { amountMinor: -1 }],
  ['pestTypes', { builtInKey: 'fuel' }],
  ['settings', { language: 'de' }],
  ['jobRecords', { reportNumber: 1 }],
  ...['../a.jpg', '..', '/a.jpg', 'a/b.jpg', 'a\\b.jpg', 'a%2f..', ''].map((filePath) => [
    'jobPhotos',
    { filePath },
  ]),
])('a row of %s with %j is damaged', async (tableName, changes) => {
  const file = await editDocument(validFile, ({ tables }) =>
    Object.assign(tables[tableName][0], changes),
  );

  await expectRefusal(file, 'damaged');
});

test('a usage whose unit cannot convert to the stock unit is damaged', async () => {
  const file = await editDocument(validFile, ({ tables }) => {
    tables.chemicalUsages.find((usage) => usage.enteredUnit === 'g').enteredUnit = 'L';
  });

  await expectRefusal(file, 'damaged');
});

test('two visits with the same occurrenceIndex in one series are damaged', async () => {
  const file = await editDocument(validFile, ({ tables }) => {
    tables.jobs.push({ ...tables.jobs.find((job) => job.seriesId), id: 'copy', paidMinor: 0 });
  });

  await expectRefusal(file, 'damaged');
});

test('a picked file that cannot be copied is unreadable', async () => {
  const picked = { fileName: 'cloud.zip', importFile: () => Promise.reject(new Error('EIO')) };

  await expect(inspectBackup(target, [picked], createTask())).rejects.toMatchObject({
    code: 'unreadable',
    fileName: 'cloud.zip',
  });
});

test('every column that holds a date or a time refuses other text', async () => {
  const { tables } = JSON.parse(entries['data.json'].toString());
  const dateColumns = Object.entries(tables).flatMap(([tableName, rows]) =>
    Object.keys(rows[0])
      .filter((column) => rows.some((row) => /^(\d{4}-\d\d-\d\d|\d\d:\d\d)/.test(row[column])))
      .map((column) => [tableName, column]),
  );
  expect(dateColumns).toContainEqual(['jobSignatures', 'signedAt']);

  for (const [tableName, column] of dateColumns) {
    const file = await editDocument(validFile, (document) => {
      document.tables[tableName][0][column] = 'soon';
    });
    await expectRefusal(file, 'damaged');
  }
});

describe('size limits', () => {
  test('a data.json that declares more than its limit is refused', async () => {
    await expectRefusal(declareEntrySize(validFile, 'data.json', MAX_DATA_BYTES + 1), 'tooLarge');
  });

  test('a photo over its limit is refused', async () => {
    const file = await zipEntries(
      { ...entries, [photoName]: new Uint8Array(MAX_PHOTO_BYTES + 1) },
      { compression: 'STORE' },
    );

    await expectRefusal(file, 'tooLarge');
  });

  test('decompression stops once an entry exceeds the size that it declares', async () => {
    const file = await zipEntries({ ...entries, [photoName]: new Uint8Array(MAX_PHOTO_BYTES + 1) });

    await expect(
      restoreFiles(target, [declareEntrySize(file, photoName, 10)]),
    ).rejects.toMatchObject({
      code: 'damaged',
      cause: { message: 'content exceeds declaredSize 10' },
    });
  });
});
