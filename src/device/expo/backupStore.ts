import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { BackupStore, ReadableFile } from '../BackupStore';
import { deleteIfExists, requireFreeSpace } from './files';
import { openRangeFile } from './rangeFile';

const EXPORT_DIRECTORY = 'backups';
const IMPORT_DIRECTORY = 'backup-imports';
const ZIP_MIME_TYPE = 'application/zip';
/** The codes with which Android and iOS reject a cancelled directory picker. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

async function importAsset(asset: DocumentPickerAsset, index: number): Promise<ReadableFile> {
  const importDirectory = new Directory(Paths.cache, IMPORT_DIRECTORY);
  importDirectory.create({ idempotent: true });
  const copy = new File(importDirectory, `${index}.zip`);

  if (Platform.OS === 'ios') {
    // The iOS picker returns a temporary copy. The Android picker returns the user's own file.
    await new File(asset.uri).move(copy, { overwrite: true });
  } else {
    requireFreeSpace(asset.size ?? 0);
    await new File(asset.uri).copy(copy, { overwrite: true });
  }
  // Some content providers yield an empty file without an error.
  if (asset.size && copy.size !== asset.size) {
    throw new Error(`copied ${copy.size} of ${asset.size} bytes of ${asset.name}`);
  }
  return openRangeFile(copy);
}

export const expoBackupStore: BackupStore = {
  async createExport(fileName, expectedSizeBytes) {
    requireFreeSpace(expectedSizeBytes);
    const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    const rangeFile = openRangeFile(file);
    return {
      ...rangeFile,
      async appendBytes(bytes) {
        try {
          await rangeFile.appendBytes(bytes);
        } catch (error) {
          // Another app may have filled the disk since the first check.
          requireFreeSpace(bytes.length);
          throw error;
        }
      },
    };
  },

  shareExport: (fileName) =>
    shareAsync(new File(Paths.cache, EXPORT_DIRECTORY, fileName).uri, { mimeType: ZIP_MIME_TYPE }),

  async deleteExportsBefore(cutoff) {
    const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY);
    for (const entry of exportDirectory.exists ? exportDirectory.list() : []) {
      if (entry instanceof File && (entry.lastModified ?? 0) < cutoff.getTime()) entry.delete();
    }
  },

  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return {
        createFile: async (fileName) =>
          openRangeFile(directory.createFile(fileName, ZIP_MIME_TYPE)),
      };
    } catch (error) {
      if (isPickerCancellation(error)) return null;
      throw error;
    }
  },

  async pickArchives() {
    // A MIME filter hides real ZIP files, and the picker's own copy blocks Android's main thread.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map((asset, index) => ({
      fileName: asset.name,
      importFile: () => importAsset(asset, index),
    }));
  },

  async deleteImports() {
    deleteIfExists(new Directory(Paths.cache, IMPORT_DIRECTORY));
  },
};
