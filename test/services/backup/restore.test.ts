import { readFileSync } from 'node:fs';
import { startServices } from '../../../src/services/startup';
import { TABLE_NAMES } from '../../../src/storage/allTables';
import {
  BACKUP_FILE_NAME,
  createSampleContext,
  createSeededContext,
  exportFiles,
  inspectFiles,
  readAllData,
  restoreFiles,
  TWO_PHOTOS_PER_PART,
  unzipEntries,
  zipEntries,
} from '../../support/backup';
import { createTask } from '../../support/createTask';

let target;
beforeEach(async () => {
  target = await createSeededContext(1, 'Tom Becker');
});

test('a restore replaces every table and photo with those of the backup', async () => {
  const source = await createSampleContext();

  await restoreFiles(target, await exportFiles(source));

  const restoredData = await readAllData(target);
  expect(restoredData).toEqual(await readAllData(source));
  expect(TABLE_NAMES.filter((name) => restoredData[name].length === 0)).toEqual([]);
});

test('a file exported with schemaVersion 1 restores', async () => {
  const bytes = readFileSync(`${__dirname}/schemaVersion1.zip`);

  await restoreFiles(target, [{ fileName: BACKUP_FILE_NAME, bytes }]);

  const { jobs, photoFiles } = await readAllData(target);
  expect(jobs).toHaveLength(21);
  expect(Object.keys(photoFiles)).toHaveLength(2);
});

test('inspecting a valid backup changes nothing', async () => {
  const expectedData = await readAllData(target);

  await inspectFiles(target, await exportFiles(await createSampleContext()));

  expect(await readAllData(target)).toEqual(expectedData);
});

test.each(['opening', 'checking', 'photos', 'replacing'])(
  'cancelling at step %s changes nothing',
  async (step) => {
    const files = await exportFiles(await createSeededContext());
    const expectedData = await readAllData(target);

    await expect(restoreFiles(target, files, createTask(step))).rejects.toThrow('cancelled');

    expect(await readAllData(target)).toEqual(expectedData);
  },
);

test('full storage is reported as such', async () => {
  const files = await exportFiles(await createSeededContext());
  target.photoStore.isStorageFull = true;

  await expect(restoreFiles(target, files)).rejects.toMatchObject({ code: 'storageFull' });
});

test('a photo that was missing at the export is not counted as absent', async () => {
  const source = await createSeededContext();
  source.photoStore.files.clear();

  expect(await inspectFiles(target, await exportFiles(source))).toMatchObject({
    absentPhotoCount: 0,
  });
});

test.each([
  ['deflated', (name) => [name], {}],
  ['with data descriptors and a comment', (name) => [name], { streamFiles: true, comment: 'copy' }],
  ['inside one directory', (name) => [`Sao lưu 1/${name}`], {}],
  ['with __MACOSX entries', (name) => [`__MACOSX/${name}`, `backup/${name}`], { platform: 'UNIX' }],
  ['with backslashes', (name) => [`backup/${name}`.replaceAll('/', '\\')], {}],
])(
  'a backup that was zipped again %s restores under any name',
  async (_description, listNames, options) => {
    const source = await createSeededContext();
    const [file] = await exportFiles(source);
    const entries = Object.entries(await unzipEntries(file)).flatMap(([name, content]) =>
      listNames(name).map((newName) => [newName, newName.startsWith('__') ? 'metadata' : content]),
    );
    const { bytes } = await zipEntries(Object.fromEntries(entries), options);

    await restoreFiles(target, [{ fileName: 'attachment.bin', bytes }]);

    expect(await readAllData(target)).toEqual(await readAllData(source));
  },
);

test('entries whose names leave the photo directory are never written', async () => {
  const source = await createSeededContext();
  const [file] = await exportFiles(source);
  const strayEntries = { 'photos/../../a.jpg': 'x', '/b.jpg': 'x', 'photos\\..\\c.jpg': 'x' };
  const writePhoto = jest.spyOn(target.photoStore, 'writePhoto');

  await restoreFiles(target, [
    await zipEntries({ ...(await unzipEntries(file)), ...strayEntries }),
  ]);

  expect(writePhoto).toHaveBeenCalledTimes(2);
  expect(await readAllData(target)).toEqual(await readAllData(source));
});

describe('a backup in three parts', () => {
  let source, first, second, third;
  beforeEach(async () => {
    source = await createSeededContext(5);
    [first, second, third] = await exportFiles(source, TWO_PHOTOS_PER_PART);
  });

  test('restores in any order, also when a part is picked twice', async () => {
    await restoreFiles(target, [third, first, second, second]);

    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  test('names a missing later part and counts its photos', async () => {
    expect(await inspectFiles(target, [first, third])).toMatchObject({
      missingPartNames: ['backup-20270315-0900-2.zip'],
      absentPhotoCount: 2,
    });
  });

  test('is refused without its first part, which is named', async () => {
    await expect(inspectFiles(target, [second, third])).rejects.toMatchObject({
      code: 'firstPartMissing',
      fileName: BACKUP_FILE_NAME,
    });
  });

  test('is refused with a part of another backup, which is named', async () => {
    const [, { bytes }] = await exportFiles(source, TWO_PHOTOS_PER_PART);

    await expect(
      inspectFiles(target, [first, { fileName: 'other.zip', bytes }, third]),
    ).rejects.toMatchObject({ code: 'foreignPart', fileName: 'other.zip' });
  });
});

describe('start-up', () => {
  test.each([
    ['2027-03-16T08:59', 1],
    ['2027-03-16T09:01', 0],
  ])('at %s leaves %i exports from 09:00 the day before', async (now, expectedCount) => {
    await exportFiles(target);
    target.clock.setNow(now);

    await startServices(target, target.i18n);

    expect(target.backupStore.exports.size).toBe(expectedCount);
  });

  test.each([
    ['backupStore', 'deleteExportsBefore'],
    ['backupStore', 'deleteImports'],
    ['photoStore', 'listDirectories'],
  ])('succeeds when %s.%s fails', async (storeName, methodName) => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(target[storeName], methodName).mockRejectedValue(new Error('EIO'));

    await expect(startServices(target, target.i18n)).resolves.toHaveProperty('database');
  });
});
