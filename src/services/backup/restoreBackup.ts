import { buildPhotoPath } from '../../domain/photoPath';
import { replaceAllTables } from '../../storage/allTables';
import type { ServiceContext } from '../context';
import { deleteUnusedPhotoDirectories } from './cleanup';
import { attributeErrors } from './errors';
import { MAX_PHOTO_BYTES } from './format';
import type { InspectedBackup } from './inspectBackup';
import { buildPhotoProgress, runTask, type ProgressReporter, type Task } from '../task';
import { readZipEntry } from './zip/readZip';

async function extractPhotos(
  context: ServiceContext,
  { photos, photoDirectory }: InspectedBackup,
  reportProgress: ProgressReporter,
): Promise<void> {
  for (const [index, { archive, entry, filePath }] of photos.entries()) {
    await reportProgress(buildPhotoProgress(index, photos.length));
    const content = await attributeErrors(archive.fileName, () =>
      readZipEntry(archive.file, entry, MAX_PHOTO_BYTES),
    );
    await context.photoStore.writePhoto(buildPhotoPath(photoDirectory, filePath), content);
  }
}

/**
 * Replaces all data. One commit switches both the rows and the photo directory, so an interruption
 * at any point leaves the data wholly old or wholly new.
 */
export function restoreBackup(
  context: ServiceContext,
  backup: InspectedBackup,
  task: Task,
): Promise<void> {
  return runTask(context, task, async (reportProgress) => {
    try {
      await extractPhotos(context, backup, reportProgress);
      await context.database.runTransaction((db) =>
        replaceAllTables(db, backup.tables, (fraction) =>
          reportProgress({ step: 'replacing', fraction }),
        ),
      );
    } finally {
      // After a commit this deletes the old photos, and after a failure the extracted ones.
      await deleteUnusedPhotoDirectories(context).catch(console.warn);
    }
  });
}
