import type { WritableFile } from '../../device/BackupStore';
import { buildPhotoPath } from '../../domain/photoPath';
import type { ServiceContext } from '../context';
import { buildPhotoEntryName } from './format';
import type { PartPlan } from './partPlan';
import type { ExportPlan } from './planExport';
import { buildPhotoProgress, runTask, type Task } from '../task';
import { createZipWriter } from './zip/writeZip';

/** A complete ZIP file in the cache, ready to be shared or saved. */
export interface WrittenPart extends PartPlan {
  plan: ExportPlan;
  file: WritableFile;
  /** The photos of this part that could not be read, and that the file therefore lacks. */
  unreadablePhotoCount: number;
}

/** Writes one part with one photo in memory at a time. A failure or cancellation leaves no file. */
export function writePart(
  context: ServiceContext,
  plan: ExportPlan,
  part: PartPlan,
  task: Task,
): Promise<WrittenPart> {
  const { backupStore, photoStore } = context;
  const exportTime = new Date(plan.exportedAt);

  return runTask(context, task, async (reportProgress) => {
    // Earlier parts of this export stay, because a receiving app may still be reading them.
    if (part.partNumber === 1) await backupStore.deleteExportsBefore(exportTime);
    const file = await backupStore.createExport(part.fileName, part.sizeBytes);
    try {
      const writer = createZipWriter(file, exportTime);
      let unreadablePhotoCount = 0;
      await reportProgress({ step: 'writing', fraction: 0 });
      await writer.addEntry(part.document.name, part.document.content);
      for (const [index, { filePath }] of part.photos.entries()) {
        await reportProgress(buildPhotoProgress(index, part.photos.length));
        const path = buildPhotoPath(plan.photoDirectory, filePath);
        const content = await photoStore.readPhoto(path).catch(() => null);
        if (content) await writer.addEntry(buildPhotoEntryName(filePath), content);
        else unreadablePhotoCount += 1;
      }
      await writer.writeDirectory();
      await reportProgress({ step: 'finishing', fraction: 1 });
      return { ...part, plan, file, unreadablePhotoCount };
    } catch (error) {
      await file.delete().catch(console.warn);
      throw error;
    }
  });
}
