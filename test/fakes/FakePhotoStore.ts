import type { PhotoStore } from '../../src/device/PhotoStore';
import { AppError } from '../../src/domain/errors';

export class FakePhotoStore implements PhotoStore {
  files = new Map<string, Uint8Array>();
  rootUri = 'file:///documents/photos';
  isStorageFull = false;

  async savePhoto(captureUri: string, path: string) {
    await this.writePhoto(path, new TextEncoder().encode(captureUri));
  }

  async getPhotoUri(path: string) {
    return this.files.has(path) ? `${this.rootUri}/${path}` : null;
  }

  async getPhotoSize(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async readPhoto(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`photo ${path} does not exist`);
    return bytes;
  }

  async writePhoto(path: string, bytes: Uint8Array) {
    if (this.isStorageFull) throw new AppError('storageFull', `no space to write ${path}`);
    this.files.set(path, bytes);
  }

  async deletePhoto(path: string) {
    this.files.delete(path);
  }

  async listDirectories() {
    return [...new Set([...this.files.keys()].map((path) => path.slice(0, path.indexOf('/'))))];
  }

  async deleteDirectory(directory: string) {
    for (const path of this.files.keys()) {
      if (path.startsWith(`${directory}/`)) this.files.delete(path);
    }
  }
}
