import type { ClientInput } from './client';
import type { NoteLabels } from './clientImport/fields';
import { listNewClients, planImport } from './clientImport/plan';
import { readClientTable } from './clientImport/table';
import { runWithoutPausing } from './clientImport/pausable';

/**
 * Returns the clients that `text` adds to an empty app under the detected column mapping. `labels`
 * precede the values that move to the notes. Throws `ClientFileError`.
 */
export function parseClientCsv(text: string, labels: NoteLabels = {}): ClientInput[] {
  const table = runWithoutPausing(readClientTable(text));
  return listNewClients(runWithoutPausing(planImport(table, [], labels)));
}
