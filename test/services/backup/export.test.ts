import { sql } from 'drizzle-orm';
import { buildPartPlan, EXPORT_LIMITS, splitPhotos } from '../../../src/services/backup/partPlan';
import {
  createSeededContext,
  exportFiles,
  TWO_PHOTOS_PER_PART,
  unzipEntries,
  writeFirstPart,
} from '../../support/backup';
import { createTask } from '../../support/createTask';

test('the file is named by the local time, and holds data.json and each photo', async () => {
  const context = await createSeededContext();

  const [file] = await exportFiles(context);

  const photoNames = [...context.photoStore.files.keys()].map((path) =>
    path.replace(/.*\//, 'photos/'),
  );
  expect(file.fileName).toBe('backup-20270315-0900.zip');
  expect(Object.keys(await unzipEntries(file))).toEqual(['data.json', ...photoNames]);
});

test('photos are stored without compression', async () => {
  const [file] = await exportFiles(await createSeededContext());

  expect(Buffer.from(file.bytes).includes('Ana Ruiz photo 1')).toBe(true);
});

test('data.json has every table of the SQLite database', async () => {
  const context = await createSeededContext();
  const tableNames = await context.database.runQuery((db) =>
    db.values(sql`select name from sqlite_schema where type = 'table'`),
  );

  const [file] = await exportFiles(context);

  const { tables } = JSON.parse((await unzipEntries(file))['data.json'].toString());
  expect(Object.keys(tables).sort()).toEqual(tableNames.flat().sort());
});

test('the planned size is the size of the written file', async () => {
  const part = await writeFirstPart(await createSeededContext());

  expect(await part.file.getSize()).toBe(part.sizeBytes);
});

test('missing and empty photo files are counted, and do not stop the export', async () => {
  const context = await createSeededContext(3);
  const [missingPath, emptyPath] = context.photoStore.files.keys();
  context.photoStore.files.delete(missingPath);
  context.photoStore.files.set(emptyPath, new Uint8Array());

  const part = await writeFirstPart(context);

  expect(part.plan.missingPhotoCount).toBe(2);
  expect(part.photos).toHaveLength(1);
});

test('an unreadable photo file is counted, and does not stop the export', async () => {
  const context = await createSeededContext();
  jest.spyOn(context.photoStore, 'readPhoto').mockRejectedValueOnce(new Error('EIO'));

  expect(await writeFirstPart(context)).toMatchObject({ unreadablePhotoCount: 1 });
});

test('full storage deletes the partial file', async () => {
  const context = await createSeededContext();
  context.backupStore.capacityBytes = (await writeFirstPart(context)).sizeBytes - 1;

  await expect(writeFirstPart(context)).rejects.toMatchObject({ code: 'storageFull' });

  expect(context.backupStore.exports.size).toBe(0);
});

test.each(['photos', 'finishing'])(
  'cancelling at step %s deletes the partial file',
  async (step) => {
    const context = await createSeededContext();

    await expect(writeFirstPart(context, createTask(step))).rejects.toThrow('cancelled');

    expect(context.backupStore.exports.size).toBe(0);
  },
);

test('a new export deletes the previous one from the cache', async () => {
  const context = await createSeededContext();
  await exportFiles(context);
  context.clock.setNow('2027-03-15T10:00');

  await exportFiles(context);

  expect([...context.backupStore.exports.keys()]).toEqual(['backup-20270315-1000.zip']);
});

test('the wake lock is held during the export only', async () => {
  const context = await createSeededContext();
  const lockStates = new Set();

  await writeFirstPart(context, {
    ...createTask(),
    onProgress: () => lockStates.add(context.wakeLock.isHeld),
  });

  expect(lockStates).toEqual(new Set([true]));
  expect(context.wakeLock.isHeld).toBe(false);
});

test('an export whose data.json could not be restored is refused', async () => {
  const context = await createSeededContext();

  await expect(exportFiles(context, { maxDataBytes: 100 })).rejects.toMatchObject({
    code: 'tooManyRecords',
  });
});

describe('parts', () => {
  const buildPhotos = (length, sizeBytes) =>
    Array.from({ length }, (_, index) => ({ filePath: `${index}.jpg`, sizeBytes }));

  test('later parts are numbered from 2', async () => {
    const files = await exportFiles(await createSeededContext(5), TWO_PHOTOS_PER_PART);

    expect(files.map((file) => file.fileName)).toEqual([
      'backup-20270315-0900.zip',
      'backup-20270315-0900-2.zip',
      'backup-20270315-0900-3.zip',
    ]);
  });

  test('6 GB of photos and the largest data.json stay under 2 GiB per part', () => {
    const photos = buildPhotos(20_000, 300_000);

    const groups = splitPhotos(photos, EXPORT_LIMITS);

    const partSizes = groups.map((group, index) => {
      const document = new Uint8Array(index === 0 ? EXPORT_LIMITS.maxDataBytes : 200);
      return buildPartPlan('backup', index + 1, document, group).sizeBytes;
    });
    expect(Math.max(...partSizes)).toBeLessThan(2 ** 31);
    expect(groups).toHaveLength(3);
    expect(groups.flat()).toEqual(photos);
  });

  test('a part has at most 65,534 entries, its JSON document included', () => {
    const groups = splitPhotos(buildPhotos(65_534, 1), EXPORT_LIMITS);

    expect(groups.map((group) => group.length)).toEqual([65_533, 1]);
  });
});
