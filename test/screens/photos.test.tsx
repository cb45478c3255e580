import { screen } from '@testing-library/react-native';
import { addPhoto } from '../../src/services/photos';
import { jobPhotos } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { doubleTap, findControl, renderApp, returnToForeground, tap } from '../support/renderApp';
import { readRows, seedJob } from '../support/seed';

let context, job;
beforeEach(async () => {
  context = await createTestContext();
  job = await seedJob(context);
});

async function openFromJob(controlName) {
  renderApp(context);
  await tap('Ana Ruiz');
  await tap(controlName);
}

test('the camera takes several photos in a row', async () => {
  await openFromJob('Add after photo');

  await tap('Take photo');
  await tap('Take photo');
  await tap('Done');

  expect(await findControl('After photo 2')).toBeOnTheScreen();
});

test('a double tap on the shutter takes one photo', async () => {
  await openFromJob('Add before photo');

  await doubleTap('Take photo');

  await findControl('Take photo');
  expect(await readRows(context, jobPhotos)).toHaveLength(1);
});

test('the torch button lights the torch', async () => {
  await openFromJob('Add before photo');

  await tap('Turn torch on');

  expect(screen.UNSAFE_getByType(context.camera.Viewfinder).props.isTorchOn).toBe(true);
});

test('full storage shows an error', async () => {
  context.photoStore.isStorageFull = true;
  await openFromJob('Add before photo');

  await tap('Take photo');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('the camera opens on return from system settings with the permission granted', async () => {
  context.camera.permission = 'blocked';
  await openFromJob('Add before photo');
  await tap('Open settings');
  context.camera.permission = 'granted';

  await returnToForeground();

  expect(await findControl('Take photo')).toBeOnTheScreen();
});

test('a missing file shows a placeholder', async () => {
  await addPhoto(context, job.id, 'before', 'file:///capture.jpg');
  context.photoStore.files.clear();

  await openFromJob('Before photo 1');

  expect(await screen.findByLabelText('The photo file is missing')).toBeOnTheScreen();
});

test('the viewer deletes the photo that it shows', async () => {
  await addPhoto(context, job.id, 'before', 'file:///first.jpg');
  await addPhoto(context, job.id, 'after', 'file:///second.jpg');
  await openFromJob('Before photo 1');

  await tap('Next photo');
  await tap('Delete photo');
  await tap('Delete');

  await findControl('Delete photo');
  expect(await readRows(context, jobPhotos)).toMatchObject([{ kind: 'before' }]);
});
