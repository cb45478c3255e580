import { z } from 'zod';

export interface Currency {
  /** The ISO 4217 code of a preset, or null for a custom symbol. */
  code: string | null;
  symbol: string;
  fractionDigits: 0 | 2;
}

export const CURRENCY_PRESETS = [
  { code: 'USD', symbol: '$', fractionDigits: 2 },
  { code: 'EUR', symbol: '€', fractionDigits: 2 },
  { code: 'GBP', symbol: '£', fractionDigits: 2 },
  { code: 'AUD', symbol: '$', fractionDigits: 2 },
  { code: 'CAD', symbol: '$', fractionDigits: 2 },
  { code: 'CNY', symbol: '¥', fractionDigits: 2 },
  { code: 'IDR', symbol: 'Rp', fractionDigits: 0 },
  { code: 'INR', symbol: '₹', fractionDigits: 2 },
  { code: 'JPY', symbol: '¥', fractionDigits: 0 },
  { code: 'KRW', symbol: '₩', fractionDigits: 0 },
  { code: 'MXN', symbol: '$', fractionDigits: 2 },
  { code: 'MYR', symbol: 'RM', fractionDigits: 2 },
  { code: 'SGD', symbol: '$', fractionDigits: 2 },
  { code: 'VND', symbol: '₫', fractionDigits: 0 },
] as const satisfies readonly Currency[];

/** Returns the preset for `code`, else a custom currency with `symbol`, else the US dollar. */
export function resolveCurrency(code: string | null, symbol: string | null): Currency {
  const preset = CURRENCY_PRESETS.find((candidate) => candidate.code === code);
  if (preset) return preset;
  return symbol ? { code: null, symbol, fractionDigits: 2 } : CURRENCY_PRESETS[0];
}

/** A symbol is removed from typed amounts, so it must not look like part of a number. */
export const customCurrencyFormSchema = z.object({
  symbol: z
    .string()
    .trim()
    .regex(/^[^\d.,'’-]\D{0,4}$/, 'validation.currencySymbol'),
});
