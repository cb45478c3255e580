// The only byte offsets of the ZIP format (PKWARE APPNOTE 4.3) in the app. jszip handles whole
// archives only, so these records split an archive into single-entry archives and join them again.

const LOCAL_HEADER = { signature: 0x04034b50, nameLength: 26, extraLength: 28 };
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const END_RECORD = {
  signature: 0x06054b50,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};

const STORE_METHOD = 0;

export const LOCAL_HEADER_BYTES = 30;
export const DIRECTORY_RECORD_BYTES = 46;
export const END_RECORD_BYTES = 22;
export const MAX_COMMENT_BYTES = 0xffff;

export interface ZipEntry {
  name: string;
  isStored: boolean;
  crc32: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
  /** The entry's record in the central directory. */
  record: Uint8Array;
}

export interface DirectoryLocation {
  entryCount: number;
  directorySize: number;
  directoryOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const readUint16 = (bytes: Uint8Array, offset: number): number =>
  createView(bytes).getUint16(offset, true);
const readUint32 = (bytes: Uint8Array, offset: number): number =>
  createView(bytes).getUint32(offset, true);

function startsWithRecord(bytes: Uint8Array, signature: number, minLength: number): boolean {
  return bytes.length >= minLength && readUint32(bytes, 0) === signature;
}

/** Some Windows tools separate directories with backslashes. */
function decodeName(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replaceAll('\\', '/');
}

export function parseLocalHeader(bytes: Uint8Array): { name: string; headerLength: number } | null {
  if (!startsWithRecord(bytes, LOCAL_HEADER.signature, LOCAL_HEADER_BYTES)) return null;
  const nameEnd = LOCAL_HEADER_BYTES + readUint16(bytes, LOCAL_HEADER.nameLength);
  return {
    name: decodeName(bytes.subarray(LOCAL_HEADER_BYTES, nameEnd)),
    headerLength: nameEnd + readUint16(bytes, LOCAL_HEADER.extraLength),
  };
}

export function parseDirectoryRecord(bytes: Uint8Array): ZipEntry | null {
  if (!startsWithRecord(bytes, DIRECTORY_RECORD.signature, DIRECTORY_RECORD_BYTES)) return null;
  const nameEnd = DIRECTORY_RECORD_BYTES + readUint16(bytes, DIRECTORY_RECORD.nameLength);
  const extraEnd = nameEnd + readUint16(bytes, DIRECTORY_RECORD.extraLength);
  return {
    name: decodeName(bytes.subarray(DIRECTORY_RECORD_BYTES, nameEnd)),
    isStored: readUint16(bytes, DIRECTORY_RECORD.method) === STORE_METHOD,
    crc32: readUint32(bytes, DIRECTORY_RECORD.crc32),
    size: readUint32(bytes, DIRECTORY_RECORD.size),
    compressedSize: readUint32(bytes, DIRECTORY_RECORD.compressedSize),
    headerOffset: readUint32(bytes, DIRECTORY_RECORD.headerOffset),
    record: bytes.subarray(0, extraEnd + readUint16(bytes, DIRECTORY_RECORD.commentLength)),
  };
}

/** Returns a copy of `record` that points to a local header at `headerOffset`. */
export function relocateDirectoryRecord(record: Uint8Array, headerOffset: number): Uint8Array {
  const copy = new Uint8Array(record);
  createView(copy).setUint32(DIRECTORY_RECORD.headerOffset, headerOffset, true);
  return copy;
}

/** Searches backward through `tail`, the last bytes of an archive, because a comment may follow. */
export function findEndRecord(tail: Uint8Array): DirectoryLocation | null {
  for (let start = tail.length - END_RECORD_BYTES; start >= 0; start--) {
    if (readUint32(tail, start) !== END_RECORD.signature) continue;
    return {
      entryCount: readUint16(tail, start + END_RECORD.entryCount),
      directorySize: readUint32(tail, start + END_RECORD.directorySize),
      directoryOffset: readUint32(tail, start + END_RECORD.directoryOffset),
    };
  }
  return null;
}

export function buildEndRecord(location: DirectoryLocation): Uint8Array {
  const record = new Uint8Array(END_RECORD_BYTES);
  const view = createView(record);
  view.setUint32(0, END_RECORD.signature, true);
  view.setUint16(END_RECORD.diskEntryCount, location.entryCount, true);
  view.setUint16(END_RECORD.entryCount, location.entryCount, true);
  view.setUint32(END_RECORD.directorySize, location.directorySize, true);
  view.setUint32(END_RECORD.directoryOffset, location.directoryOffset, true);
  return record;
}
