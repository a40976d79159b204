import { File, Paths } from "expo-file-system";
import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";
import type { DatabaseFile } from "../Database";
import { deleteIfExists } from "./fileSystem";

const DATABASE_NAME = "oinkpot.db";
const JOURNAL_SUFFIXES = ["-journal", "-wal", "-shm"];

export function createDeviceDatabaseFile(): DatabaseFile {
  // expo-sqlite counts opens, and refuses to delete a database until each one is closed.
  let connection: SQLiteDatabase | null = null;

  function openDatabase(): SQLiteDatabase {
    connection ??= openDatabaseSync(DATABASE_NAME);
    return connection;
  }

  function deleteDatabase(): void {
    // Opening creates a missing file, on which deleteDatabaseSync would throw.
    openDatabase().closeSync();
    connection = null;
    deleteDatabaseSync(DATABASE_NAME);
    for (const suffix of JOURNAL_SUFFIXES) {
      deleteIfExists(new File(Paths.document, "SQLite", DATABASE_NAME + suffix));
    }
  }

  return { openDatabase, deleteDatabase };
}
