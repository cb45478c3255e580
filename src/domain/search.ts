import { normalizeDigits } from './decimal';

const PHONE_QUERY_PATTERN = /^[\d\s()+.-]*\d[\d\s()+.-]*$/;

/**
 * Folds case, width, Latin accents and white space. Marks outside U+0300–036F stay, because they
 * distinguish Hindi and Japanese words.
 */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/đ/g, 'd')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/** Returns the digits of a query that is written like a phone number, else null. */
export function getPhoneQueryDigits(query: string): string | null {
  return PHONE_QUERY_PATTERN.test(normalizeDigits(query)) ? extractDigits(query) : null;
}
