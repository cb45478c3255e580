import JSZip from 'jszip';
import { findEndRecord, parseDirectoryRecord, type ZipEntry } from './records';

/** Encodes `content` as a stored entry, and computes its CRC-32. */
export async function packEntry(
  name: string,
  content: Uint8Array,
  date?: Date,
): Promise<ZipEntry & { headerAndData: Uint8Array }> {
  const archive = await new JSZip()
    .file(name, content, { date, createFolders: false })
    .generateAsync({ type: 'uint8array', compression: 'STORE' });
  const location = findEndRecord(archive);
  const entry = location && parseDirectoryRecord(archive.subarray(location.directoryOffset));
  if (!entry) throw new Error(`jszip wrote no directory record for entry ${name}`);
  return { ...entry, headerAndData: archive.subarray(0, location.directoryOffset) };
}
