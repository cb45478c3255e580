import type { TFunction } from 'i18next';
import type { NumberLocale } from '../domain/fieldSchemas';
import { createDateFormatter, type DateFormatter, type DateLocale } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export type FormatOptions = NumberLocale & DateLocale;
export type Formatter = FormatOptions & NumberFormatter & DateFormatter;

export function createFormatter(options: FormatOptions, t: TFunction): Formatter {
  return { ...options, ...createNumberFormatter(options, t), ...createDateFormatter(options) };
}
