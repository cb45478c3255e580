import {
  getYear,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  type YearMonth,
} from '../domain/dates';

const DATE_STYLES = {
  /** 12 Oct 2027 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 12 Oct */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Tue 12 Oct */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** T */
  weekdayNarrow: { weekday: 'narrow' },
  /** October 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** October */
  month: { month: 'long' },
  /** O */
  monthNarrow: { month: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateLocale {
  locale: string;
  uses24HourClock: boolean;
  today: LocalDate;
}

export interface DateFormatter {
  formatDate(date: LocalDate | YearMonth, style?: DateStyle): string;
  /** Uses `style` for a date in the current year, and the full date for any other. */
  formatShortDate(date: LocalDate, style?: 'dayMonth' | 'weekday'): string;
  /** Like `formatShortDate`, followed by the time if there is one. */
  formatSchedule(date: LocalDate, time: LocalTime | null, style?: 'dayMonth' | 'weekday'): string;
  formatTime(time: LocalTime): string;
  formatDateTime(dateTime: LocalDateTime): string;
}

export function createDateFormatter({ locale, uses24HourClock, today }: DateLocale): DateFormatter {
  const timeOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  } as const;
  const optionsByStyle = {
    ...DATE_STYLES,
    time: timeOptions,
    dateTime: { ...DATE_STYLES.full, ...timeOptions },
  };
  const formatCache = new Map<string, Intl.DateTimeFormat>();

  // Wall-clock values are both parsed and formatted as UTC, so no time zone can shift them.
  function formatWallClock(isoText: string, style: keyof typeof optionsByStyle): string {
    const format =
      formatCache.get(style) ??
      new Intl.DateTimeFormat(locale, { ...optionsByStyle[style], timeZone: 'UTC' });
    formatCache.set(style, format);
    return format.format(new Date(isoText));
  }

  function formatShortDate(date: LocalDate, style: DateStyle = 'dayMonth'): string {
    return formatWallClock(date, getYear(date) === getYear(today) ? style : 'full');
  }

  function formatTime(time: LocalTime): string {
    return formatWallClock(`${today}T${time}:00Z`, 'time');
  }

  return {
    formatDate: (date, style = 'full') => formatWallClock(date, style),
    formatShortDate,
    formatSchedule: (date, time, style) =>
      formatShortDate(date, style) + (time ? `, ${formatTime(time)}` : ''),
    formatTime,
    formatDateTime: (dateTime) => formatWallClock(`${dateTime}:00Z`, 'dateTime'),
  };
}
