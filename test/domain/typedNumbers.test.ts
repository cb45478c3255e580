import { resolveCurrency } from '../../src/domain/currency';
import { createMoneySchema } from '../../src/domain/fieldSchemas';
import { parseMoney } from '../../src/domain/money';
import { parseQuantity } from '../../src/domain/quantity';

const LOCALES = [
  'en-US',
  'en-IN',
  'zh-Hans-CN',
  'fr-FR',
  'hi-IN',
  'id-ID',
  'ja-JP',
  'ko-KR',
  'ms-MY',
  'es-ES',
  'es-MX',
  'vi-VN',
];

describe.each(LOCALES)('in %s', (locale) => {
  test.each([
    ['84,50', 8450],
    ['84.50', 8450],
    ['1,234.50', 123450],
    ['1.234,50', 123450],
  ])('parseMoney reads %s', (text, value) => {
    expect(parseMoney(text, locale)).toEqual({ ok: true, value });
  });

  test('parseQuantity reads 0,125', () => {
    expect(parseQuantity('0,125', locale)).toEqual({ ok: true, value: 125_000 });
  });
});

test.each([
  ['150.000', 'vi-VN', 15_000_000],
  ['1.500.000 ₫', 'vi-VN', 150_000_000],
  ['150.000đ', 'vi-VN', 15_000_000],
  ['Rp 150.000', 'id-ID', 15_000_000],
  ['1,500', 'es-MX', 150_000],
  ['1.500', 'es-ES', 150_000],
  [' $ 145 ', 'en-US', 14_500],
  ['.5', 'en-US', 50],
  ['1\u202f234,50 €', 'fr-FR', 123_450],
  ['₹1,23,456.50', 'hi-IN', 12_345_650],
  ['१२३४', 'hi-IN', 123_400],
  ['８０，０００円', 'ja-JP', 8_000_000],
  ['80,000원', 'ko-KR', 8_000_000],
  ['RM84.5', 'ms-MY', 8450],
])('parseMoney reads %s in %s', (text, locale, value) => {
  expect(parseMoney(text, locale)).toEqual({ ok: true, value });
});

test.each([
  ['150.000', 'ambiguous'],
  ['14.5.0', 'invalid'],
  ['1,23,4', 'invalid'],
  ['12 5', 'invalid'],
  ['-5', 'invalid'],
  ['1.5k', 'invalid'],
  ['5万', 'invalid'],
  ['1e3', 'invalid'],
  ['$', 'invalid'],
  ['0.125', 'tooPrecise'],
  ['9'.repeat(20), 'tooLarge'],
])('parseMoney refuses %s in English as %s', (text, error) => {
  expect(parseMoney(text, 'en-US')).toEqual({ ok: false, error });
});

test('parseQuantity reads 1.500 in English as 1.5', () => {
  expect(parseQuantity('1.500', 'en-US')).toEqual({ ok: true, value: 1_500_000 });
});

test.each([
  ['1,500', 'en-US'],
  ['1.500', 'vi-VN'],
])('parseQuantity refuses %s in %s as ambiguous', (text, locale) => {
  expect(parseQuantity(text, locale)).toEqual({ ok: false, error: 'ambiguous' });
});

test.each([
  ['USD', '9999999.99', true],
  ['USD', '10000000', false],
  ['VND', '999999999', true],
  ['VND', '1000000000', false],
])('the money schema for %s given %s has success %s', (code, text, expectedSuccess) => {
  const schema = createMoneySchema({ locale: 'en-US', currency: resolveCurrency(code, null) });

  expect(schema.safeParse(text).success).toBe(expectedSuccess);
});

test('the money schema accepts a custom symbol', () => {
  const schema = createMoneySchema({ locale: 'en-KE', currency: resolveCurrency(null, 'KSh') });

  expect(schema.parse('KSh 2,500')).toBe(250_000);
});
