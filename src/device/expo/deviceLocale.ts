import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../DeviceLocale';

export function getExpoDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, currencyCode, currencySymbol }] = locales;
  const [calendar] = getCalendars();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode,
    currencyCode,
    currencySymbol,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
