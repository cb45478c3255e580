/**
 * Photo files in app storage. A `path` is `<directory>/<file name>`, relative to the photo root.
 * A write that fails leaves no file, and throws `storageFull` if there is no space.
 */
export interface PhotoStore {
  /** Stores a camera capture as a JPEG whose long edge is at most 1600 px. */
  savePhoto(captureUri: string, path: string): Promise<void>;
  /** Returns a URI that an image view can load, or null if the file is missing. */
  getPhotoUri(path: string): Promise<string | null>;
  /** Returns the size in bytes, or null if the file is missing. */
  getPhotoSize(path: string): Promise<number | null>;
  readPhoto(path: string): Promise<Uint8Array>;
  /** Writes `bytes` unchanged, creating the directory if necessary. */
  writePhoto(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file is missing. */
  deletePhoto(path: string): Promise<void>;
  listDirectories(): Promise<string[]>;
  /** Does nothing if the directory is missing. */
  deleteDirectory(directory: string): Promise<void>;
}
