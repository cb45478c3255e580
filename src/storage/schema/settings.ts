import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { THEME_PREFERENCES } from '../../domain/enums';
import { LANGUAGES } from '../../domain/language';
import { isOneOf } from './conditions';

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    language: text({ enum: LANGUAGES }).notNull(),
    theme: text({ enum: THEME_PREFERENCES }).notNull(),
    /** The code of a preset, or null for a custom symbol. */
    currencyCode: text(),
    currencySymbol: text().notNull(),
    schemaVersion: integer().notNull(),
    lastBackupAt: text(),
    /** When the user last changed business data. */
    lastChangedAt: text(),
    /** The `PhotoStore` directory in use. A restore switches to another in its transaction. */
    photoDirectory: text().notNull(),
    /** Kept here so that the number of a deleted job is never issued again. */
    lastReportNumber: integer().notNull().default(0),
    businessName: text(),
    businessAddress: text(),
    businessPhone: text(),
    businessEmail: text(),
    businessLicense: text(),
    applicatorName: text(),
    applicatorLicense: text(),
  },
  (table) => [
    check('settingsSingleRow', sql`${table.id} = 1`),
    check('settingsLanguage', isOneOf(table.language, LANGUAGES)),
    check('settingsTheme', isOneOf(table.theme, THEME_PREFERENCES)),
  ],
);

export type Settings = typeof settings.$inferSelect;
