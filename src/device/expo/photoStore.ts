import { Directory, File, Paths } from 'expo-file-system';
import { AppError } from '../../domain/errors';
import type { PhotoStore } from '../PhotoStore';
import { compressPhoto } from './compressPhoto';
import { consumeFile, deleteIfExists, requireFreeSpace, writeFile } from './files';

const PHOTO_ROOT = 'photos';

// The document directory moves when iOS updates the app, so absolute paths are never stored.
function getPhotoFile(path: string): File {
  return new File(Paths.document, PHOTO_ROOT, path);
}

function hasJpegEndMarker(bytes: Uint8Array): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

export const expoPhotoStore: PhotoStore = {
  async savePhoto(captureUri, path) {
    try {
      requireFreeSpace(0);
      const bytes = await consumeFile(new File(await compressPhoto(captureUri)));
      // Android ignores a failed encode and returns an empty or truncated file.
      if (!hasJpegEndMarker(bytes)) {
        throw new AppError('photoFailed', `encoded photo ${path} is not a complete JPEG`);
      }
      await writeFile(getPhotoFile(path), bytes);
    } finally {
      deleteIfExists(new File(captureUri));
    }
  },

  async getPhotoUri(path) {
    const file = getPhotoFile(path);
    return file.exists ? file.uri : null;
  },

  async getPhotoSize(path) {
    const file = getPhotoFile(path);
    return file.exists ? file.size : null;
  },

  readPhoto: (path) => getPhotoFile(path).bytes(),

  writePhoto: (path, bytes) => writeFile(getPhotoFile(path), bytes),

  async deletePhoto(path) {
    deleteIfExists(getPhotoFile(path));
  },

  async listDirectories() {
    const root = new Directory(Paths.document, PHOTO_ROOT);
    const entries = root.exists ? root.list() : [];
    return entries.filter((entry) => entry instanceof Directory).map((entry) => entry.name);
  },

  async deleteDirectory(directory) {
    deleteIfExists(new Directory(Paths.document, PHOTO_ROOT, directory));
  },
};
