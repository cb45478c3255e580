import { addPhoto, deletePhoto } from '../../src/services/photos';
import { jobPhotos } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { readRows, seedJob } from '../support/seed';

const CAPTURE_URI = 'file:///cache/capture.jpg';

test('addPhoto on full storage leaves no row', async () => {
  const context = await createTestContext();
  const job = await seedJob(context);
  context.photoStore.isStorageFull = true;

  await expect(addPhoto(context, job.id, 'before', CAPTURE_URI)).rejects.toMatchObject({
    code: 'storageFull',
  });

  expect(await readRows(context, jobPhotos)).toEqual([]);
});

test('addPhoto deletes the file when the row cannot be inserted', async () => {
  const context = await createTestContext();

  await expect(addPhoto(context, 'unknown', 'before', CAPTURE_URI)).rejects.toThrow('FOREIGN KEY');

  expect(context.photoStore.files.size).toBe(0);
});

test('deletePhoto deletes the file', async () => {
  const context = await createTestContext();
  await addPhoto(context, (await seedJob(context)).id, 'before', CAPTURE_URI);
  const [photo] = await readRows(context, jobPhotos);

  await deletePhoto(context, photo.id);

  expect(context.photoStore.files.size).toBe(0);
});
