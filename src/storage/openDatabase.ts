import { sql } from 'drizzle-orm';
import type { SqlConnection } from '../device/SqlConnection';
import { createDatabase, type Database } from './database';
import migrations from './migrations.json';
import { updateSettingsRow } from './settings';

export const SCHEMA_VERSION: number = migrations.length;

// IDs are random, so a restore touches every page of an index. With the default 2 MB cache, each
// batch would write them all out again. SQLite allocates the cache only as it needs it.
const MAX_CACHE_KIB = 64 * 1024;

/** Configures `connection` and applies each pending migration in its own transaction. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.executeScript(
    `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${MAX_CACHE_KIB};`,
  );
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(`schemaVersion ${storedVersion} exceeds supported version ${SCHEMA_VERSION}`);
  }

  const database = createDatabase(connection);
  for (const [index, statements] of migrations.entries()) {
    const schemaVersion = index + 1;
    if (schemaVersion <= storedVersion) continue;
    await database.runTransaction(async (db) => {
      await connection.executeScript(statements.join('\n'));
      await db.run(sql.raw(`PRAGMA user_version = ${schemaVersion}`));
      await updateSettingsRow(db, { schemaVersion });
    });
  }
  return database;
}
