import { extractDigits, normalizeSearchText } from '../search';
import type { Contact } from './fields';

/** Comparing only the last digits ignores a country code or a trunk prefix. */
const COMPARED_DIGIT_COUNT = 8;

export interface MatchKeys {
  contactKeys: string[];
  addressKey: string;
  hasAddress: boolean;
}

export function buildMatchKeys({ name, phone, email, address }: Contact): MatchKeys {
  const nameKey = normalizeSearchText(name);
  const phoneDigits = extractDigits(phone ?? '').slice(-COMPARED_DIGIT_COUNT);
  return {
    hasAddress: address !== null,
    contactKeys: [phoneDigits, email?.toLowerCase()]
      .filter(Boolean)
      .map((value) => `${nameKey}\ncontact\n${value}`),
    addressKey: `${nameKey}\naddress\n${normalizeSearchText(address?.replace(/[.,]/g, ' ') ?? '')}`,
  };
}

/**
 * The duplicate rule, in constant time. A contact matches an entry with the same name and the same
 * phone or email. If either of the two has neither, the same name and address suffice.
 */
export class ContactIndex<Entry> {
  private readonly entries = new Map<string, Entry>();

  private readonly addressOnlyEntries = new Map<string, Entry>();

  addEntry({ contactKeys, addressKey, hasAddress }: MatchKeys, entry: Entry): void {
    if (hasAddress && contactKeys.length === 0) this.addressOnlyEntries.set(addressKey, entry);
    for (const key of [...contactKeys, addressKey]) {
      if (!this.entries.has(key)) this.entries.set(key, entry);
    }
  }

  findEntry({ contactKeys, addressKey }: MatchKeys): Entry | undefined {
    const keys = contactKeys.length > 0 ? contactKeys : [addressKey];
    const match = keys.map((key) => this.entries.get(key)).find((entry) => entry !== undefined);
    return match ?? this.addressOnlyEntries.get(addressKey);
  }
}
