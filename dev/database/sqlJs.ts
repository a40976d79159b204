import type { Database as SqlJsConnection, SqlJsStatic } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

let sqlJs: SqlJsStatic | null = null;

/** Compiles SQLite's WebAssembly module. Await it once before opening a database. */
export async function loadSqlJs(): Promise<void> {
  sqlJs = await initSqlJs();
}

export function openSqlJsConnection(fileBytes: Uint8Array | null): SqlJsConnection {
  if (sqlJs === null) throw new Error("openSqlJsConnection was called before loadSqlJs resolved");
  return new sqlJs.Database(fileBytes);
}
