import dayjs from 'dayjs';
import { getSettings } from '../../storage/settings';
import type { ServiceContext } from '../context';

export async function deleteUnusedPhotoDirectories({
  database,
  photoStore,
}: ServiceContext): Promise<void> {
  // BEGIN fails inside a transaction that could not roll back, so this reads committed data only.
  const { photoDirectory } = await database.runTransaction(getSettings);
  for (const directory of await photoStore.listDirectories()) {
    if (directory !== photoDirectory) await photoStore.deleteDirectory(directory);
  }
}

/** Deletes old exports and the files of an interrupted restore. It never rejects. */
export async function deleteStaleBackupFiles(context: ServiceContext): Promise<void> {
  const cutoff = dayjs(context.clock.getNow()).subtract(1, 'day').toDate();
  await context.backupStore.deleteExportsBefore(cutoff).catch(console.warn);
  await context.backupStore.deleteImports().catch(console.warn);
  await deleteUnusedPhotoDirectories(context).catch(console.warn);
}
