// Joins address parts into one line for each address.
import { buildObject } from '../collections';
import { readCell, splitLines, splitValues } from './cells';
import { isBillingQualifier, type ImportColumn } from './columns';
import { FIELD_ROLES, isRoleOfField } from './roles';

type AddressRole = (typeof FIELD_ROLES.address)[number];

/** The columns of one address. */
export interface AddressGroup {
  isBilling: boolean;
  columns: ImportColumn[];
}

/** Groups the address columns by qualifier, in the order of `columns`. */
export function groupAddressColumns(columns: readonly ImportColumn[]): AddressGroup[] {
  const addressColumns = columns.filter(({ role }) => isRoleOfField(role, 'address'));
  const streetQualifiers = addressColumns
    .filter(({ role }) => role === 'address' || role === 'street')
    .map(({ qualifier }) => qualifier);
  // A plain `City` belongs to `Service Address` unless a plain `Address` exists too.
  const defaultQualifier = streetQualifiers.includes('') ? '' : (streetQualifiers[0] ?? '');
  const getQualifier = (column: ImportColumn): string => column.qualifier || defaultQualifier;

  return [...new Set(addressColumns.map(getQualifier))].map((qualifier) => ({
    isBilling: isBillingQualifier(qualifier),
    columns: addressColumns.filter((column) => getQualifier(column) === qualifier),
  }));
}

function joinSegments(segments: readonly string[]): string {
  return segments.reduce(
    (line, segment) =>
      line && segment ? `${line.replace(/,$/, '')}, ${segment}` : line || segment,
    '',
  );
}

function joinAddress(parts: Record<AddressRole, string>): string {
  const { address } = parts;
  // Google Contacts gives each address both formatted and in parts.
  const isFormatted = parts.street !== '' && address.includes(parts.street);
  const { street, street2, city, state, postalCode, country } = isFormatted
    ? buildObject(FIELD_ROLES.address, (role) => (address.includes(parts[role]) ? '' : parts[role]))
    : parts;
  const addressSegments = address.split(', ');
  const segments = [street, street2, city, `${state} ${postalCode}`.trim(), country];
  return joinSegments([
    address,
    ...segments.filter((segment) => !addressSegments.includes(segment)),
  ]);
}

export function readAddresses(cells: readonly string[], { columns }: AddressGroup): string[] {
  const addresses: Record<AddressRole, string>[] = [];
  for (const column of columns.filter(({ index }) => cells[index])) {
    const role = column.role as AddressRole;
    splitValues(readCell(cells, column)).forEach((value, addressIndex) => {
      const parts = (addresses[addressIndex] ??= buildObject(FIELD_ROLES.address, () => ''));
      parts[role] = joinSegments([parts[role], ...splitLines(value)]);
    });
  }
  return addresses.map(joinAddress).filter(Boolean);
}
