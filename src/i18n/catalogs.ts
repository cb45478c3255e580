import en from './locales/en.json';

export type Catalog = typeof en;

/** A label that forms, the service report and CSV headers share. */
export type FieldName = keyof Catalog['fields'];

export const CATALOGS = { en };
