import type { WritableFile } from '../../../device/BackupStore';
import { concatBytes } from './concatBytes';
import { packEntry } from './packEntry';
import {
  buildEndRecord,
  DIRECTORY_RECORD_BYTES,
  END_RECORD_BYTES,
  LOCAL_HEADER_BYTES,
  relocateDirectoryRecord,
} from './records';

export interface ZipWriter {
  /** Appends `content` without compression. Only its directory record stays in memory. */
  addEntry(name: string, content: Uint8Array): Promise<void>;
  /** Completes the archive. */
  writeDirectory(): Promise<void>;
}

export const EMPTY_ZIP_BYTES: number = END_RECORD_BYTES;

/** Returns the bytes that an entry adds to an archive. `name` must be ASCII. */
export function calculateEntrySize(name: string, contentSize: number): number {
  return LOCAL_HEADER_BYTES + DIRECTORY_RECORD_BYTES + 2 * name.length + contentSize;
}

export function createZipWriter(file: WritableFile, date: Date): ZipWriter {
  const records: Uint8Array[] = [];
  let writtenByteCount = 0;

  return {
    async addEntry(name, content) {
      const { headerAndData, record } = await packEntry(name, content, date);
      await file.appendBytes(headerAndData);
      records.push(relocateDirectoryRecord(record, writtenByteCount));
      writtenByteCount += headerAndData.length;
    },

    async writeDirectory() {
      const directory = concatBytes(records);
      await file.appendBytes(directory);
      await file.appendBytes(
        buildEndRecord({
          entryCount: records.length,
          directorySize: directory.length,
          directoryOffset: writtenByteCount,
        }),
      );
    },
  };
}
