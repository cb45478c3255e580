import type { PickedArchive, ReadableFile } from '../../device/BackupStore';
import { AppError } from '../../domain/errors';
import { assertIntact, attributeErrors, BackupError } from './errors';
import {
  DATA_ENTRY_NAME,
  dataDocumentSchema,
  decodeDocument,
  MAX_DATA_BYTES,
  PART_ENTRY_NAME,
  partDocumentSchema,
  type DataDocument,
  type PartDocument,
} from './format';
import { listZipEntries, readZipEntry } from './zip/readZip';
import type { ZipEntry } from './zip/records';

/** A picked file that is one part of a backup. */
export interface Archive<Document = DataDocument | PartDocument> {
  fileName: string;
  file: ReadableFile;
  document: Document;
  /** Keyed by name, relative to the directory that holds the document. */
  entries: Map<string, ZipEntry>;
}

/** The metadata directory that macOS adds to an archive. */
const MACOS_DIRECTORY = '__MACOSX/';

async function importArchive(picked: PickedArchive): Promise<ReadableFile> {
  try {
    return await picked.importFile();
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new BackupError('unreadable', 'the picked file cannot be copied', { cause });
  }
}

/** Finds `documentName` at the top level, else inside one directory, as in a re-zipped backup. */
function findDocumentEntry(
  entries: readonly ZipEntry[],
  documentName: string,
): ZipEntry | undefined {
  return (
    entries.find(({ name }) => name === documentName) ??
    entries.find(
      ({ name }) =>
        !name.startsWith(MACOS_DIRECTORY) && name.slice(name.indexOf('/') + 1) === documentName,
    )
  );
}

function indexEntries(entries: readonly ZipEntry[], rootDirectory: string): Map<string, ZipEntry> {
  const entriesByName = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const { name } = entry;
    // An entry outside `rootDirectory` gets a key that no photo can have.
    const key = name.startsWith(rootDirectory) ? name.slice(rootDirectory.length) : `../${name}`;
    assertIntact(!entriesByName.has(key), `entry ${name} occurs twice`);
    entriesByName.set(key, entry);
  }
  return entriesByName;
}

/** Reads the entry list and the JSON document of a picked file, whatever its name or MIME type. */
export function openArchive(picked: PickedArchive): Promise<Archive> {
  const { fileName } = picked;
  return attributeErrors(fileName, async () => {
    const file = await importArchive(picked);
    const entries = await listZipEntries(file);
    const dataEntry = findDocumentEntry(entries, DATA_ENTRY_NAME);
    const documentEntry = dataEntry ?? findDocumentEntry(entries, PART_ENTRY_NAME);
    if (!documentEntry) throw new BackupError('noData', `the archive has no ${DATA_ENTRY_NAME}`);

    const content = await readZipEntry(file, documentEntry, MAX_DATA_BYTES);
    const document = dataEntry
      ? decodeDocument(content, dataDocumentSchema)
      : decodeDocument(content, partDocumentSchema);
    const rootDirectory = documentEntry.name.slice(0, documentEntry.name.indexOf('/') + 1);
    return { fileName, file, document, entries: indexEntries(entries, rootDirectory) };
  });
}
