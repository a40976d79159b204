import { SqlJsDatabaseFile } from "../../dev/database/SqlJsDatabaseFile";
import type { Database, DatabaseFile } from "../../src/adapters/Database";
import { FailableFake } from "./FailableFake";

/** `isFailing` affects opening and deleting. To make writes fail, call `setDatabaseReadOnly`. */
export class FakeDatabaseFile extends FailableFake implements DatabaseFile {
  private readonly file = new SqlJsDatabaseFile();

  openDatabase(): Database {
    this.throwIfFailing();
    return this.file.openDatabase();
  }

  deleteDatabase(): void {
    this.throwIfFailing();
    this.file.deleteDatabase();
  }
}
