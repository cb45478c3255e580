import { savePart, sharePart } from '../../../src/services/backup/deliverPart';
import { getSettings } from '../../../src/storage/settings';
import {
  BACKUP_FILE_NAME,
  createSeededContext,
  TWO_PHOTOS_PER_PART,
  writeFirstPart,
} from '../../support/backup';
import { createTask } from '../../support/createTask';

async function getLastBackupAt(context) {
  return (await context.database.runQuery(getSettings)).lastBackupAt;
}

async function saveFirstPart(context, task = createTask()) {
  const part = await writeFirstPart(context);
  await savePart(context, part, await context.backupStore.pickDirectory(), task);
}

describe('sharePart', () => {
  test('lastBackupAt is the time of the snapshot, not of the share', async () => {
    const context = await createSeededContext();
    const snapshotTime = context.clock.getNow().toISOString();
    const part = await writeFirstPart(context);
    context.clock.setNow('2027-03-15T09:30');

    await sharePart(context, part);

    expect(await getLastBackupAt(context)).toBe(snapshotTime);
  });

  test('sharing only the first part does not set lastBackupAt', async () => {
    const context = await createSeededContext(3);

    await sharePart(context, await writeFirstPart(context, createTask(), TWO_PHOTOS_PER_PART));

    expect(await getLastBackupAt(context)).toBeNull();
  });
});

describe('savePart', () => {
  test('copies a file of several chunks and sets lastBackupAt', async () => {
    const context = await createSeededContext();
    const [path] = context.photoStore.files.keys();
    context.photoStore.files.set(path, Buffer.alloc(5_000_000, 'pattern'));

    await saveFirstPart(context);

    const { pickedDirectory, exports } = context.backupStore;
    expect(
      Buffer.compare(pickedDirectory.get(BACKUP_FILE_NAME), exports.get(BACKUP_FILE_NAME)),
    ).toBe(0);
    expect(await getLastBackupAt(context)).not.toBeNull();
  });

  test.each([
    ['keeps zero bytes', () => new Uint8Array()],
    ['drops the last byte', (bytes) => bytes.subarray(0, -1)],
    ['changes one byte', (bytes) => bytes.map((byte, index) => (index === 99 ? ~byte : byte))],
  ])('a destination that %s gives an error and keeps no copy', async (_description, transform) => {
    const context = await createSeededContext();
    context.backupStore.transformSavedBytes = transform;

    await expect(saveFirstPart(context)).rejects.toMatchObject({ code: 'saveFailed' });

    expect(context.backupStore.pickedDirectory.size).toBe(0);
    expect(await getLastBackupAt(context)).toBeNull();
  });

  test('an export that the system removed from the cache gives an error', async () => {
    const context = await createSeededContext();
    const part = await writeFirstPart(context);
    const directory = await context.backupStore.pickDirectory();
    context.backupStore.exports.clear();

    await expect(savePart(context, part, directory, createTask())).rejects.toMatchObject({
      code: 'saveFailed',
    });
  });

  test('cancelling deletes the unverified copy', async () => {
    const context = await createSeededContext();

    await expect(saveFirstPart(context, createTask('verifying'))).rejects.toThrow('cancelled');

    expect(context.backupStore.pickedDirectory.size).toBe(0);
  });
});
