import type { i18n as I18n } from 'i18next';
import type { Dependencies } from '../device/Dependencies';
import { resolveCurrency } from '../domain/currency';
import { selectLanguage } from '../domain/language';
import { BUILT_IN_KEYS, LOOKUP_KINDS } from '../domain/lookups';
import type { Db } from '../storage/database';
import { LOOKUP_TABLES } from '../storage/lookups';
import { openDatabase, SCHEMA_VERSION } from '../storage/openDatabase';
import { insertRow, insertRows } from '../storage/rows';
import { settings } from '../storage/schema';
import { findSettings } from '../storage/settings';
import { deleteStaleBackupFiles } from './backup/cleanup';
import type { ServiceContext } from './context';
import { buildBuiltInRow } from './lookups';

async function insertFirstLaunchRows(context: ServiceContext, db: Db): Promise<void> {
  const deviceLocale = context.getDeviceLocale();
  const currency = resolveCurrency(deviceLocale.currencyCode, deviceLocale.currencySymbol);
  await insertRow(db, settings, {
    id: 1,
    language: selectLanguage(deviceLocale.languageCodes),
    theme: 'system',
    currencyCode: currency.code,
    currencySymbol: currency.symbol,
    schemaVersion: SCHEMA_VERSION,
    photoDirectory: context.createId(),
  });
  for (const kind of LOOKUP_KINDS) {
    const rows = BUILT_IN_KEYS[kind].map((builtInKey) => buildBuiltInRow(context, builtInKey));
    await insertRows(db, LOOKUP_TABLES[kind], rows);
  }
}

/** Opens the database. A failure closes the connection and changes no data, so it can be retried. */
export async function startServices(
  dependencies: Dependencies,
  i18n: I18n,
): Promise<ServiceContext> {
  const connection = await dependencies.openConnection();
  try {
    const context = { ...dependencies, i18n, database: await openDatabase(connection) };
    if (!(await context.database.runQuery(findSettings))) {
      await context.database.runTransaction((db) => insertFirstLaunchRows(context, db));
    }
    await deleteStaleBackupFiles(context);
    return context;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
