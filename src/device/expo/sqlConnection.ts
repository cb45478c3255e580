import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../SqlConnection';

const DATABASE_NAME = 'pestfolio.db';

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);

  async function executeStatement(source: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(source);
    try {
      // Raw rows keep the order of the columns, and columns that share a name in a join.
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } finally {
      // After a failed statement, finalizing fails too, and must not replace the first error.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    executeScript: (script) => database.execAsync(script),
    executeStatement,
    close: () => database.closeAsync(),
  };
}
