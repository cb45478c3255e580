// Schemas for form fields. Each error message is a catalog key, which the field translates.
import { z } from 'zod';
import type { Currency } from './currency';
import type { ParseResult } from './decimal';
import { getMaxAmountMinor, parseMoney } from './money';
import { MAX_QUANTITY_MICRO, parseQuantity } from './quantity';

export const MAX_LINE_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;

export interface NumberLocale {
  locale: string;
  currency: Currency;
}

const lineSchema = z.string().trim().max(MAX_LINE_LENGTH, 'validation.lineTooLong');

/** Accepts blank text as `blankValue`, and passes any other text to `schema`. */
export function allowBlank<Output, Blank>(
  schema: z.ZodType<Output, string>,
  blankValue: Blank,
): z.ZodType<Output | Blank, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable())
    .transform((value) => value ?? blankValue);
}

export const requiredTextSchema = lineSchema.min(1, 'validation.required');
export const optionalTextSchema = allowBlank(lineSchema, null);
export const notesSchema = allowBlank(
  z.string().max(MAX_NOTES_LENGTH, 'validation.notesTooLong'),
  null,
);
export const emailSchema = z.email({
  pattern: /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/,
  error: 'validation.email',
});

export const optionalEmailSchema = allowBlank(lineSchema.pipe(emailSchema), null);

/** The value of a picker that must be chosen. An empty picker holds null. */
export const selectionSchema = z.string().nullable().pipe(z.string('validation.choose'));

function createNumberSchema(
  kind: 'money' | 'quantity',
  parse: (text: string) => ParseResult,
  maxValue: number,
): z.ZodType<number, string> {
  return requiredTextSchema.transform((text, context) => {
    const result = parse(text);
    if (result.ok && Math.abs(result.value) <= maxValue) return result.value;
    context.addIssue(`validation.${kind}.${result.ok ? 'tooLarge' : result.error}`);
    return z.NEVER;
  });
}

/**
 * Parses a required amount of 0 or more into hundredths. `initialMinor` is always accepted, because
 * it may have been saved under a currency with a higher limit.
 */
export function createMoneySchema(
  { locale, currency }: NumberLocale,
  initialMinor = 0,
): z.ZodType<number, string> {
  // parseMoney knows the markers of the presets, but not a custom symbol.
  const customSymbol = currency.code === null ? currency.symbol : '';
  const parse = (text: string): ParseResult => parseMoney(text.replace(customSymbol, ''), locale);
  return createNumberSchema('money', parse, Math.max(getMaxAmountMinor(currency), initialMinor));
}

/** Parses a required quantity of 0 or more into millionths. */
export function createQuantitySchema(locale: string): z.ZodType<number, string> {
  return createNumberSchema('quantity', (text) => parseQuantity(text, locale), MAX_QUANTITY_MICRO);
}

/** Like `createQuantitySchema`, but accepts a minus sign, because a stock can be negative. */
export function createSignedQuantitySchema(locale: string): z.ZodType<number, string> {
  function parseSigned(text: string): ParseResult {
    const unsignedText = text.replace(/^[-−]/, '');
    const result = parseQuantity(unsignedText, locale);
    return result.ok && unsignedText !== text ? { ok: true, value: -result.value } : result;
  }
  return createNumberSchema('quantity', parseSigned, MAX_QUANTITY_MICRO);
}

export function requirePositive(schema: z.ZodType<number, string>): z.ZodType<number, string> {
  return schema.pipe(z.number().positive('validation.positive'));
}
