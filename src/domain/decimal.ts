export type ParseError = 'invalid' | 'ambiguous' | 'tooPrecise' | 'tooLarge';
export type ParseResult = { ok: true; value: number } | { ok: false; error: ParseError };

export interface DecimalFormat {
  /** The result is an integer count of 10^-fractionDigits. */
  fractionDigits: number;
  /** Returns the role of the only separator in text such as `1,500`. */
  classifySeparator: (separator: string) => 'decimal' | 'grouping' | 'ambiguous';
}

const DEVANAGARI_ZERO = 0x0966;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
// Groups of three digits, or Indian groups of two, then an optional fraction after another separator.
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([., '’])(?:(?:\d{3}\2)*|(?:\d{2}\2)*)\d{3})(?:(?!\2)[.,](\d*))?$/;

export function getDecimalSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(1.5).charAt(1);
}

export function getGroupingSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(10_000).charAt(2);
}

/** Converts full-width and Devanagari digits, and compatibility punctuation, to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

function scaleDigits(integer: string, fraction: string, fractionDigits: number): ParseResult {
  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > fractionDigits) return { ok: false, error: 'tooPrecise' };
  const value = Number(
    integer.replace(/\D/g, '') + significantFraction.padEnd(fractionDigits, '0'),
  );
  return Number.isSafeInteger(value) ? { ok: true, value } : { ok: false, error: 'tooLarge' };
}

/** Parses a non-negative typed number, with either decimal separator, into a scaled integer. */
export function parseDecimal(text: string, format: DecimalFormat): ParseResult {
  const { fractionDigits, classifySeparator } = format;
  const normalizedText = normalizeDigits(text).replace('。', '.').trim();

  const ambiguousMatch = AMBIGUOUS_PATTERN.exec(normalizedText);
  if (ambiguousMatch) {
    const [, head = '', separator = '', tail = ''] = ambiguousMatch;
    const role = classifySeparator(separator);
    if (role === 'ambiguous') return { ok: false, error: 'ambiguous' };
    if (role === 'grouping') return scaleDigits(head + tail, '', fractionDigits);
  }

  const ungroupedMatch = UNGROUPED_PATTERN.exec(normalizedText);
  if (ungroupedMatch) {
    const [, integer = '', fraction = ''] = ungroupedMatch;
    return scaleDigits(integer, fraction, fractionDigits);
  }

  const groupedMatch = GROUPED_PATTERN.exec(normalizedText);
  if (groupedMatch) {
    const [, integer = '', , fraction = ''] = groupedMatch;
    return scaleDigits(integer, fraction, fractionDigits);
  }

  return { ok: false, error: 'invalid' };
}
