import {
  deleteRemainingSampleRows,
  deleteSampleUsagesBeforeCount,
  listSampleJobs,
} from '../../storage/sample';
import type { JobPhoto } from '../../storage/schema';
import type { ServiceContext } from '../context';
import { deleteJobWithDependents } from '../jobs';
import { deletePhotoFiles } from '../photos';

export async function removeSampleData(context: ServiceContext): Promise<void> {
  const photos: JobPhoto[] = [];
  await context.database.runTransaction(async (db) => {
    await deleteSampleUsagesBeforeCount(db);
    for (const job of await listSampleJobs(db)) {
      photos.push(...(await deleteJobWithDependents(context, db, job)));
    }
    await deleteRemainingSampleRows(db);
  });
  await deletePhotoFiles(context, photos);
}
