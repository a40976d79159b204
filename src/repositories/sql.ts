import type { Database, SqlParameters, SqlValue } from "../adapters/Database";
import { ServiceError } from "../domain/ServiceError";

// Columns have the names of their records' properties. Only those names are interpolated; values are bound.

export type TableName =
  | "allowanceRules"
  | "badgeUnlocks"
  | "children"
  | "chores"
  | "households"
  | "interestRules"
  | "monthlyTotals"
  | "spendRequests"
  | "transactions"
  | "wishItems";

type SqlRow<Row> = { [Column in keyof Row]: SqlValue };

const INSERT_BATCH_SIZE = 1000;

/** The first column of a query that always returns a row, such as an aggregate. */
export function getScalar<Value extends SqlValue>(
  database: Database,
  sql: string,
  parameters: SqlParameters,
): Value {
  const [value] = Object.values(database.getFirstSync<Record<string, Value>>(sql, parameters) ?? {});
  if (value === undefined) throw new Error(`query returned no row: ${sql}`);
  return value;
}

export function getRow<Row>(database: Database, table: TableName, id: string): Row {
  const row = database.getFirstSync<Row>(`SELECT * FROM ${table} WHERE id = ?`, [id]);
  if (row === null) throw new ServiceError("not_found", `${table} has no row with id ${id}`);
  return row;
}

/** Every row, in insertion order. */
export function listRows<Row>(database: Database, table: TableName): Row[] {
  return database.getAllSync<Row>(`SELECT * FROM ${table} ORDER BY rowid`, []);
}

function listColumnNames(database: Database, table: TableName): string[] {
  return database
    .getAllSync<{ name: string }>("SELECT name FROM pragma_table_info(?)", [table])
    .map((column) => column.name);
}

/** As `listRows`, for a large table: one JSON text crosses into JavaScript faster than its separate values. */
export function listRowsInBulk<Row>(
  database: Database,
  table: TableName,
  columns: string[] = listColumnNames(database, table),
): Row[] {
  const pairs = columns.map((column) => `'${column}', ${column}`).join(", ");
  const sql = `SELECT json_group_array(json_object(${pairs})) FROM (SELECT * FROM ${table} ORDER BY rowid)`;
  return JSON.parse(getScalar(database, sql, []));
}

/** Binds each batch as one JSON array, because a statement per row makes a large restore slow. */
export function insertRows<Row extends SqlRow<Row>>(database: Database, table: TableName, rows: Row[]): void {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  const values = columns.map((_, index) => `value ->> ${index}`);
  // Without MATERIALIZED, each row would be serialized and parsed again for each of its columns.
  const sql = `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO ${table} (${columns.join(", ")}) SELECT ${values.join(", ")} FROM batch`;
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    database.runSync(sql, [JSON.stringify(batch.map((row) => columns.map((column) => row[column])))]);
  }
}

export function updateRow<Changes extends SqlRow<Changes>>(
  database: Database,
  table: TableName,
  id: string,
  changes: Changes,
): void {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const values: SqlValue[] = Object.values(changes);
  database.runSync(`UPDATE ${table} SET ${assignments.join(", ")} WHERE id = ?`, [...values, id]);
}

export function deleteRow(database: Database, table: TableName, id: string): void {
  database.runSync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
