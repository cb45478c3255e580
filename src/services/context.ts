import type { i18n as I18n } from 'i18next';
import type { Dependencies } from '../device/Dependencies';
import { toLocalDate, type LocalDate } from '../domain/dates';
import type { Database, Db } from '../storage/database';
import { updateSettingsRow } from '../storage/settings';

/** The first argument of every service. */
export interface ServiceContext extends Dependencies {
  database: Database;
  i18n: I18n;
}

/** Returns the current instant in ISO 8601 format. */
export function getTimestamp(context: ServiceContext): string {
  return context.clock.getNow().toISOString();
}

export function getToday(context: ServiceContext): LocalDate {
  return toLocalDate(context.clock.getNow());
}

/** Runs one change to business data as one transaction, and dates it for the export reminder. */
export function commitChange<T>(
  context: ServiceContext,
  write: (db: Db) => Promise<T>,
): Promise<T> {
  return context.database.runTransaction(async (db) => {
    const result = await write(db);
    await updateSettingsRow(db, { lastChangedAt: getTimestamp(context) });
    return result;
  });
}
