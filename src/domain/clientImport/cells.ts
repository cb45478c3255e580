// Reads a cell, and splits one that holds several values.
import { unescapeCsvText } from '../csv';
import { extractDigits } from '../search';
import type { ImportColumn } from './columns';

const MIN_PHONE_DIGIT_COUNT = 7;

export function readCell(cells: readonly string[], { index }: ImportColumn): string {
  return unescapeCsvText(cells[index] ?? '').trim();
}

/** Splits at the ` ::: ` of Google Contacts. Empty values stay, so parallel cells line up. */
export function splitValues(text: string): string[] {
  return text.split(/(?:^|\s):::(?=\s|$)/).map((value) => value.trim());
}

function splitNonEmpty(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

export function splitLines(text: string): string[] {
  return splitNonEmpty(text, '\n');
}

/** Splits at `separator` only where every part is a whole value, so `555-0100, ext. 2` stays. */
function splitList(text: string, separator: RegExp, isValue: (part: string) => boolean): string[] {
  return splitValues(text)
    .flatMap(splitLines)
    .flatMap((line) => {
      const parts = splitNonEmpty(line, separator);
      return parts.length > 0 && parts.every(isValue) ? parts : [line];
    });
}

export function splitPhones(text: string): string[] {
  return splitList(text, /[,;/|]/, (part) => extractDigits(part).length >= MIN_PHONE_DIGIT_COUNT);
}

export function splitEmails(text: string): string[] {
  return splitList(text, /[,;]\s|;|\s[/|]\s/, Boolean).flatMap((item) =>
    splitList(item, /[,\s]/, (part) => part.includes('@')),
  );
}
