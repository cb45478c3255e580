import type { DeviceLocale } from '../../src/device/DeviceLocale';

/** A browser reports no currency, so it comes from the URL. */
export function getBrowserLocale(localeTag: string, currencyCode: string | null): DeviceLocale {
  const { language, region } = new Intl.Locale(localeTag).maximize();
  const { hour12 } = new Intl.DateTimeFormat(localeTag, { hour: 'numeric' }).resolvedOptions();
  return {
    languageCodes: [language],
    regionCode: region ?? null,
    currencyCode,
    currencySymbol: null,
    firstWeekday: region === 'US' ? 0 : 1,
    uses24HourClock: !hour12,
  };
}
