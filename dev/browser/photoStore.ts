import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { compressPhoto } from '../../src/device/expo/compressPhoto';
import type { PhotoStore } from '../../src/device/PhotoStore';
import { AppError } from '../../src/domain/errors';

/** Keeps photos in IndexedDB, keyed by path. */
export function createBrowserPhotoStore(isStorageFull: boolean): PhotoStore {
  const store = createStore('pestfolio-photos', 'photos');
  const objectUrls = new Map<string, string>();

  async function writeBlob(path: string, content: BlobPart): Promise<void> {
    if (isStorageFull) throw new AppError('storageFull', `simulated full disk writing ${path}`);
    await set(path, new Blob([content], { type: 'image/jpeg' }), store);
  }

  return {
    async savePhoto(captureUri, path) {
      const response = await fetch(await compressPhoto(captureUri));
      await writeBlob(path, await response.blob());
    },

    async getPhotoUri(path) {
      const blob = await get<Blob>(path, store);
      if (!blob) return null;
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },

    getPhotoSize: async (path) => (await get<Blob>(path, store))?.size ?? null,

    async readPhoto(path) {
      const blob = await get<Blob>(path, store);
      if (!blob) throw new Error(`photo ${path} does not exist`);
      return new Uint8Array(await blob.arrayBuffer());
    },

    writePhoto: (path, bytes) => writeBlob(path, new Uint8Array(bytes)),

    deletePhoto: (path) => del(path, store),

    async listDirectories() {
      const paths = await keys<string>(store);
      return [...new Set(paths.map((path) => path.slice(0, path.indexOf('/'))))];
    },

    async deleteDirectory(directory) {
      const paths = await keys<string>(store);
      await delMany(
        paths.filter((path) => path.startsWith(`${directory}/`)),
        store,
      );
    },
  };
}
