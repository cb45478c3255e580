import type { TFunction } from 'i18next';
import type { DetailKind } from '../domain/clientImport/details';
import type { ColumnRole } from '../domain/clientImport/roles';

/** Labels a column in the export and the import preview, and a value that moves to the notes. */
export function getClientColumnLabel(role: ColumnRole | DetailKind, t: TFunction): string {
  switch (role) {
    case 'name':
    case 'notes':
      return t(`common.${role}`);
    case 'phone':
    case 'email':
    case 'address':
      return t(`contact.${role}`);
    default:
      return t(`clientCsv.roles.${role}`);
  }
}
