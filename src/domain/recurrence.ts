import { z } from 'zod';
import { addToDate, type LocalDate } from './dates';
import { normalizeDigits } from './decimal';
import { REPEAT_UNITS, type RepeatUnit } from './enums';

export interface RepeatInterval {
  intervalCount: number;
  intervalUnit: RepeatUnit;
}

export interface SeriesSchedule extends RepeatInterval {
  anchorDate: LocalDate;
  anchorIndex: number;
}

export interface Occurrence {
  index: number;
  date: LocalDate;
}

export const REPEAT_PRESETS: readonly RepeatInterval[] = [
  ...[1, 2].map((intervalCount) => ({ intervalCount, intervalUnit: 'week' as const })),
  ...[1, 2, 3, 6, 12].map((intervalCount) => ({ intervalCount, intervalUnit: 'month' as const })),
];

export const repeatFormSchema = z.object({
  intervalCount: z
    .string()
    .transform((text) => normalizeDigits(text).trim())
    .refine((text) => /^[1-9]\d?$/.test(text), 'validation.repeatCount')
    .transform(Number),
  intervalUnit: z.enum(REPEAT_UNITS),
});

export function isSameInterval(first: RepeatInterval, second: RepeatInterval): boolean {
  return first.intervalCount === second.intervalCount && first.intervalUnit === second.intervalUnit;
}

/** Counts from the anchor, so a short month does not shift the dates after it. */
function getOccurrenceDate(schedule: SeriesSchedule, index: number): LocalDate {
  const unitCount = (index - schedule.anchorIndex) * schedule.intervalCount;
  return addToDate(schedule.anchorDate, unitCount, schedule.intervalUnit);
}

/** Returns the first occurrence after `previousIndex` that is not before `earliestDate`. */
export function findNextOccurrence(
  schedule: SeriesSchedule,
  previousIndex: number,
  earliestDate: LocalDate,
): Occurrence {
  let index = previousIndex + 1;
  while (getOccurrenceDate(schedule, index) < earliestDate) index += 1;
  return { index, date: getOccurrenceDate(schedule, index) };
}
