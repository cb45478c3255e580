/** Returns the `PhotoStore` path for a photo row's `filePath` in `settings.photoDirectory`. */
export function buildPhotoPath(photoDirectory: string, filePath: string): string {
  return `${photoDirectory}/${filePath}`;
}
