import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from '../device/SqlConnection';
import { AppError } from '../domain/errors';

/** The query builder that a `Database` passes to a callback while it holds the lock. */
export type Db = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/** Serial access to the connection. A callback must not call the `Database` again: it deadlocks. */
export interface Database {
  runQuery<T>(read: (db: Db) => Promise<T>): Promise<T>;
  runTransaction<T>(write: (db: Db) => Promise<T>): Promise<T>;
}

/** Unwraps Drizzle's error, whose message holds user data, and recognizes SQLITE_FULL. */
function convertSqlError(error: unknown): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return String(cause).includes('database or disk is full')
    ? new AppError('storageFull', 'SQLite returned SQLITE_FULL', { cause })
    : cause;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const db = drizzle(async (statement, parameters, method) => {
    const rows = await connection.executeStatement(statement, parameters);
    // For `get`, Drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  async function commitOrRollBack<T>(write: (db: Db) => Promise<T>): Promise<T> {
    try {
      await connection.executeScript('BEGIN IMMEDIATE');
      const result = await write(db);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // A full disk rolls back by itself. ROLLBACK then throws, and must not hide the cause.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw convertSqlError(error);
    }
  }

  return {
    runQuery: (read) => mutex.runExclusive(() => read(db)),
    runTransaction: (write) => mutex.runExclusive(() => commitOrRollBack(write)),
  };
}
