import type { Database as SqlJsConnection, SqlJsStatic } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

let sqlJs: SqlJsStatic | null = null;

/** Compiles SQLite's WebAssembly module. Await it once before opening a database. */
export async function loadSqlJs(): Promise<void> {
  sqlJs = await initSqlJs();
}

export function openSqlJsConnection(fileBytes: Uint8Array | null): SqlJsConnection {
  if (sqlJs === null) throw new Error("openSqlJsConnection was called before loadSqlJs resolved");
  // The emulated file system throws an exception internally each time that SQLite looks for a journal file.
  return new sqlJs.Database(fileBytes).run("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY");
}
