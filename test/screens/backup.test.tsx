import { act, screen, waitFor } from '@testing-library/react-native';
import { updatePreferences } from '../../src/services/settings';
import { DARK_COLORS } from '../../src/theme/colors';
import {
  BACKUP_FILE_NAME,
  createSeededContext,
  exportFiles,
  readAllData,
  TWO_PHOTOS_PER_PART,
} from '../support/backup';
import { createTestContext } from '../support/createTestContext';
import { findControl, openTab, renderApp, tap } from '../support/renderApp';
import { seedChemical, seedClient } from '../support/seed';

const REMINDER = 'Your latest changes are only on this phone.';

async function openSettings(context) {
  renderApp(context);
  await openTab('Settings');
}

async function startExport(context) {
  await openSettings(context);
  await tap('Export backup');
}

async function startRestore(context, files) {
  context.backupStore.pickedFiles = files;
  await openSettings(context);
  await tap('Restore backup');
}

/** Each of the two photos reports a size that fills a part. */
async function createTwoPartContext() {
  const context = await createSeededContext();
  jest.spyOn(context.photoStore, 'getPhotoSize').mockResolvedValue(1.5e9);
  return context;
}

describe('export', () => {
  test('an old export is marked until the changed data is exported', async () => {
    const context = await createSeededContext();
    await exportFiles(context);
    context.clock.setNow('2027-04-01T09:00');
    await seedClient(context);
    await openSettings(context);
    expect(await screen.findByText('Last exported Mar 15')).toBeOnTheScreen();
    expect(screen.getByText(REMINDER)).toBeOnTheScreen();

    await tap('Export backup');
    await tap('Share');
    await tap('Done');

    expect(await screen.findByText('Last exported Apr 1')).toBeOnTheScreen();
    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('a backup that is neither shared nor saved does not count as exported', async () => {
    await startExport(await createSeededContext());
    await findControl('Share');

    await tap('Close');

    expect(await screen.findByText('Not exported yet')).toBeOnTheScreen();
  });

  test('the result says how many photos were missing', async () => {
    const context = await createSeededContext();
    context.photoStore.files.clear();

    await startExport(context);

    expect(await screen.findByText(/^2 photos are missing/)).toBeOnTheScreen();
  });

  test('Cancel stops the export and deletes the partial file', async () => {
    const context = await createSeededContext();
    let resolveRead;
    jest
      .spyOn(context.photoStore, 'readPhoto')
      .mockReturnValue(new Promise((resolve) => (resolveRead = resolve)));
    await startExport(context);
    await screen.findByText('Photo 1 of 2');

    await tap('Cancel');
    await act(async () => resolveRead(Uint8Array.of(1)));

    await findControl('Export backup');
    expect(context.backupStore.exports.size).toBe(0);
  });

  test('full storage shows an error', async () => {
    const context = await createSeededContext();
    context.backupStore.capacityBytes = 0;

    await startExport(context);

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  test('Save to folder confirms the copy and frees the cache', async () => {
    const context = await createSeededContext();
    await startExport(context);

    await tap('Save to folder');

    expect(await screen.findByText(/^Saved to the folder/)).toBeOnTheScreen();
    expect([...context.backupStore.pickedDirectory.keys()]).toEqual([BACKUP_FILE_NAME]);
    expect(context.backupStore.exports.size).toBe(0);
  });

  test('after a failed save, the same file can be shared', async () => {
    const context = await createSeededContext();
    context.backupStore.transformSavedBytes = () => new Uint8Array();
    await startExport(context);
    await tap('Save to folder');
    await screen.findByText(/could not be saved/);

    await tap('OK');
    await tap('Share');

    expect(context.backupStore.sharedFiles).toHaveLength(1);
  });

  test('the next part is written only after the first is shared', async () => {
    const context = await createTwoPartContext();
    await startExport(context);
    await screen.findByText('Part 1 of 2 ready');
    expect(context.backupStore.exports.size).toBe(1);
    expect(screen.queryByText('Next part')).toBeNull();

    await tap('Share');
    await tap('Next part');

    expect(await screen.findByText('backup-20270315-0900-2.zip')).toBeOnTheScreen();
  });

  test('closing between parts asks first, and the export can continue', async () => {
    await startExport(await createTwoPartContext());
    await tap('Share');
    await findControl('Next part');

    await tap('Close');
    await tap('Keep going');

    expect(await findControl('Next part')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test("the confirmation shows the backup's date and counts beside the current ones", async () => {
    await startRestore(await createTestContext(), await exportFiles(await createSeededContext()));

    expect(await screen.findByText('Replace all data?')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Date: None on this phone, Mar 15\s09:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 0 on this phone, 2 in the backup')).toBeOnTheScreen();
  });

  test('the confirmation names a missing part and counts its photos', async () => {
    const [firstPart] = await exportFiles(await createSeededContext(3), TWO_PHOTOS_PER_PART);

    await startRestore(await createTestContext(), [firstPart]);

    expect(await screen.findByText(/^1 exported photo is not in the files/)).toBeOnTheScreen();
    expect(screen.getByText(/backup-20270315-0900-2\.zip/)).toBeOnTheScreen();
  });

  test('declining changes nothing and deletes the imported copy', async () => {
    const context = await createSeededContext(1, 'Tom Becker');
    const expectedData = await readAllData(context);
    await startRestore(context, await exportFiles(await createSeededContext()));
    await screen.findByText('Replace all data?');

    await tap('Cancel');

    await waitFor(() => expect(context.backupStore.imports.size).toBe(0));
    expect(await readAllData(context)).toEqual(expectedData);
  });

  test('the job list, the theme and the badge update without a restart', async () => {
    const source = await createSeededContext();
    await seedChemical(source, { stockMicro: 1 });
    await updatePreferences(source, { theme: 'dark' });
    await startRestore(await createSeededContext(1, 'Tom Becker'), await exportFiles(source));

    await tap('Replace all data');
    await screen.findByText('Backup restored');
    await openTab('Jobs');

    expect(await screen.findByText('Ana Ruiz')).toHaveStyle({ color: DARK_COLORS.text });
    expect(screen.queryByText('Tom Becker')).toBeNull();
    expect(screen.getByLabelText('Inventory, 1 chemical low')).toBeOnTheScreen();
  });

  test('the language updates without a restart', async () => {
    const source = await createTestContext({ languageCodes: ['ja'] });
    await startRestore(await createTestContext(), await exportFiles(source));

    await tap('Replace all data');

    expect(await screen.findByText(source.i18n.t('backup.restored'))).toBeOnTheScreen();
    expect(screen.getByText(/3月15日/)).toBeOnTheScreen();
  });
});
