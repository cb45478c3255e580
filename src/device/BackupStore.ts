export interface ReadableFile {
  getSize(): Promise<number>;
  /** Returns fewer than `length` bytes if the file ends first. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface WritableFile extends ReadableFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file is missing. */
  delete(): Promise<void>;
}

/** A directory outside the app, such as one on a USB drive. */
export interface PickedDirectory {
  /** Creates an empty file. It never replaces an existing one. */
  createFile(fileName: string): Promise<WritableFile>;
}

export interface PickedArchive {
  fileName: string;
  /** Copies the file into the cache, because a cloud provider's file may not be seekable. */
  importFile(): Promise<ReadableFile>;
}

/** Backup files, which are too large for memory and are accessed in ranges. */
export interface BackupStore {
  /**
   * Creates an empty file in the cache. It throws `storageFull` if `expectedSizeBytes` does not
   * fit, as does a later append.
   */
  createExport(fileName: string, expectedSizeBytes: number): Promise<WritableFile>;
  /** Opens the share sheet. It resolves the same way when the user cancels. */
  shareExport(fileName: string): Promise<void>;
  deleteExportsBefore(cutoff: Date): Promise<void>;
  /** Opens the directory picker. Returns null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Opens the file picker. Returns an empty array when the user cancels. */
  pickArchives(): Promise<PickedArchive[]>;
  /** Deletes the copies that `importFile` made. */
  deleteImports(): Promise<void>;
}
