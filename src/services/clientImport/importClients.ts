// The three steps of an import: read the file, preview its rows, and save the new clients.
import type { PickedDocument } from '../../device/DocumentExchange';
import { DETAIL_KINDS } from '../../domain/clientImport/details';
import { ClientFileError, MAX_FILE_MEGABYTES } from '../../domain/clientImport/fileError';
import { listNewClients, planImport, type PlannedRow } from '../../domain/clientImport/plan';
import { CHUNK_LENGTH } from '../../domain/clientImport/records';
import { readClientTable, type ClientTable } from '../../domain/clientImport/table';
import { BATCH_SIZE } from '../../domain/clientImport/task';
import { mapKeys } from '../../domain/collections';
import { getClientColumnLabel } from '../../i18n/clientColumnLabels';
import { listClientContacts } from '../../storage/clientContacts';
import { insertRows } from '../../storage/rows';
import { clients } from '../../storage/schema';
import { buildClientRow } from '../clients';
import { commitChange, type ServiceContext } from '../context';
import { reportProgress, runTask, type ProgressOptions } from './progress';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ClientFileError('notCsv', `bytes are not valid UTF-8: ${error}`);
  }
}

/** Throws `ClientFileError` if the file as a whole cannot be imported. */
export async function readClientFile(
  document: PickedDocument,
  options: ProgressOptions = {},
): Promise<ClientTable> {
  const { sizeBytes } = document;
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ClientFileError('tooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }
  // Decoding is one blocking call, so the progress of a large file is shown before it.
  if (sizeBytes > CHUNK_LENGTH) await reportProgress({ phase: 'reading', fraction: 0 }, options);
  return runTask(readClientTable(decodeText(await document.readBytes())), 'reading', options);
}

/** Returns the outcome of each row under `table.columns`. It writes nothing. */
export async function previewClientImport(
  context: ServiceContext,
  table: ClientTable,
  options: ProgressOptions = {},
): Promise<PlannedRow[]> {
  const existingContacts = await context.database.runQuery(listClientContacts);
  const labels = mapKeys(DETAIL_KINDS, (kind) => getClientColumnLabel(kind, context.i18n.t));
  return runTask(planImport(table, existingContacts, labels), 'checking', options);
}

/** Saves the new clients of `plan` and returns their count. A failure or an abort saves none. */
export function importClients(
  context: ServiceContext,
  plan: readonly PlannedRow[],
  options: ProgressOptions = {},
): Promise<number> {
  const inputs = listNewClients(plan);
  return commitChange(context, async (db) => {
    for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
      const fraction = start / inputs.length;
      if (start > 0) await reportProgress({ phase: 'saving', fraction }, options);
      const batch = inputs.slice(start, start + BATCH_SIZE);
      const rows = batch.map((input) => buildClientRow(context, input));
      await insertRows(db, clients, rows);
    }
    return inputs.length;
  });
}
