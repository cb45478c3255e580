import { getCalendars, getLocales } from 'expo-localization';
import { getExpoDeviceLocale } from '../../src/device/expo/deviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageCode: 'es', regionCode: 'MX' },
    { languageCode: null },
    { languageCode: 'en', regionCode: 'US' },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);
});

test('getExpoDeviceLocale lists every language with the region of the first', () => {
  expect(getExpoDeviceLocale()).toMatchObject({ languageCodes: ['es', 'en'], regionCode: 'MX' });
});

test('getExpoDeviceLocale counts weekdays from 0', () => {
  expect(getExpoDeviceLocale().firstWeekday).toBe(0);
});
