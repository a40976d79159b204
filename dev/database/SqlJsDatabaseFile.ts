import type { DatabaseFile } from "../../src/adapters/Database";
import { openSqlJsConnection } from "./sqlJs";
import { SqlJsDatabase } from "./SqlJsDatabase";

/** Keeps its data from one `openDatabase` call to the next, as a file does across a restart. */
export class SqlJsDatabaseFile implements DatabaseFile {
  private database: SqlJsDatabase | null = null;

  constructor(
    private initialBytes: Uint8Array | null = null,
    private readonly onWrite: () => void = () => {},
  ) {}

  openDatabase(): SqlJsDatabase {
    this.database ??= new SqlJsDatabase(openSqlJsConnection(this.initialBytes), this.onWrite);
    return this.database;
  }

  deleteDatabase(): void {
    this.database?.close();
    this.database = null;
    this.initialBytes = null;
    this.onWrite();
  }
}
