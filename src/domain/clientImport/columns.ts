// Recognizes the columns of a header row.
import { normalizeSearchText } from '../search';
import {
  HEADER_ALIASES,
  LEADING_LAST_NAME_ALIASES,
  PLAIN_NAME_ALIASES,
  QUALIFIER_ALIASES,
} from './headerAliases';
import { CLIENT_FIELDS, COLUMN_ROLES, isRoleOfField, type ColumnRole } from './roles';

export interface ImportColumn {
  index: number;
  header: string;
  /** Null if the column is not imported. */
  role: ColumnRole | null;
  /** Such as `billing` or `address2`, or empty. Address parts that share one form one address. */
  qualifier: string;
  /** The index of the header among the aliases of its role, or null if it is not recognized. */
  aliasIndex: number | null;
}

const NUMBERED_ADDRESS_PATTERN = /^address\d+/;

function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(/#s|\(s\)|[\s_\-–.:*#/()']/g, '');
}

function parseAliases(aliases: string): string[] {
  return aliases.split(',').map(normalizeHeader);
}

const ALIAS_MATCHES = new Map(
  COLUMN_ROLES.flatMap((role) =>
    parseAliases(HEADER_ALIASES[role]).map((key, aliasIndex) => [key, { role, aliasIndex }]),
  ),
);
const PLAIN_NAME_KEYS = parseAliases(PLAIN_NAME_ALIASES);
const LEADING_LAST_NAME_KEYS = parseAliases(LEADING_LAST_NAME_ALIASES);
const BILLING_QUALIFIERS = parseAliases(QUALIFIER_ALIASES.billing);

/** In order of preference. */
const QUALIFIERS = [
  ...parseAliases(QUALIFIER_ALIASES.service),
  '',
  ...parseAliases(QUALIFIER_ALIASES.other),
  ...BILLING_QUALIFIERS,
];

/** Returns `city` for `serviceaddresscity`, or an empty string if `key` lacks `qualifier`. */
function removeQualifier(key: string, qualifier: string): string {
  if (key.endsWith(qualifier)) return key.slice(0, key.length - qualifier.length);
  return key.startsWith(qualifier) ? key.slice(qualifier.length).replace(/^address(?=\D)/, '') : '';
}

function detectColumn(header: string, index: number): ImportColumn {
  const key = normalizeHeader(header);
  for (const qualifier of ['', ...(key.match(NUMBERED_ADDRESS_PATTERN) ?? QUALIFIERS)]) {
    const alias = removeQualifier(key, qualifier);
    const match = ALIAS_MATCHES.get(alias) ?? ALIAS_MATCHES.get(alias.replace(/\d/g, ''));
    // Neither `Service Name` nor `Customer #` is the name of the client.
    const canBeName = qualifier === '' && !header.includes('#');
    if (match && (canBeName || !isRoleOfField(match.role, 'name'))) {
      return { index, header, qualifier, ...match };
    }
  }
  return { index, header, role: null, qualifier: '', aliasIndex: null };
}

export function detectColumns(headers: readonly string[]): ImportColumn[] {
  const columns = headers.map(detectColumn);
  const hasFirstName = columns.some(({ role }) => role === 'firstName');
  const hasLastName = columns.some(({ role }) => role === 'lastName');
  if (hasFirstName === hasLastName) return columns;
  const role = hasFirstName ? 'lastName' : 'firstName';
  return columns.map((column) =>
    PLAIN_NAME_KEYS.includes(normalizeHeader(column.header)) ? { ...column, role } : column,
  );
}

function getQualifierRank({ qualifier }: ImportColumn): number {
  return QUALIFIERS.indexOf(NUMBERED_ADDRESS_PATTERN.test(qualifier) ? '' : qualifier);
}

function getRoleRank({ role }: ImportColumn): number {
  return role === null ? COLUMN_ROLES.length : COLUMN_ROLES.indexOf(role);
}

function getHeaderNumber({ header }: ImportColumn): number {
  return Number(header.match(/\d+/)?.[0] ?? 0);
}

/** Sorts by header, so that the order of the columns in the file does not affect the result. */
export function sortByPreference(columns: readonly ImportColumn[]): ImportColumn[] {
  return [...columns].sort(
    (left, right) =>
      getQualifierRank(left) - getQualifierRank(right) ||
      getRoleRank(left) - getRoleRank(right) ||
      getHeaderNumber(left) - getHeaderNumber(right) ||
      (left.aliasIndex ?? ALIAS_MATCHES.size) - (right.aliasIndex ?? ALIAS_MATCHES.size),
  );
}

export function isBillingQualifier(qualifier: string): boolean {
  return BILLING_QUALIFIERS.includes(qualifier);
}

export function hasLeadingLastName(columns: readonly ImportColumn[]): boolean {
  return columns.some(({ header }) => LEADING_LAST_NAME_KEYS.includes(normalizeHeader(header)));
}

/** True for the layout of the app's own export: one column for each field, and no other. */
export function isExportLayout(columns: readonly ImportColumn[]): boolean {
  const roles = columns.filter(({ header }) => header !== '').map(({ role }) => role);
  return (
    roles.length === CLIENT_FIELDS.length && CLIENT_FIELDS.every((field) => roles.includes(field))
  );
}
