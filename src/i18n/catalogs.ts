import type { Language } from '../domain/language';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import id from './locales/id.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import ms from './locales/ms.json';
import vi from './locales/vi.json';
import zh from './locales/zh.json';

export type Catalog = typeof en;

/** A label that forms, the service report and CSV headers share. */
export type FieldName = keyof Catalog['fields'];

export const CATALOGS = { en, zh, fr, hi, id, ja, ko, ms, es, vi } satisfies Record<
  Language,
  object
>;
