import type { PhotoKind } from '../domain/enums';
import { buildPhotoPath } from '../domain/photoPath';
import { deleteRow, getRow, insertRow } from '../storage/rows';
import { jobPhotos, type JobPhoto } from '../storage/schema';
import { getSettings } from '../storage/settings';
import { deleteSignature } from '../storage/signatures';
import { commitChange, getTimestamp, type ServiceContext } from './context';

/** Call this after the rows are gone. A file that cannot be deleted only wastes space. */
export async function deletePhotoFiles(
  context: ServiceContext,
  photos: readonly JobPhoto[],
): Promise<void> {
  const { photoDirectory } = await context.database.runQuery(getSettings);
  for (const { filePath } of photos) {
    await context.photoStore
      .deletePhoto(buildPhotoPath(photoDirectory, filePath))
      .catch(console.warn);
  }
}

/** Writes the file before the row, so that no row ever refers to an unwritten file. */
export async function addPhoto(
  context: ServiceContext,
  jobId: string,
  kind: PhotoKind,
  captureUri: string,
): Promise<void> {
  const id = context.createId();
  const photo = { id, jobId, kind, filePath: `${id}.jpg`, takenAt: getTimestamp(context) };
  const { photoDirectory } = await context.database.runQuery(getSettings);

  await context.photoStore.savePhoto(captureUri, buildPhotoPath(photoDirectory, photo.filePath));
  try {
    await commitChange(context, async (db) => {
      await insertRow(db, jobPhotos, photo);
      await deleteSignature(db, jobId);
    });
  } catch (error) {
    await deletePhotoFiles(context, [photo]);
    throw error;
  }
}

export async function deletePhoto(context: ServiceContext, photoId: string): Promise<void> {
  const deletedPhoto = await commitChange(context, async (db) => {
    const photo = await getRow(db, jobPhotos, photoId);
    await deleteRow(db, jobPhotos, photoId);
    await deleteSignature(db, photo.jobId);
    return photo;
  });
  await deletePhotoFiles(context, [deletedPhoto]);
}
