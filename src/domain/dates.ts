import dayjs from 'dayjs';

/** A calendar date in the device's time zone: `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time: `HH:mm`. */
export type LocalTime = string;
/** A wall-clock date and time: `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;
/** A calendar month: `YYYY-MM`. */
export type YearMonth = string;

export function toLocalDate(instant: dayjs.ConfigType): LocalDate {
  return dayjs(instant).locale('en').format('YYYY-MM-DD');
}

export function toLocalDateTime(instant: dayjs.ConfigType): LocalDateTime {
  return dayjs(instant).locale('en').format('YYYY-MM-DDTHH:mm');
}

export function addToDate(
  date: LocalDate,
  count: number,
  unit: 'day' | 'week' | 'month' | 'year',
): LocalDate {
  return toLocalDate(dayjs(date).add(count, unit));
}
