// Parses each row, and groups the rows that describe one client.
import { MAX_LINE_LENGTH } from '../fieldSchemas';
import { extractDigits } from '../search';
import { isExportLayout } from './columns';
import { buildMatchKeys, ContactIndex, type MatchKeys } from './ContactIndex';
import { createDetailsReader, type ClientDetails } from './details';
import { selectContact, type Contact } from './fields';
import type { ClientTable } from './table';
import { visitInBatches, type ProgressRange, type Pausable } from './pausable';

export type RowFault = 'extraCells' | 'missingName' | 'nameTooLong' | 'totalRow';

export interface ParsedRow {
  rowNumber: number;
  details: ClientDetails;
  contact: Contact;
  keys: MatchKeys;
  fault: RowFault | null;
}

/** The rows of one client, such as one for each of its properties. */
export type RowGroup = [ParsedRow, ...ParsedRow[]];

const TOTAL_PATTERN =
  /^(?:(?:grand )?totals?|合计|总计|कुल|jumlah|合計|합계|tổng(?: cộng)?)[\s:\d]*$/i;

function hasOnlyName({ phone, email, address }: Contact): boolean {
  return (phone ?? email ?? address) === null;
}

export function* groupRows(
  { columns, rows }: ClientTable,
  progressRange: ProgressRange,
): Pausable<RowGroup[]> {
  const readDetails = createDetailsReader(columns);
  const isExport = isExportLayout(columns);
  const groups: RowGroup[] = [];
  const groupsByContact = new ContactIndex<RowGroup>();
  const groupsByContent = new Map<string, RowGroup>();

  function matchContact({ keys }: ParsedRow, newGroup: RowGroup): RowGroup {
    const group = groupsByContact.findEntry(keys) ?? newGroup;
    groupsByContact.addEntry(keys, group);
    return group;
  }

  function matchContent({ details }: ParsedRow, newGroup: RowGroup): RowGroup {
    const content = JSON.stringify({
      ...details,
      phone: details.phone.map((phone) => extractDigits(phone) || phone),
    });
    const group = groupsByContent.get(content) ?? newGroup;
    groupsByContent.set(content, group);
    return group;
  }

  // The app's export has one row for each client, so only identical rows are merged there.
  const matchGroup = isExport ? matchContent : matchContact;

  function findRowFault(cells: readonly string[], contact: Contact): RowFault | null {
    // An unquoted delimiter shifts the cells after it, so none of them can be trusted.
    if (cells.slice(columns.length).some(Boolean)) return 'extraCells';
    if (contact.name === '') return 'missingName';
    if (contact.name.length > MAX_LINE_LENGTH) return 'nameTooLong';
    return !isExport && hasOnlyName(contact) && TOTAL_PATTERN.test(contact.name)
      ? 'totalRow'
      : null;
  }

  yield* visitInBatches(rows, progressRange, ({ rowNumber, cells }) => {
    const details = readDetails(cells);
    const contact = selectContact(details);
    const fault = findRowFault(cells, contact);
    const row = { rowNumber, details, contact, keys: buildMatchKeys(contact), fault };
    const newGroup: RowGroup = [row];
    // A name alone does not show that two rows describe one person.
    const group = row.fault || hasOnlyName(contact) ? newGroup : matchGroup(row, newGroup);
    if (group === newGroup) groups.push(group);
    else group.push(row);
  });
  return groups;
}
