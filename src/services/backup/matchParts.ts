// Relates the picked files to each other and to the photo rows.
import { assertIntact, attributeErrors, BackupError } from './errors';
import {
  buildPartFileName,
  buildPhotoEntryName,
  MAX_PHOTO_BYTES,
  type DataDocument,
} from './format';
import type { Archive } from './openArchive';
import { assertEntrySize, verifyLocalHeader } from './zip/readZip';
import type { ZipEntry } from './zip/records';

export interface ArchivedPhoto {
  filePath: string;
  archive: Archive;
  entry: ZipEntry;
}

function getPartNumber({ document }: Archive): number {
  return 'partNumber' in document ? document.partNumber : 1;
}

function isFirstPart(archive: Archive): archive is Archive<DataDocument> {
  return getPartNumber(archive) === 1;
}

/** Returns the part that holds `data.json`, and checks that every other file belongs to it. */
export function requireFirstPart(archives: readonly Archive[]): Archive<DataDocument> {
  const firstPart = archives.find(isFirstPart);
  if (!firstPart) {
    const baseName = archives[0]?.document.baseName;
    throw new BackupError('firstPartMissing', 'no picked file is part 1', {
      fileName: baseName && buildPartFileName(baseName, 1),
    });
  }
  const { backupId } = firstPart.document;
  const foreignPart = archives.find(({ document }) => document.backupId !== backupId);
  if (foreignPart) {
    throw new BackupError(
      'foreignPart',
      `backupId ${foreignPart.document.backupId} is not ${backupId}`,
      {
        fileName: foreignPart.fileName,
      },
    );
  }
  return firstPart;
}

export function listMissingPartNames(
  { baseName, partCount }: DataDocument,
  archives: readonly Archive[],
): string[] {
  const pickedPartNumbers = archives.map(getPartNumber);
  return Array.from({ length: partCount }, (_, index) => index + 1)
    .filter((partNumber) => !pickedPartNumbers.includes(partNumber))
    .map((partNumber) => buildPartFileName(baseName, partNumber));
}

/**
 * Finds the entry for each of `filePaths` that the archives contain. An entry's name is only a
 * lookup key, and never becomes a path.
 */
export async function locatePhotos(
  archives: readonly Archive[],
  filePaths: readonly string[],
): Promise<ArchivedPhoto[]> {
  const filePathsByEntryName = new Map(filePaths.map((path) => [buildPhotoEntryName(path), path]));
  const photos = new Map<string, ArchivedPhoto>();

  for (const archive of archives) {
    await attributeErrors(archive.fileName, async () => {
      for (const [name, entry] of archive.entries) {
        const filePath = filePathsByEntryName.get(name);
        if (filePath) {
          assertEntrySize(entry, MAX_PHOTO_BYTES);
          assertIntact(entry.size > 0, `entry ${entry.name} is empty`);
          photos.set(filePath, { filePath, archive, entry });
        } else {
          // An unknown entry may be a photo whose name is damaged.
          await verifyLocalHeader(archive.file, entry);
        }
      }
    });
  }
  return [...photos.values()];
}
