import { resolveCurrency } from '../domain/currency';
import { buildLocaleTag } from '../domain/language';
import type { FormatOptions } from '../i18n/formatter';
import type { Settings } from '../storage/schema';
import { getToday, type ServiceContext } from './context';

/** Combines the user's language and currency with the device's region and clock format. */
export function getFormatOptions(context: ServiceContext, settings: Settings): FormatOptions {
  const { regionCode, uses24HourClock } = context.getDeviceLocale();
  return {
    locale: buildLocaleTag(settings.language, regionCode),
    currency: resolveCurrency(settings.currencyCode, settings.currencySymbol),
    uses24HourClock,
    today: getToday(context),
  };
}
