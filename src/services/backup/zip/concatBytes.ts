import { Buffer } from 'buffer';

/** Returns a plain `Uint8Array`, because Expo's native modules do not accept a `Buffer`. */
export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const { buffer, byteOffset, length } = Buffer.concat(chunks);
  return new Uint8Array(buffer, byteOffset, length);
}
