import { screen } from '@testing-library/react-native';
import {
  createSampleContext,
  createSeededContext,
  readAllData,
  zipEntries,
} from '../support/backup';
import { createTestContext } from '../support/createTestContext';
import { openTab, renderApp, tap } from '../support/renderApp';

test('check 8: export, wipe and restore brings back all records and both photos', async () => {
  const source = await createSampleContext();
  renderApp(source);
  await openTab('Settings');
  await tap('Export backup');
  await tap('Share');
  await tap('Done');
  screen.unmount();

  const wiped = await createTestContext();
  wiped.backupStore.pickedFiles = source.backupStore.sharedFiles;
  renderApp(wiped);
  await openTab('Settings');
  await tap('Restore backup');
  await tap('Replace all data');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(await readAllData(wiped)).toEqual(await readAllData(source));
  expect(wiped.photoStore.files.size).toBe(2);
});

test('check 9: a random ZIP shows "Not a valid backup" and changes nothing', async () => {
  const context = await createSeededContext();
  const expectedData = await readAllData(context);
  context.backupStore.pickedFiles = [await zipEntries({ 'notes.txt': 'text' })];
  renderApp(context);

  await openTab('Settings');
  await tap('Restore backup');

  expect(await screen.findByText('Not a valid backup')).toBeOnTheScreen();
  expect(screen.getByText(/has no Pestfolio data/)).toBeOnTheScreen();
  expect(await readAllData(context)).toEqual(expectedData);
});
