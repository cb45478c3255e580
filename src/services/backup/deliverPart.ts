// Moves a written part off the phone.
import { Buffer } from 'buffer';
import type { PickedDirectory, ReadableFile } from '../../device/BackupStore';
import { updateSettingsRow } from '../../storage/settings';
import type { ServiceContext } from '../context';
import { BackupError } from './errors';
import { CancelledError, runTask, type ProgressReporter, type Task } from '../task';
import type { WrittenPart } from './writePart';

const CHUNK_BYTES = 2 * 1024 * 1024;

/** The last part completes the export, which is dated by its snapshot. */
async function recordDelivery(
  context: ServiceContext,
  { plan, partNumber }: WrittenPart,
): Promise<void> {
  if (partNumber < plan.parts.length) return;
  await context.database.runTransaction((db) =>
    updateSettingsRow(db, { lastBackupAt: plan.exportedAt }),
  );
}

export async function sharePart(context: ServiceContext, part: WrittenPart): Promise<void> {
  await context.backupStore.shareExport(part.fileName);
  await recordDelivery(context, part);
}

async function visitChunks(
  file: ReadableFile,
  visit: (chunk: Uint8Array, offset: number, fraction: number) => Promise<void>,
): Promise<void> {
  const sizeBytes = await file.getSize();
  // The system may clear the cache when storage is low.
  if (sizeBytes === 0) throw new Error('the exported file is no longer in the cache');
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    await visit(await file.readBytes(offset, CHUNK_BYTES), offset, offset / sizeBytes);
  }
}

/** Reads the copy back, because some destinations drop bytes without an error. */
async function copyAndVerify(
  { file, fileName }: WrittenPart,
  directory: PickedDirectory,
  reportProgress: ProgressReporter,
): Promise<void> {
  const copy = await directory.createFile(fileName);
  try {
    await visitChunks(file, async (chunk, _offset, fraction) => {
      await reportProgress({ step: 'copying', fraction });
      await copy.appendBytes(chunk);
    });
    await visitChunks(file, async (chunk, offset, fraction) => {
      await reportProgress({ step: 'verifying', fraction });
      if (Buffer.compare(chunk, await copy.readBytes(offset, CHUNK_BYTES)) !== 0) {
        throw new Error(`the copy differs in the chunk at offset ${offset}`);
      }
    });
  } catch (error) {
    await copy.delete().catch(console.warn);
    throw error;
  }
}

/** Copies a part into `directory`. A failure or cancellation leaves no copy. */
export async function savePart(
  context: ServiceContext,
  part: WrittenPart,
  directory: PickedDirectory,
  task: Task,
): Promise<void> {
  try {
    await runTask(context, task, (reportProgress) =>
      copyAndVerify(part, directory, reportProgress),
    );
  } catch (cause) {
    if (cause instanceof CancelledError) throw cause;
    throw new BackupError('saveFailed', `${part.fileName} was not saved`, { cause });
  }
  await recordDelivery(context, part);
}
