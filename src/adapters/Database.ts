export type SqlValue = string | number | boolean | null;

/** Positional values for `?` placeholders, or named values whose keys include the `$` prefix. */
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

/** One synchronous SQLite connection, shaped like expo-sqlite's own methods. */
export interface Database {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlParameters): void;
  getFirstSync<Row>(sql: string, parameters: SqlParameters): Row | null;
  getAllSync<Row>(sql: string, parameters: SqlParameters): Row[];
  /**
   * Commits when `task` returns and rolls back when it throws. Transactions do not nest.
   * The `undefined` return type rejects an async `task`, which would commit at its first `await`.
   */
  withTransactionSync(task: () => undefined): void;
}

export interface DatabaseFile {
  /** Returns the one connection, and creates the file if it is missing. */
  openDatabase(): Database;
  /** Closes the connection and deletes the file with its journals. */
  deleteDatabase(): void;
}
