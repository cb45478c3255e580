import type { ReadableFile } from '../../../device/BackupStore';
import { assertIntact, BackupError } from '../errors';
import { inflateEntry } from './inflateEntry';
import { packEntry } from './packEntry';
import {
  END_RECORD_BYTES,
  findEndRecord,
  LOCAL_HEADER_BYTES,
  MAX_COMMENT_BYTES,
  parseDirectoryRecord,
  parseLocalHeader,
  type DirectoryLocation,
  type ZipEntry,
} from './records';

/** Enough for 65,535 records of 500 bytes. */
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;

async function locateDirectory(file: ReadableFile): Promise<DirectoryLocation> {
  const fileSize = await file.getSize();
  const tailLength = Math.min(fileSize, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const location = findEndRecord(await file.readBytes(fileSize - tailLength, tailLength));
  if (!location) {
    const isTruncated = parseLocalHeader(await file.readBytes(0, LOCAL_HEADER_BYTES)) !== null;
    throw new BackupError(isTruncated ? 'damaged' : 'notZip', 'the file has no ZIP end record');
  }
  const { directoryOffset, directorySize } = location;
  assertIntact(
    directorySize <= MAX_DIRECTORY_BYTES && directoryOffset + directorySize <= fileSize,
    `directorySize ${directorySize} at directoryOffset ${directoryOffset} is out of range`,
  );
  return location;
}

export async function listZipEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const { directoryOffset, directorySize, entryCount } = await locateDirectory(file);
  const directory = await file.readBytes(directoryOffset, directorySize);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.length) {
    const entry = parseDirectoryRecord(directory.subarray(offset));
    assertIntact(entry, `the central directory has no record at offset ${offset}`);
    entries.push(entry);
    offset += entry.record.length;
  }
  assertIntact(entries.length === entryCount, `found ${entries.length} of ${entryCount} entries`);
  return entries;
}

/**
 * Checks the entry's name, which no CRC covers, against its local header.
 * Returns the length of that header.
 */
export async function verifyLocalHeader(file: ReadableFile, entry: ZipEntry): Promise<number> {
  // A directory record is longer than the fixed fields and the name of its local header.
  const header = parseLocalHeader(await file.readBytes(entry.headerOffset, entry.record.length));
  assertIntact(header?.name === entry.name, `entry ${entry.name} does not match its local header`);
  return header.headerLength;
}

export function assertEntrySize(entry: ZipEntry, maxSizeBytes: number): void {
  if (Math.max(entry.size, entry.compressedSize) > maxSizeBytes) {
    throw new BackupError('tooLarge', `entry ${entry.name} exceeds ${maxSizeBytes} bytes`);
  }
}

async function readContent(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const { headerOffset, compressedSize } = entry;
  const headerLength = await verifyLocalHeader(file, entry);
  // jszip's loader visits every byte, which takes longer than the CRC. Stored data needs no loader.
  if (entry.isStored) return file.readBytes(headerOffset + headerLength, compressedSize);

  const headerAndData = await file.readBytes(headerOffset, headerLength + compressedSize);
  try {
    return await inflateEntry(entry, headerAndData);
  } catch (cause) {
    throw new BackupError('damaged', `entry ${entry.name} cannot be decompressed`, { cause });
  }
}

/** Returns the content of `entry`, with its size and CRC-32 verified. */
export async function readZipEntry(
  file: ReadableFile,
  entry: ZipEntry,
  maxSizeBytes: number,
): Promise<Uint8Array> {
  assertEntrySize(entry, maxSizeBytes);
  const content = await readContent(file, entry);
  // jszip exports no CRC function, and its `checkCRC32` option decompresses without a size limit.
  const { size, crc32 } = await packEntry('content', content);
  assertIntact(
    size === entry.size && crc32 === entry.crc32,
    `entry ${entry.name} does not match its size and CRC-32`,
  );
  return content;
}
