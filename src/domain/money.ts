import { CURRENCY_PRESETS, type Currency } from './currency';
import { getGroupingSeparator, normalizeDigits, parseDecimal, type ParseResult } from './decimal';

/** Amounts are integer hundredths in every currency, so a currency change rescales nothing. */
export const MINOR_PER_MAJOR = 100;
/** The largest amount in any currency: 999,999,999. */
export const MAX_AMOUNT_MINOR = 99_999_999_900;
/** The largest amount in a currency with decimals: 9,999,999.99. */
const MAX_DECIMAL_AMOUNT_MINOR = 999_999_999;

// Only known markers are removed, so that a multiplier, as in `1.5k` or `5万`, is refused.
const CURRENCY_MARKER = [
  ...CURRENCY_PRESETS.map((preset) => preset.code),
  '[a-z]{0,2}[$£¥\\u20a0-\\u20c0]',
  'r[ps]\\.?|rmb?|vnđ|đ|रु\\.?|[円元원]',
].join('|');
const CURRENCY_AFFIX_PATTERN = new RegExp(`^(?:${CURRENCY_MARKER})|(?:${CURRENCY_MARKER})$`, 'gi');

export function getMaxAmountMinor(currency: Currency): number {
  return currency.fractionDigits === 0 ? MAX_AMOUNT_MINOR : MAX_DECIMAL_AMOUNT_MINOR;
}

/** Parses a typed amount into hundredths. `locale` is a tag with a region, such as `es-MX`. */
export function parseMoney(text: string, locale: string): ParseResult {
  return parseDecimal(normalizeDigits(text).trim().replace(CURRENCY_AFFIX_PATTERN, ''), {
    fractionDigits: 2,
    classifySeparator: (separator) =>
      separator === getGroupingSeparator(locale) ? 'grouping' : 'ambiguous',
  });
}
