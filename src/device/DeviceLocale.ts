export interface DeviceLocale {
  /** In the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
  currencySymbol: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}
