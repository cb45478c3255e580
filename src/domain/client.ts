import { z } from 'zod';
import {
  notesSchema,
  optionalEmailSchema,
  optionalTextSchema,
  requiredTextSchema,
} from './fieldSchemas';
import { extractDigits, normalizeSearchText } from './search';

export const clientFormSchema = z.object({
  name: requiredTextSchema,
  phone: optionalTextSchema,
  email: optionalEmailSchema,
  address: optionalTextSchema,
  notes: notesSchema,
});

export type ClientFormValues = z.input<typeof clientFormSchema>;
export type ClientInput = z.output<typeof clientFormSchema>;

export interface ClientSearchColumns {
  searchName: string;
  searchText: string;
}

export function buildClientSearchColumns(client: Omit<ClientInput, 'notes'>): ClientSearchColumns {
  const searchName = normalizeSearchText(client.name);
  const details = [client.phone, client.email, client.address].map((text) =>
    normalizeSearchText(text ?? ''),
  );
  // A normalized query has no line break, so it cannot match across two fields.
  const searchText = [searchName, extractDigits(client.phone ?? ''), ...details].join('\n');
  return { searchName, searchText };
}
