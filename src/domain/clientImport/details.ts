// Collects every mapped value of a row.
import { buildObject } from '../collections';
import { groupAddressColumns, readAddresses } from './addresses';
import { readCell, splitEmails, splitLines, splitPhones } from './cells';
import { hasLeadingLastName, isExportLayout, sortByPreference, type ImportColumn } from './columns';
import { COLUMN_ROLES, type ColumnRole } from './roles';

/** The kinds of value that move to the notes when they fill no field. */
export const DETAIL_KINDS = [
  'company',
  'name',
  'phone',
  'email',
  'address',
  'billingAddress',
] as const;
export type DetailKind = (typeof DETAIL_KINDS)[number];

/** The values of one client, with the preferred one of each kind first. */
export type ClientDetails = Record<DetailKind | 'notes', string[]>;

// Kana, Han and Hangul.
const CJK_NAME_PATTERN = /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff]+$/;

export function formatNoteLine(label: string | undefined, value: string): string {
  return label ? `${label}: ${value}` : value;
}

/** `parts` are the first, middle and last name. */
function joinName(parts: readonly string[], isLastNameLeading: boolean): string {
  // Beside `First Name`, a `Name` column holds the family name in some files and the full name in others.
  const fullName = parts.find(
    (part) => part.includes(' ') && parts.every((other) => ` ${part} `.includes(` ${other} `)),
  );
  if (fullName) return fullName;
  const isCjk = parts.every((part) => CJK_NAME_PATTERN.test(part));
  return (isCjk || isLastNameLeading ? [...parts].reverse() : parts).join(isCjk ? '' : ' ');
}

export function createDetailsReader(
  columns: readonly ImportColumn[],
): (cells: readonly string[]) => ClientDetails {
  const sortedColumns = sortByPreference(columns);
  const columnsByRole = buildObject(COLUMN_ROLES, (role) =>
    sortedColumns.filter((column) => column.role === role),
  );
  const addressGroups = groupAddressColumns(sortedColumns);
  const serviceGroups = addressGroups.filter(({ isBilling }) => !isBilling);
  const billingGroups = addressGroups.filter(({ isBilling }) => isBilling);
  const isLastNameLeading = hasLeadingLastName(columns);
  // The form accepts two numbers in its phone field, and an export must import unchanged.
  const splitPhoneCell = isExportLayout(columns) ? splitLines : splitPhones;

  return (cells) => {
    const readValues = (role: ColumnRole): string[] =>
      columnsByRole[role].map((column) => readCell(cells, column)).filter(Boolean);
    const readLines = (role: ColumnRole): string[] =>
      readValues(role).map((value) => splitLines(value).join(' '));

    function readNames(): string[] {
      const fullNames = readLines('name');
      const parts = (['firstName', 'middleName', 'lastName'] as const)
        .map((role) => readLines(role).join(' '))
        .filter(Boolean);
      const joinedName = joinName(parts, isLastNameLeading);
      // A full name that contains the parts may have more of them, such as a title.
      const isFullNamePreferred = (fullNames[0] ?? '').includes(joinedName);
      return isFullNamePreferred ? fullNames : [joinedName, ...fullNames];
    }

    /** A column that only the user mapped, such as `Gate code`, needs its header to make sense. */
    function readNote(column: ImportColumn): string[] {
      const value = readCell(cells, column);
      return value ? [formatNoteLine(column.aliasIndex === null ? column.header : '', value)] : [];
    }

    return {
      name: readNames(),
      company: readLines('company'),
      phone: readValues('phone').flatMap(splitPhoneCell),
      email: readValues('email').flatMap(splitEmails),
      address: serviceGroups.flatMap((group) => readAddresses(cells, group)),
      billingAddress: billingGroups.flatMap((group) => readAddresses(cells, group)),
      notes: columnsByRole.notes.flatMap(readNote),
    };
  };
}

export function mergeDetails(detailsList: readonly ClientDetails[]): ClientDetails {
  return buildObject([...DETAIL_KINDS, 'notes'], (kind) => [
    ...new Set(detailsList.flatMap((details) => details[kind])),
  ]);
}
