import type { BindParams, Database as SqlJsConnection, Statement } from "sql.js";
import type { Database, SqlParameters, SqlValue } from "../../src/adapters/Database";

/** sql.js binds a number outside the 32-bit range as REAL, and a bigint as a 64-bit INTEGER. */
function toBindValue(value: SqlValue): string | number | bigint | null {
  if (typeof value === "boolean") return Number(value);
  if (typeof value === "number" && Number.isSafeInteger(value) && Math.abs(value) >= 2 ** 31) {
    return BigInt(value);
  }
  return value;
}

function toBindParameters(parameters: SqlParameters): BindParams {
  const bindParameters = Array.isArray(parameters)
    ? parameters.map(toBindValue)
    : Object.fromEntries(Object.entries(parameters).map(([name, value]) => [name, toBindValue(value)]));
  // The type declarations omit bigint, which sql.js accepts.
  return bindParameters as BindParams;
}

/** Real SQLite in memory, for the preview and the tests. */
export class SqlJsDatabase implements Database {
  constructor(
    private readonly connection: SqlJsConnection,
    private readonly onWrite: () => void,
  ) {}

  execSync(sql: string): void {
    this.connection.run(sql);
    this.onWrite();
  }

  runSync(sql: string, parameters: SqlParameters): void {
    this.withStatement(sql, parameters, (statement) => statement.step());
    this.onWrite();
  }

  getFirstSync<Row>(sql: string, parameters: SqlParameters): Row | null {
    return this.withStatement(sql, parameters, (statement) =>
      statement.step() ? (statement.getAsObject() as Row) : null,
    );
  }

  getAllSync<Row>(sql: string, parameters: SqlParameters): Row[] {
    return this.withStatement(sql, parameters, (statement) => {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    });
  }

  /** BEGIN is inside the `try`, as in expo-sqlite, so a nested call rolls back the outer transaction. */
  withTransactionSync(task: () => undefined): void {
    try {
      this.execSync("BEGIN");
      task();
      this.execSync("COMMIT");
    } catch (error) {
      this.execSync("ROLLBACK");
      throw error;
    }
  }

  /** sql.js reopens the connection to export it, which resets its settings. */
  exportBytes(): Uint8Array {
    const settings = this.getFirstSync<Record<string, SqlValue>>(
      "SELECT * FROM pragma_foreign_keys, pragma_cache_size, pragma_locking_mode, pragma_journal_mode",
      [],
    );
    const fileBytes = this.connection.export();
    for (const [name, value] of Object.entries(settings ?? {})) {
      this.connection.run(`PRAGMA ${name} = ${value}`);
    }
    return fileBytes;
  }

  close(): void {
    this.connection.close();
  }

  private withStatement<Result>(
    sql: string,
    parameters: SqlParameters,
    readResult: (statement: Statement) => Result,
  ): Result {
    const statement = this.connection.prepare(sql);
    try {
      statement.bind(toBindParameters(parameters));
      return readResult(statement);
    } finally {
      statement.free();
    }
  }
}
