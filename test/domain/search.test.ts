import { normalizeSearchText } from '../../src/domain/search';

test.each([
  ['  Đặng   Đức ', 'dang duc'],
  ['ＡＢＣ１２', 'abc12'],
  ['ｶﾞｽ', 'ガス'],
])('normalizeSearchText folds %s to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test.each(['ガス', 'कीट', '김민수'])('normalizeSearchText keeps the marks of %s', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
