// Fills the five fields of a client. Every value that fills no other field goes to the notes.
import type { ClientInput } from '../client';
import { emailSchema, MAX_LINE_LENGTH } from '../fieldSchemas';
import { normalizeSearchText } from '../search';
import { DETAIL_KINDS, formatNoteLine, type ClientDetails, type DetailKind } from './details';

export type Contact = Omit<ClientInput, 'notes'>;
export type NoteLabels = Partial<Record<DetailKind, string>>;
export type RowWarning = 'malformedEmail' | 'roundedPhone';

// A spreadsheet saves a long number as 8.49123E+10, which has lost its last digits.
const ROUNDED_NUMBER_PATTERN = /^\d[.,]\d+E\+\d+$/i;

function fitsLine(text: string): boolean {
  return text.length <= MAX_LINE_LENGTH;
}

function isValidEmail(text: string): boolean {
  return fitsLine(text) && emailSchema.safeParse(text).success;
}

function isRoundedNumber(text: string): boolean {
  return ROUNDED_NUMBER_PATTERN.test(text);
}

/** The name is empty if `details` has neither a name nor a company. */
export function selectContact(details: ClientDetails): Contact {
  return {
    name: details.name[0] ?? details.company[0] ?? '',
    phone: details.phone.find((phone) => fitsLine(phone) && !isRoundedNumber(phone)) ?? null,
    email: details.email.find(isValidEmail) ?? null,
    address: details.address.find(fitsLine) ?? details.billingAddress.find(fitsLine) ?? null,
  };
}

export function buildNotes(
  details: ClientDetails,
  { name, phone, email, address }: Contact,
  labels: NoteLabels,
): string | null {
  // A billing column often repeats only the street of the service address.
  const fieldValues = [name, phone, email, address, address?.split(', ')[0]];
  const extras = DETAIL_KINDS.flatMap((kind) =>
    details[kind].filter((value) => !fieldValues.includes(value)).map((value) => ({ kind, value })),
  );
  const lines = [...details.notes];
  if (extras.length > 0) {
    const seenKeys = new Set(fieldValues.map((value) => normalizeSearchText(value ?? '')));
    for (const { kind, value } of extras) {
      const key = normalizeSearchText(value);
      if (!seenKeys.has(key)) lines.push(formatNoteLine(labels[kind], value));
      seenKeys.add(key);
    }
  }
  return lines.join('\n') || null;
}

export function findWarning(details: ClientDetails): RowWarning | null {
  if (details.phone.some(isRoundedNumber)) return 'roundedPhone';
  return details.email.every(isValidEmail) ? null : 'malformedEmail';
}
