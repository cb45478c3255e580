import { z } from 'zod';
import type { LocalDate, LocalTime } from './dates';
import {
  allowBlank,
  createMoneySchema,
  notesSchema,
  optionalTextSchema,
  selectionSchema,
  type NumberLocale,
} from './fieldSchemas';
import type { RepeatInterval } from './recurrence';
import { normalizeSearchText } from './search';

export interface JobFields {
  clientId: string;
  pestTypeId: string;
  serviceTypeId: string;
  scheduledDate: LocalDate;
  scheduledTime: LocalTime | null;
  location: string | null;
  priceMinor: number;
  notes: string | null;
}

export interface JobInput extends JobFields {
  repeat: RepeatInterval | null;
}

export interface JobFormValues extends Pick<
  JobInput,
  'scheduledDate' | 'scheduledTime' | 'repeat'
> {
  clientId: string | null;
  pestTypeId: string | null;
  serviceTypeId: string | null;
  location: string;
  price: string;
  notes: string;
}

const REPORTED_FIELDS = [
  'clientId',
  'pestTypeId',
  'serviceTypeId',
  'location',
  'priceMinor',
] as const;

export function createJobFormSchema(
  numberLocale: NumberLocale,
  initialMinor?: number,
): z.ZodType<JobInput, JobFormValues> {
  return z
    .object({
      clientId: selectionSchema,
      location: optionalTextSchema,
      pestTypeId: selectionSchema,
      serviceTypeId: selectionSchema,
      scheduledDate: z.string(),
      scheduledTime: z.string().nullable(),
      repeat: z.custom<RepeatInterval>().nullable(),
      price: allowBlank(createMoneySchema(numberLocale, initialMinor), 0),
      notes: notesSchema,
    })
    .transform(({ price, ...fields }) => ({ ...fields, priceMinor: price }));
}

export function buildJobSearchText(job: Pick<JobFields, 'location'>): string {
  return normalizeSearchText(job.location ?? '');
}

/** Returns whether an edit changes a field that the service report shows. */
export function changesServiceReport(before: JobFields, after: JobFields): boolean {
  return REPORTED_FIELDS.some((field) => before[field] !== after[field]);
}
