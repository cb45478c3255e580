import JSZip from 'jszip';
import { concatBytes } from './concatBytes';
import { buildEndRecord, relocateDirectoryRecord, type ZipEntry } from './records';

declare module 'jszip' {
  // jszip documents this method, and its type declarations omit it.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** Stops at the first chunk past `declaredSize`, so that a false header cannot exhaust memory. */
function decompressContent(
  zipObject: JSZip.JSZipObject,
  declaredSize: number,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = zipObject.internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= declaredSize) return;
      stream.pause();
      reject(new Error(`content exceeds declaredSize ${declaredSize}`));
    });
    stream.accumulate().then(resolve, reject);
  });
}

/** Decompresses an entry by passing it to jszip as an archive of its own. */
export async function inflateEntry(
  entry: ZipEntry,
  headerAndData: Uint8Array,
): Promise<Uint8Array> {
  const archive = concatBytes([
    headerAndData,
    relocateDirectoryRecord(entry.record, 0),
    buildEndRecord({
      entryCount: 1,
      directorySize: entry.record.length,
      directoryOffset: headerAndData.length,
    }),
  ]);
  const [zipObject] = Object.values((await JSZip.loadAsync(archive)).files);
  if (!zipObject) throw new Error(`jszip found no entry ${entry.name}`);
  return decompressContent(zipObject, entry.size);
}
