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
  return dayjs(instant).format('YYYY-MM-DD');
}

export function toLocalDateTime(instant: dayjs.ConfigType): LocalDateTime {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

export function addToDate(
  date: LocalDate,
  count: number,
  unit: 'day' | 'week' | 'month' | 'year',
): LocalDate {
  return toLocalDate(dayjs(date).add(count, unit));
}

export function getYear(date: LocalDate | YearMonth): number {
  return Number(date.slice(0, 'YYYY'.length));
}

export function toYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: YearMonth, count: number): YearMonth {
  return toYearMonth(addToDate(`${month}-01`, count, 'month'));
}

export function splitDateTime(dateTime: LocalDateTime): { date: LocalDate; time: LocalTime } {
  const [date = '', time = ''] = dateTime.split('T');
  return { date, time };
}

/** Returns the whole weeks that cover `month`. `firstWeekday` 0 is Sunday. */
export function listMonthWeeks(month: YearMonth, firstWeekday: number): LocalDate[][] {
  const firstDate = `${month}-01`;
  const leadingDayCount = (dayjs(firstDate).day() - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((leadingDayCount + dayjs(firstDate).daysInMonth()) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) =>
      addToDate(firstDate, weekIndex * 7 + dayIndex - leadingDayCount, 'day'),
    ),
  );
}

/** A year (`2027`) or a month (`2027-03`): the prefix of the dates that it covers. */
export type Period = string;

export function listMonths(year: number): YearMonth[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
}
