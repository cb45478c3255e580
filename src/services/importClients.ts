// The three steps of an import: read the file, preview its rows, and save the new clients.
import type { PickedDocument } from '../device/DocumentExchange';
import { DETAIL_KINDS } from '../domain/clientImport/details';
import { ClientFileError, MAX_FILE_MEGABYTES } from '../domain/clientImport/fileError';
import { listNewClients, planImport, type PlannedRow } from '../domain/clientImport/plan';
import { readClientTable, type ClientTable } from '../domain/clientImport/table';
import { BATCH_SIZE, type Pausable } from '../domain/clientImport/pausable';
import { buildObject } from '../domain/collections';
import { getClientColumnLabel } from '../i18n/clientColumnLabels';
import { listClientContacts } from '../storage/clientContacts';
import { insertRows } from '../storage/rows';
import { clients } from '../storage/schema';
import { buildClientRow } from './clients';
import { commitChange, type ServiceContext } from './context';
import { createProgressReporter, type Task, type TaskStep } from './task';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ClientFileError('notCsv', `bytes are not valid UTF-8: ${error}`);
  }
}

async function runWithPauses<Result>(
  work: Pausable<Result>,
  step: TaskStep,
  task: Task,
): Promise<Result> {
  const reportProgress = createProgressReporter(task);
  let state = work.next();
  while (!state.done) {
    await reportProgress({ step, fraction: state.value });
    state = work.next();
  }
  return state.value;
}

/** Throws `ClientFileError` if the file as a whole cannot be imported. */
export async function readClientFile(document: PickedDocument, task: Task): Promise<ClientTable> {
  const { sizeBytes } = document;
  if (sizeBytes > MAX_FILE_BYTES) {
    document.discard?.();
    throw new ClientFileError('tooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }
  return runWithPauses(
    readClientTable(decodeText(await document.readBytes())),
    'readingFile',
    task,
  );
}

/** Returns the outcome of each row under `table.columns`. It writes nothing. */
export async function previewClientImport(
  context: ServiceContext,
  table: ClientTable,
  task: Task,
): Promise<PlannedRow[]> {
  const existingContacts = await context.database.runQuery(listClientContacts);
  const labels = buildObject(DETAIL_KINDS, (kind) => getClientColumnLabel(kind, context.i18n.t));
  return runWithPauses(planImport(table, existingContacts, labels), 'checkingRows', task);
}

/** Saves the new clients of `plan` and returns their count. A failure or an abort saves none. */
export function importClients(
  context: ServiceContext,
  plan: readonly PlannedRow[],
  task: Task,
): Promise<number> {
  const inputs = listNewClients(plan);
  const reportProgress = createProgressReporter(task);
  return commitChange(context, async (db) => {
    for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
      await reportProgress({ step: 'savingClients', fraction: start / inputs.length });
      const batch = inputs.slice(start, start + BATCH_SIZE);
      const rows = batch.map((input) => buildClientRow(context, input));
      await insertRows(db, clients, rows);
    }
    return inputs.length;
  });
}
