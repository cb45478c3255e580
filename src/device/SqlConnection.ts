export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
