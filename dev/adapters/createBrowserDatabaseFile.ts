import type { DatabaseFile } from "../../src/adapters/Database";
import { loadSqlJs } from "../database/sqlJs";
import { SqlJsDatabaseFile } from "../database/SqlJsDatabaseFile";
import type { FileStore } from "../storage/FileStore";

const DATABASE_PATH = "oinkpot.db";
/** Saving copies the whole database, so it waits until the tap's own rendering is over. */
const SAVE_DELAY_MS = 500;

export async function createBrowserDatabaseFile(fileStore: FileStore): Promise<DatabaseFile> {
  await loadSqlJs();
  const content = fileStore.readFile(DATABASE_PATH);
  const databaseFile = new SqlJsDatabaseFile(content instanceof Uint8Array ? content : null, scheduleSave);
  let hasUnsavedWrites = false;

  function scheduleSave(): void {
    if (!hasUnsavedWrites) setTimeout(saveDatabase, SAVE_DELAY_MS);
    hasUnsavedWrites = true;
  }

  function saveDatabase(): void {
    if (!hasUnsavedWrites) return;
    hasUnsavedWrites = false;
    void fileStore.writeFile(DATABASE_PATH, databaseFile.openDatabase().exportBytes());
  }

  addEventListener("beforeunload", saveDatabase);
  return databaseFile;
}
