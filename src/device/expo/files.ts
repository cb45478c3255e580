import { Paths, type Directory, type File } from 'expo-file-system';
import { AppError } from '../../domain/errors';

/** Space that is left for the database and the operating system. */
const FREE_SPACE_MARGIN_BYTES = 20 * 1024 * 1024;

/** A write to a full disk has no error code, so the space is checked beforehand. */
export function requireFreeSpace(byteCount: number): void {
  // Despite its declared type, the value can be null on iOS.
  const availableBytes: number | null = Paths.availableDiskSpace;
  if (availableBytes !== null && availableBytes < byteCount + FREE_SPACE_MARGIN_BYTES) {
    throw new AppError('storageFull', `${byteCount} bytes requested, ${availableBytes} available`);
  }
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Creates or replaces `file`. A failed write leaves no file. */
export async function writeFile(file: File, bytes: Uint8Array): Promise<void> {
  requireFreeSpace(bytes.length);
  try {
    file.create({ intermediates: true, overwrite: true });
    await file.write(bytes);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

/** Returns the content of a temporary file and deletes it. */
export async function consumeFile(file: File): Promise<Uint8Array> {
  try {
    return await file.bytes();
  } finally {
    deleteIfExists(file);
  }
}
