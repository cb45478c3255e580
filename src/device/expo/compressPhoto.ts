import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

/** Writes `sourceUri` as a JPEG without EXIF data, and returns the URI of that temporary file. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const manipulator = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // Rendering applies the EXIF orientation, so only then is the long edge known.
    original = await manipulator.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_LONG_EDGE_PX) {
      // `resize` keeps the aspect ratio only when it is given one dimension.
      const size = width >= height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX };
      resized = await manipulator.resize(size).renderAsync();
    }
    const { uri } = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    resized?.release();
    original?.release();
    manipulator.release();
  }
}
