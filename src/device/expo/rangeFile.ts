import { FileMode, type File, type FileHandle } from 'expo-file-system';
import type { WritableFile } from '../BackupStore';
import { deleteIfExists } from './files';

// Android closes the descriptor of a content URI at the next garbage collection, so a handle is
// used for one call only.
async function runWithHandle<T>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => T,
): Promise<T> {
  const handle = file.open(mode);
  try {
    return await operation(handle);
  } finally {
    handle.close();
  }
}

/** Accesses an existing file without loading it whole. */
export function openRangeFile(file: File): WritableFile {
  return {
    getSize: async () => (file.exists ? file.size : 0),

    readBytes: (offset, length) =>
      runWithHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),

    async appendBytes(bytes) {
      if (file.uri.startsWith('content:')) {
        // A provider commits when the descriptor closes, which `handle.close` does not do.
        await file.write(bytes, { append: true });
      } else {
        // On iOS, a failed `write` with `append` raises an exception that Swift cannot catch.
        await runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
      }
    },

    delete: async () => deleteIfExists(file),
  };
}
