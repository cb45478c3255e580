import type { PickedArchive } from '../../device/BackupStore';
import {
  countAllTables,
  TABLE_NAMES,
  type NewTableRows,
  type TableName,
} from '../../storage/allTables';
import { findViolatedConstraint } from '../../storage/constraints';
import { getSettings } from '../../storage/settings';
import type { ServiceContext } from '../context';
import { assertConsistency } from './assertConsistency';
import { addDerivedColumns, type BackupTables } from './backupTables';
import { assertIntact, attributeErrors } from './errors';
import type { DataDocument } from './format';
import {
  listMissingPartNames,
  locatePhotos,
  requireFirstPart,
  type ArchivedPhoto,
} from './matchParts';
import { openArchive, type Archive } from './openArchive';
import { parseTables } from './parseTables';
import { runTask, type ProgressReporter, type Task } from '../task';

/** A validated backup, with the figures that the confirmation shows. */
export interface InspectedBackup {
  exportedAt: string;
  tables: NewTableRows;
  /** The new directory, which the settings row in `tables` names. */
  photoDirectory: string;
  photos: ArchivedPhoto[];
  /** The photos that were exported and that the picked files lack. */
  absentPhotoCount: number;
  missingPartNames: string[];
  current: { lastChangedAt: string | null; rowCounts: Record<TableName, number> };
}

async function validateTables(
  context: ServiceContext,
  document: DataDocument,
  reportProgress: ProgressReporter,
): Promise<BackupTables> {
  const tables = await parseTables(document.tables, reportProgress);
  for (const [index, tableName] of TABLE_NAMES.entries()) {
    await reportProgress({ step: 'checking', fraction: index / TABLE_NAMES.length });
    const constraint = await context.database.runQuery((db) =>
      findViolatedConstraint(db, tableName, tables),
    );
    assertIntact(!constraint, `a row of ${tableName} violates a ${constraint} constraint`);
  }
  assertConsistency(tables);
  return tables;
}

/** Validates the picked files, and throws `BackupError` if they are invalid. It changes no data. */
export function inspectBackup(
  context: ServiceContext,
  pickedArchives: readonly PickedArchive[],
  task: Task,
): Promise<InspectedBackup> {
  return runTask(context, task, async (reportProgress) => {
    const archives: Archive[] = [];
    for (const [index, picked] of pickedArchives.entries()) {
      await reportProgress({ step: 'opening', fraction: index / pickedArchives.length });
      archives.push(await openArchive(picked));
    }
    const { document, fileName } = requireFirstPart(archives);
    const tables = await attributeErrors(fileName, () =>
      validateTables(context, document, reportProgress),
    );

    const missingPhotos = new Set(document.missingPhotos);
    const exportedPaths = tables.jobPhotos
      .map(({ filePath }) => filePath)
      .filter((filePath) => !missingPhotos.has(filePath));
    const photos = await locatePhotos(archives, exportedPaths);
    const absentPhotoCount = exportedPaths.length - photos.length;
    await reportProgress({ step: 'finishing', fraction: 1 });

    const photoDirectory = context.createId();
    return {
      exportedAt: document.exportedAt,
      tables: addDerivedColumns(tables, { photoDirectory, lastBackupAt: document.exportedAt }),
      photoDirectory,
      photos,
      absentPhotoCount,
      // Parts that were merged into one archive are not missing.
      missingPartNames: absentPhotoCount > 0 ? listMissingPartNames(document, archives) : [],
      current: await context.database.runQuery(async (db) => ({
        lastChangedAt: (await getSettings(db)).lastChangedAt,
        rowCounts: await countAllTables(db),
      })),
    };
  });
}
