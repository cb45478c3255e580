// Divides a backup into ZIP files that every unzip tool can read.
import { sumBy } from '../../domain/collections';
import {
  buildPartFileName,
  buildPhotoEntryName,
  DATA_ENTRY_NAME,
  MAX_DATA_BYTES,
  PART_ENTRY_NAME,
} from './format';
import { calculateEntrySize, EMPTY_ZIP_BYTES } from './zip/writeZip';

export interface ExportLimits {
  /** Each part is smaller than this. */
  partSizeBytes: number;
  /** Each part has fewer entries than this. */
  partEntryCount: number;
  maxDataBytes: number;
}

/** At these part limits, readers overflow or expect ZIP64, which jszip does not write. */
export const EXPORT_LIMITS: ExportLimits = {
  partSizeBytes: 2 ** 31,
  partEntryCount: 65_535,
  maxDataBytes: MAX_DATA_BYTES,
};

const MAX_PART_DOCUMENT_BYTES = 256;

export interface PhotoFile {
  filePath: string;
  sizeBytes: number;
}

export interface PartPlan {
  partNumber: number;
  fileName: string;
  sizeBytes: number;
  /** `data.json` in the first part, and `part.json` in the others. */
  document: { name: string; content: Uint8Array };
  photos: PhotoFile[];
}

function calculatePhotoEntrySize({ filePath, sizeBytes }: PhotoFile): number {
  return calculateEntrySize(buildPhotoEntryName(filePath), sizeBytes);
}

/** `data.json` states the part count, so the first part reserves its maximum size. */
export function splitPhotos(
  photos: readonly PhotoFile[],
  limits: ExportLimits,
): [PhotoFile[], ...PhotoFile[][]] {
  let group: PhotoFile[] = [];
  let sizeBytes = EMPTY_ZIP_BYTES + calculateEntrySize(DATA_ENTRY_NAME, limits.maxDataBytes);
  const groups: [PhotoFile[], ...PhotoFile[][]] = [group];

  for (const photo of photos) {
    const entrySize = calculatePhotoEntrySize(photo);
    // The entries would be the group, this photo and the JSON document.
    const entryCount = group.length + 2;
    if (sizeBytes + entrySize >= limits.partSizeBytes || entryCount >= limits.partEntryCount) {
      group = [];
      sizeBytes = EMPTY_ZIP_BYTES + calculateEntrySize(PART_ENTRY_NAME, MAX_PART_DOCUMENT_BYTES);
      groups.push(group);
    }
    group.push(photo);
    sizeBytes += entrySize;
  }
  return groups;
}

export function buildPartPlan(
  baseName: string,
  partNumber: number,
  content: Uint8Array,
  photos: PhotoFile[],
): PartPlan {
  const name = partNumber === 1 ? DATA_ENTRY_NAME : PART_ENTRY_NAME;
  return {
    partNumber,
    fileName: buildPartFileName(baseName, partNumber),
    sizeBytes:
      EMPTY_ZIP_BYTES +
      calculateEntrySize(name, content.length) +
      sumBy(photos, calculatePhotoEntrySize),
    document: { name, content },
    photos,
  };
}
