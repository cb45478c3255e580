import { LANGUAGES } from '../../src/domain/language';
import { CATALOGS } from '../../src/i18n/catalogs';

/** Returns `[key, sorted placeholders]` for each message under `node`. */
function listPlaceholders(node, path = []) {
  if (typeof node !== 'string') {
    return Object.entries(node).flatMap(([name, child]) =>
      listPlaceholders(child, [...path, name]),
    );
  }
  return node.trim() === '' ? [] : [[path.join('.'), (node.match(/{{.*?}}/g) ?? []).sort()]];
}

test.each(LANGUAGES)(
  '%s has every key, plural form and placeholder of English, and no other',
  (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedEntries = listPlaceholders(CATALOGS.en).flatMap(([key, placeholders]) =>
      pluralCategories.map((category) => [
        key.replace(/_(one|other)$/, `_${category}`),
        placeholders,
      ]),
    );

    expect(Object.fromEntries(listPlaceholders(CATALOGS[language]))).toEqual(
      Object.fromEntries(expectedEntries),
    );
  },
);
