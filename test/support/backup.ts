import { sql } from 'drizzle-orm';
import JSZip from 'jszip';
import { sharePart } from '../../src/services/backup/deliverPart';
import { inspectBackup } from '../../src/services/backup/inspectBackup';
import { EXPORT_LIMITS } from '../../src/services/backup/partPlan';
import { planExport } from '../../src/services/backup/planExport';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { writePart } from '../../src/services/backup/writePart';
import { addPhoto } from '../../src/services/photos';
import { generateSampleData } from '../../src/services/sample/generateSampleData';
import { getTable, TABLE_NAMES } from '../../src/storage/allTables';
import type { NamedBytes } from '../fakes/FakeBackupStore';
import { createTask } from './createTask';
import { createTestContext, type TestContext } from './createTestContext';
import { seedClient, seedJob } from './seed';

export const BACKUP_FILE_NAME = 'backup-20270315-0900.zip';

/** Each part then holds its JSON document and two photos. */
export const TWO_PHOTOS_PER_PART = { partEntryCount: 4 };

/** Builds a phone with one client, one job and `photoCount` distinct photos. */
export async function createSeededContext(photoCount = 2, clientName = 'Ana Ruiz') {
  const context = await createTestContext();
  const client = await seedClient(context, { name: clientName });
  const job = await seedJob(context, { clientId: client.id });
  for (let index = 0; index < photoCount; index++) {
    await addPhoto(context, job.id, index % 2 ? 'after' : 'before', `${clientName} photo ${index}`);
  }
  return context;
}

/** Builds a phone that has rows in every table. */
export async function createSampleContext() {
  const context = await createSeededContext();
  await generateSampleData(context);
  return context;
}

export async function writeFirstPart(context: TestContext, task = createTask(), limits = {}) {
  const plan = await planExport(context, task, { ...EXPORT_LIMITS, ...limits });
  return writePart(context, plan, plan.parts[0], task);
}

/** Writes and shares every part, and returns the shared files. */
export async function exportFiles(context: TestContext, limits = {}) {
  const plan = await planExport(context, createTask(), { ...EXPORT_LIMITS, ...limits });
  for (const part of plan.parts) {
    await sharePart(context, await writePart(context, plan, part, createTask()));
  }
  return context.backupStore.sharedFiles.slice(-plan.parts.length);
}

export async function inspectFiles(context: TestContext, files: NamedBytes[], task = createTask()) {
  context.backupStore.pickedFiles = files;
  return inspectBackup(context, await context.backupStore.pickArchives(), task);
}

export async function restoreFiles(context: TestContext, files: NamedBytes[], task = createTask()) {
  await restoreBackup(context, await inspectFiles(context, files, task), task);
}

export async function readAllTables(db) {
  const tables = {};
  for (const name of TABLE_NAMES) {
    tables[name] = await db
      .select()
      .from(getTable(name))
      .orderBy(sql`rowid`);
  }
  return tables;
}

/** Returns every row and photo file. A file outside the current directory keeps its full path. */
export async function readAllData({ database, photoStore }: TestContext) {
  const tables = await database.runQuery(readAllTables);
  const [{ photoDirectory, ...settings }] = tables.settings;
  const photoFiles = [...photoStore.files].map(([path, bytes]) => [
    path.replace(`${photoDirectory}/`, ''),
    Buffer.from(bytes).toString('hex'),
  ]);
  return { ...tables, settings, photoFiles: Object.fromEntries(photoFiles) };
}

export async function zipEntries(entries: Record<string, string | Uint8Array>, options = {}) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) zip.file(name, content);
  const bytes = await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', ...options });
  return { fileName: BACKUP_FILE_NAME, bytes };
}

export async function unzipEntries({ bytes }: NamedBytes) {
  const entries: Record<string, Buffer> = {};
  for (const entry of (await JSZip.loadAsync(bytes, { checkCRC32: true })).file(/./)) {
    entries[entry.name] = await entry.async('nodebuffer');
  }
  return entries;
}

/** Returns a copy of `file` whose `data.json` was changed by `edit`. */
export async function editDocument(file: NamedBytes, edit) {
  const entries = await unzipEntries(file);
  const document = JSON.parse(entries['data.json'].toString());
  edit(document);
  return zipEntries({ ...entries, 'data.json': JSON.stringify(document) });
}
