import { resolveCurrency } from '../../src/domain/currency';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter } from '../../src/i18n/formatter';

function buildFormatter(locale, currencyCode = 'USD') {
  const currency = resolveCurrency(currencyCode, null);
  return createFormatter(
    { locale, currency, uses24HourClock: true, today: '2027-10-12' },
    createI18n('en').t,
  );
}

test.each([
  ['en-US', 'USD', 123_456_789, '$1,234,567.89'],
  ['en-IN', 'INR', 123_456_789, '₹12,34,567.89'],
  ['es-MX', 'MXN', 1_234_550, '$12,345.50'],
  ['es-ES', 'EUR', 1_234_550, '12.345,50\u00a0€'],
  ['vi-VN', 'VND', 15_000_000, '150.000\u00a0₫'],
  ['id-ID', 'IDR', 15_000_000, 'Rp\u00a0150.000'],
  ['ko-KR', 'KRW', 8_000_000, '₩80,000'],
  ['en-US', 'USD', -5000, '−$50.00'],
])(
  'formatMoney in %s with %s formats %d as %s',
  (locale, currencyCode, amountMinor, expectedText) => {
    expect(buildFormatter(locale, currencyCode).formatMoney(amountMinor)).toBe(expectedText);
  },
);

test('formatMoneyInput omits grouping', () => {
  expect(buildFormatter('fr-FR').formatMoneyInput(123_450)).toBe('1234,50');
});

test('formatMoneyInput keeps stored hundredths in a currency without decimals', () => {
  expect(buildFormatter('ja-JP', 'JPY').formatMoneyInput(8450)).toBe('84.50');
});

test('formatQuantity shows a small dose in full', () => {
  expect(buildFormatter('en-US').formatQuantity(12_500, 'L')).toBe('0.0125\u00a0L');
});

test.each([
  ['en-US', 'Oct 12, 2027'],
  ['en-GB', '12 Oct 2027'],
])('formatDate follows the region of %s', (locale, expectedText) => {
  expect(buildFormatter(locale).formatDate('2027-10-12')).toBe(expectedText);
});

test('formatShortDate adds the year to a date in another year', () => {
  expect(buildFormatter('en-GB').formatShortDate('2026-10-12')).toBe('12 Oct 2026');
});
