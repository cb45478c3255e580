import { buildPhotoPath } from '../../domain/photoPath';
import { listAllPhotos } from '../../storage/photos';
import type { JobPhoto } from '../../storage/schema';
import { getSettings } from '../../storage/settings';
import { getTimestamp, type ServiceContext } from '../context';
import { encodeTables } from './encodeTables';
import { BackupError } from './errors';
import { buildBaseName, encodeDataDocument, encodePartDocument } from './format';
import {
  buildPartPlan,
  EXPORT_LIMITS,
  splitPhotos,
  type ExportLimits,
  type PartPlan,
  type PhotoFile,
} from './partPlan';
import { runTask, type ProgressReporter, type Task } from '../task';

export interface ExportPlan {
  exportedAt: string;
  photoDirectory: string;
  missingPhotoCount: number;
  parts: [PartPlan, ...PartPlan[]];
}

async function measurePhotos(
  context: ServiceContext,
  photoDirectory: string,
  rows: readonly JobPhoto[],
  reportProgress: ProgressReporter,
): Promise<{ photos: PhotoFile[]; missingPhotos: string[] }> {
  const photos: PhotoFile[] = [];
  const missingPhotos: string[] = [];
  for (const [index, { filePath }] of rows.entries()) {
    await reportProgress({ step: 'measuring', fraction: index / rows.length });
    const sizeBytes = await context.photoStore.getPhotoSize(
      buildPhotoPath(photoDirectory, filePath),
    );
    // An empty file holds no photo, so it counts as missing.
    if (sizeBytes) photos.push({ filePath, sizeBytes });
    else missingPhotos.push(filePath);
  }
  return { photos, missingPhotos };
}

/** Takes a consistent snapshot of every table, and assigns each photo to a part. */
export function planExport(
  context: ServiceContext,
  task: Task,
  limits: ExportLimits = EXPORT_LIMITS,
): Promise<ExportPlan> {
  return runTask(context, task, async (reportProgress) => {
    const { exportedAt, photoDirectory, photoRows, tableChunks } =
      await context.database.runTransaction(async (db) => ({
        exportedAt: getTimestamp(context),
        photoDirectory: (await getSettings(db)).photoDirectory,
        photoRows: await listAllPhotos(db),
        tableChunks: await encodeTables(db, reportProgress),
      }));
    const { photos, missingPhotos } = await measurePhotos(
      context,
      photoDirectory,
      photoRows,
      reportProgress,
    );
    const [firstGroup, ...laterGroups] = splitPhotos(photos, limits);

    const baseName = buildBaseName(exportedAt);
    const identity = { backupId: context.createId(), baseName };
    const data = encodeDataDocument(
      {
        ...identity,
        exportedAt,
        partCount: laterGroups.length + 1,
        missingPhotos,
      },
      tableChunks,
    );
    if (data.length > limits.maxDataBytes) {
      throw new BackupError(
        'tooManyRecords',
        `data.json of ${data.length} bytes exceeds maxDataBytes`,
      );
    }

    const laterParts = laterGroups.map((group, index) => {
      const partNumber = index + 2;
      return buildPartPlan(
        baseName,
        partNumber,
        encodePartDocument({ ...identity, partNumber }),
        group,
      );
    });
    return {
      exportedAt,
      photoDirectory,
      missingPhotoCount: missingPhotos.length,
      parts: [buildPartPlan(baseName, 1, data, firstGroup), ...laterParts],
    };
  });
}
