import type { Database, SqlParameters } from "../../../src/adapters/Database";

/** Throws in place of the statement at `failureIndex`. BEGIN and COMMIT count as statements. */
export class FaultInjectingDatabase implements Database {
  /** Null until the failure has been injected. */
  failedSql: string | null = null;
  private statementCount = 0;

  constructor(
    private readonly database: Database,
    private readonly failureIndex: number,
  ) {}

  execSync(sql: string): void {
    this.countStatement(sql);
    this.database.execSync(sql);
  }

  runSync(sql: string, parameters: SqlParameters): void {
    this.countStatement(sql);
    this.database.runSync(sql, parameters);
  }

  getFirstSync<Row>(sql: string, parameters: SqlParameters): Row | null {
    this.countStatement(sql);
    return this.database.getFirstSync(sql, parameters);
  }

  getAllSync<Row>(sql: string, parameters: SqlParameters): Row[] {
    this.countStatement(sql);
    return this.database.getAllSync(sql, parameters);
  }

  withTransactionSync(task: () => undefined): void {
    this.countStatement("BEGIN");
    this.database.withTransactionSync(() => {
      task();
      this.countStatement("COMMIT");
    });
  }

  private countStatement(sql: string): void {
    this.statementCount += 1;
    if (this.statementCount !== this.failureIndex + 1) return;
    this.failedSql = sql;
    throw new Error(`injected failure at failureIndex ${this.failureIndex}: ${sql}`);
  }
}
