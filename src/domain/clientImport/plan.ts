// Decides what an import does with each row.
import type { ClientInput } from '../client';
import { MAX_NOTES_LENGTH } from '../fieldSchemas';
import { buildMatchKeys, ContactIndex } from './ContactIndex';
import { mergeDetails } from './details';
import {
  buildNotes,
  findWarning,
  selectContact,
  type Contact,
  type NoteLabels,
  type RowWarning,
} from './fields';
import { groupRows, type ParsedRow, type RowFault, type RowGroup } from './rowGroups';
import type { ClientTable } from './table';
import { visitInBatches, type Pausable } from './pausable';

type RowOutcome =
  | { status: 'new'; reason: RowWarning | null }
  | { status: 'duplicate'; reason: 'existingClient' | 'earlierRow' }
  | { status: 'faulty'; reason: RowFault | 'notesTooLong' };

export type PlannedRow = RowOutcome & {
  rowNumber: number;
  /** The first row of the file that describes the same client. */
  firstRowNumber: number;
  client: ClientInput;
};

function planGroup(
  group: RowGroup,
  existingClients: ContactIndex<Contact>,
  labels: NoteLabels,
): PlannedRow[] {
  const [firstRow] = group;
  const isMerged = group.length > 1;
  const details = isMerged ? mergeDetails(group.map((row) => row.details)) : firstRow.details;
  const contact = isMerged ? selectContact(details) : firstRow.contact;
  const keys = isMerged ? buildMatchKeys(contact) : firstRow.keys;
  const notes = buildNotes(details, contact, labels);
  const isExisting = existingClients.findEntry(keys) !== undefined;

  function getOutcome(row: ParsedRow): RowOutcome {
    if (row.fault) return { status: 'faulty', reason: row.fault };
    if (notes && notes.length > MAX_NOTES_LENGTH) {
      return { status: 'faulty', reason: 'notesTooLong' };
    }
    if (isExisting) return { status: 'duplicate', reason: 'existingClient' };
    if (row !== firstRow) return { status: 'duplicate', reason: 'earlierRow' };
    return { status: 'new', reason: findWarning(details) };
  }

  return group.map((row) => ({
    rowNumber: row.rowNumber,
    firstRowNumber: firstRow.rowNumber,
    client: row === firstRow ? { ...contact, notes } : { ...row.contact, notes: null },
    ...getOutcome(row),
  }));
}

/** Returns the outcome of each row of `table`, in file order. */
export function* planImport(
  table: ClientTable,
  existingContacts: readonly Contact[],
  labels: NoteLabels,
): Pausable<PlannedRow[]> {
  // Rows are merged before they are compared, so a second import finds the clients of the first.
  const groups = yield* groupRows(table, [0, 0.7]);

  const existingClients = new ContactIndex<Contact>();
  yield* visitInBatches(existingContacts, [0.7, 0.8], (contact) =>
    existingClients.addEntry(buildMatchKeys(contact), contact),
  );

  const plannedGroups: PlannedRow[][] = [];
  yield* visitInBatches(groups, [0.8, 1], (group) =>
    plannedGroups.push(planGroup(group, existingClients, labels)),
  );
  return plannedGroups.flat().sort((left, right) => left.rowNumber - right.rowNumber);
}

export function listNewClients(plan: readonly PlannedRow[]): ClientInput[] {
  return plan.filter(({ status }) => status === 'new').map(({ client }) => client);
}
