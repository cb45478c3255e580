import type { BackupStore, WritableFile } from '../../src/device/BackupStore';
import { AppError } from '../../src/domain/errors';
import { FakeClock } from './FakeClock';

export interface NamedBytes {
  fileName: string;
  bytes: Uint8Array;
}

type Directory = Map<string, Uint8Array>;

function createFile(
  directory: Directory,
  fileName: string,
  initialBytes: Uint8Array = new Uint8Array(),
): WritableFile {
  const getBytes = () => directory.get(fileName) ?? new Uint8Array();
  directory.set(fileName, initialBytes);
  return {
    getSize: async () => getBytes().length,
    readBytes: async (offset, length) =>
      new Uint8Array(getBytes().subarray(offset, offset + length)),
    appendBytes: async (bytes) => void directory.set(fileName, Buffer.concat([getBytes(), bytes])),
    delete: async () => void directory.delete(fileName),
  };
}

export class FakeBackupStore implements BackupStore {
  exports: Directory = new Map();
  imports: Directory = new Map();
  /** The content of the directory that the picker returns. Null cancels the picker. */
  pickedDirectory: Directory | null = new Map();
  /** What the file picker returns: any bytes, under any name. */
  pickedFiles: NamedBytes[] = [];
  sharedFiles: NamedBytes[] = [];
  /** The modification time of every export. */
  exportTime = new FakeClock().getNow();
  /** An export that grows past this size throws `storageFull`. */
  capacityBytes = Infinity;
  /** Returns what the picked directory stores when it is given `bytes`. */
  transformSavedBytes = (bytes: Uint8Array) => bytes;

  async createExport(fileName: string) {
    const file = createFile(this.exports, fileName);
    const appendBytes = async (bytes: Uint8Array) => {
      if ((await file.getSize()) + bytes.length > this.capacityBytes) {
        throw new AppError('storageFull', `no space to write ${fileName}`);
      }
      await file.appendBytes(bytes);
    };
    return { ...file, appendBytes };
  }

  async shareExport(fileName: string) {
    const bytes = this.exports.get(fileName);
    if (!bytes) throw new Error(`export ${fileName} does not exist`);
    this.sharedFiles.push({ fileName, bytes });
  }

  async deleteExportsBefore(cutoff: Date) {
    if (this.exportTime < cutoff) this.exports.clear();
  }

  async pickDirectory() {
    const directory = this.pickedDirectory;
    if (!directory) return null;
    return {
      createFile: async (fileName: string): Promise<WritableFile> => {
        const file = createFile(directory, fileName);
        return {
          ...file,
          appendBytes: (bytes) => file.appendBytes(this.transformSavedBytes(bytes)),
        };
      },
    };
  }

  async pickArchives() {
    return this.pickedFiles.map(({ fileName, bytes }, index) => ({
      fileName,
      importFile: async () => createFile(this.imports, String(index), bytes),
    }));
  }

  async deleteImports() {
    this.imports.clear();
  }
}
