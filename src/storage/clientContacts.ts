import type { ClientInput } from '../domain/client';
import type { Contact } from '../domain/clientImport/fields';
import type { Db } from './database';
import { clients } from './schema';

const CONTACT_COLUMNS = {
  name: clients.name,
  phone: clients.phone,
  email: clients.email,
  address: clients.address,
};

export function listClientContacts(db: Db): Promise<Contact[]> {
  return db.select(CONTACT_COLUMNS).from(clients);
}

/** Lists every client in name order. */
export function listClientExportRows(db: Db): Promise<ClientInput[]> {
  return db
    .select({ ...CONTACT_COLUMNS, notes: clients.notes })
    .from(clients)
    .orderBy(clients.searchName, clients.id);
}
