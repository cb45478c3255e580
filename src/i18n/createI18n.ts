import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/language';
import { CATALOGS, type Catalog } from './catalogs';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(CATALOGS).map(([code, catalog]) => [code, { translation: catalog }]),
    ),
    initAsync: false,
    // The output is never HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
