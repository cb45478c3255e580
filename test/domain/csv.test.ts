import Papa from 'papaparse';
import { encodeCsvFile, formatCsvRows, unescapeCsvText } from '../../src/domain/csv';

function encodeCell(text) {
  return Papa.parse(formatCsvRows([[text]], 'en-US'), { delimiter: ',' }).data[0][0];
}

test('encodeCsvFile starts with a UTF-8 byte order mark', () => {
  expect([...encodeCsvFile(['名前']).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  ['en-US', 'Fuel,1234.5'],
  ['es-MX', 'Fuel,1234.5'],
  ['es-ES', 'Fuel;1234,5'],
  ['fr-FR', 'Fuel;1234,5'],
])('formatCsvRows uses the separators of %s', (locale, expectedText) => {
  expect(formatCsvRows([['Fuel', 1234.5]], locale)).toBe(expectedText);
});

test.each([
  '=1+1',
  '+33 6 12',
  '-5 °C',
  '@home',
  '=A1\nsecond line',
  '0042',
  '123456789012345678',
  '12E3',
])('formatCsvRows keeps %j as text', (text) => {
  expect(encodeCell(text)).toBe(`'${text}`);
});

test.each(['=1+1', "'=1+1", "'t Hoekje", 'plain'])('unescapeCsvText restores %j', (text) => {
  expect(unescapeCsvText(encodeCell(text))).toBe(text);
});
