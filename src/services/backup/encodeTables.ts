import { getTable, TABLE_NAMES } from '../../storage/allTables';
import type { Db } from '../../storage/database';
import { visitTableJson } from '../../storage/tableJson';
import type { ProgressReporter } from '../task';
import { listBackupColumns } from './backupTables';

/** Returns the `tables` object of `data.json` as consecutive pieces of UTF-8. */
export async function encodeTables(
  db: Db,
  reportProgress: ProgressReporter,
): Promise<Uint8Array[]> {
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  for (const [index, tableName] of TABLE_NAMES.entries()) {
    chunks.push(encoder.encode(`${index === 0 ? '{' : ','}"${tableName}":[`));
    let separator = '';
    await visitTableJson(db, getTable(tableName), listBackupColumns(tableName), async (json) => {
      chunks.push(encoder.encode(separator + json));
      separator = ',';
      await reportProgress({ step: 'reading', fraction: index / TABLE_NAMES.length });
    });
    chunks.push(encoder.encode(']'));
  }
  return [...chunks, encoder.encode('}')];
}
