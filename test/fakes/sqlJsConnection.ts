import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/device/SqlConnection';

/** Opens a real, in-memory SQLite database. `close` keeps the data, as a file would. */
export async function createSqlJsConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async executeScript(script) {
      database.exec(script);
    },
    async executeStatement(statement, parameters) {
      const [result] = database.exec(statement, parameters);
      return (result?.values ?? []) as SqlValue[][];
    },
    async close() {},
  };
}
