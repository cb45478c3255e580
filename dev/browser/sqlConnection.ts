import { openExpoConnection } from '../../src/device/expo/sqlConnection';
import type { SqlConnection } from '../../src/device/SqlConnection';

/** Matches the reads of the screens, and not those that start-up needs. */
const SCREEN_READ_PATTERN = /from "(jobs|clients|expenses)"|"searchText"/;

/**
 * Opens expo-sqlite, which runs in a browser. `mode` injects a fault: `unopenable` fails the first
 * attempt to open, `unreadable` fails the screens' reads, and `slow` leaves them pending.
 */
export function createConnectionOpener(mode: string | null): () => Promise<SqlConnection> {
  let attemptCount = 0;

  return async () => {
    attemptCount += 1;
    if (mode === 'unopenable' && attemptCount === 1) throw new Error('simulated SQLITE_CANTOPEN');
    const connection = await openExpoConnection();
    if (mode !== 'unreadable' && mode !== 'slow') return connection;

    return {
      ...connection,
      async executeStatement(statement, parameters) {
        if (!SCREEN_READ_PATTERN.test(statement)) {
          return connection.executeStatement(statement, parameters);
        }
        if (mode === 'unreadable') throw new Error('simulated SQLITE_IOERR');
        return new Promise(() => undefined);
      },
    };
  };
}
