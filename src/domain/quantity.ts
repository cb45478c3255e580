import { getDecimalSeparator, parseDecimal, type ParseResult } from './decimal';

/** Quantities are integer millionths of a unit, so sums are exact. */
export const MICRO_PER_UNIT = 1_000_000;
export const MAX_QUANTITY_MICRO = 9_999_999 * MICRO_PER_UNIT;

export const UNITS = ['ml', 'L', 'g', 'kg', 'unit', 'flOz', 'gal', 'oz', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

export function toMicro(quantity: number): number {
  return Math.round(quantity * MICRO_PER_UNIT);
}

/** Parses a typed quantity into millionths. `locale` is a tag with a region, such as `es-MX`. */
export function parseQuantity(text: string, locale: string): ParseResult {
  return parseDecimal(text, {
    fractionDigits: 6,
    classifySeparator: (separator) =>
      separator === getDecimalSeparator(locale) ? 'decimal' : 'ambiguous',
  });
}
