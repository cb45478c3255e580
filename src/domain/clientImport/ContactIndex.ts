import { extractDigits, normalizeSearchText } from '../search';
import type { Contact } from './fields';

/** Comparing only the last digits ignores a country code or a trunk prefix. */
const COMPARED_DIGIT_COUNT = 8;

export interface MatchKeys {
  contactKeys: string[];
  addressKey: string;
}

export function buildMatchKeys({ name, phone, email, address }: Contact): MatchKeys {
  const nameKey = normalizeSearchText(name);
  const phoneDigits = extractDigits(phone ?? '').slice(-COMPARED_DIGIT_COUNT);
  return {
    contactKeys: [phoneDigits, email?.toLowerCase()]
      .filter(Boolean)
      .map((value) => `${nameKey}\ncontact\n${value}`),
    addressKey: `${nameKey}\naddress\n${normalizeSearchText(address?.replace(/[.,]/g, ' ') ?? '')}`,
  };
}

/**
 * The duplicate rule, in constant time. A contact matches an entry with the same name and the same
 * phone or email. A contact that has neither matches an entry with the same name and address.
 */
export class ContactIndex<Entry> {
  private readonly entries = new Map<string, Entry>();

  addEntry({ contactKeys, addressKey }: MatchKeys, entry: Entry): void {
    for (const key of [...contactKeys, addressKey]) {
      if (!this.entries.has(key)) this.entries.set(key, entry);
    }
  }

  findEntry({ contactKeys, addressKey }: MatchKeys): Entry | undefined {
    const keys = contactKeys.length > 0 ? contactKeys : [addressKey];
    return keys.map((key) => this.entries.get(key)).find((entry) => entry !== undefined);
  }
}
