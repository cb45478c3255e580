import { getDocumentAsync } from 'expo-document-picker';
import type { BackupStore, WritableFile } from '../../src/device/BackupStore';
import { AppError } from '../../src/domain/errors';
import { downloadBlob } from './download';

const SLOW_ACCESS_MS = 1500;

interface BlobFile extends WritableFile {
  getBlob(): Blob;
}

/**
 * Keeps exports in memory. Sharing downloads the file, and "Save to folder" writes to a directory
 * in memory. `mode` injects a fault: `slow` delays each append, and `lossy` makes that directory
 * keep zero bytes.
 */
export function createBrowserBackupStore(isStorageFull: boolean, mode: string | null): BackupStore {
  const exportFiles = new Map<string, BlobFile>();

  function createBlobFile(initialBlob = new Blob()): BlobFile {
    let blob = initialBlob;
    return {
      getBlob: () => blob,
      getSize: async () => blob.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      async appendBytes(bytes) {
        if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_ACCESS_MS));
        blob = new Blob([blob, new Uint8Array(bytes)], { type: 'application/zip' });
      },
      async delete() {
        blob = new Blob();
      },
    };
  }

  return {
    async createExport(fileName) {
      if (isStorageFull) {
        throw new AppError('storageFull', `simulated full disk writing ${fileName}`);
      }
      const file = createBlobFile();
      exportFiles.set(fileName, file);
      return file;
    },

    async shareExport(fileName) {
      const file = exportFiles.get(fileName);
      if (!file) throw new Error(`export ${fileName} does not exist`);
      downloadBlob(fileName, file.getBlob());
    },

    deleteExportsBefore: async () => exportFiles.clear(),

    pickDirectory: async () => ({
      createFile: async () =>
        mode === 'lossy'
          ? { ...createBlobFile(), appendBytes: async () => undefined }
          : createBlobFile(),
    }),

    async pickArchives() {
      const { assets } = await getDocumentAsync({ base64: false, multiple: true });
      return (assets ?? []).map(({ name, file }) => ({
        fileName: name,
        importFile: async () => createBlobFile(file),
      }));
    },

    // A picked file is read in place, so there is no copy to delete.
    deleteImports: async () => undefined,
  };
}
