import type { ClientInput } from '../client';

export type ClientField = keyof ClientInput;

/** What a column can hold, under the client field that it fills. */
export const FIELD_ROLES = {
  name: ['name', 'firstName', 'middleName', 'lastName', 'company'],
  phone: ['phone'],
  email: ['email'],
  address: ['address', 'street', 'street2', 'city', 'state', 'postalCode', 'country'],
  notes: ['notes'],
} as const satisfies Record<ClientField, readonly string[]>;

export type ColumnRole = (typeof FIELD_ROLES)[ClientField][number];

export const CLIENT_FIELDS = Object.keys(FIELD_ROLES) as ClientField[];
export const COLUMN_ROLES: ColumnRole[] = Object.values(FIELD_ROLES).flat();

export function isRoleOfField(role: ColumnRole | null, field: ClientField): boolean {
  return FIELD_ROLES[field].some((fieldRole) => fieldRole === role);
}
