import type { Database, SqlValue } from "../adapters/Database";
import type { Chore, ChoreStatus } from "../domain/chore";
import { deleteRow, getRow, insertRows, updateRow } from "./sql";

export interface DecidedChore extends Chore {
  /** False for a rejected chore, and for an approved one whose payment was reversed. */
  isPaid: boolean;
}

/** A null `childId` matches every child. */
function buildCondition(status: ChoreStatus, childId: string | null): [sql: string, parameters: SqlValue[]] {
  return childId === null ? ["status = ?", [status]] : ["status = ? AND childId = ?", [status, childId]];
}

export function getChore(database: Database, choreId: string): Chore {
  return getRow(database, "chores", choreId);
}

export function listUndecidedChores(
  database: Database,
  status: "open" | "finished",
  childId: string | null,
): Chore[] {
  const [condition, parameters] = buildCondition(status, childId);
  return database.getAllSync(
    `SELECT * FROM chores WHERE ${condition} ORDER BY availableDate, rowid`,
    parameters,
  );
}

/** Newest decision first. */
export function listDecidedChores(
  database: Database,
  status: "approved" | "rejected",
  childId: string | null,
  limit: number,
): DecidedChore[] {
  const [condition, parameters] = buildCondition(status, childId);
  const rows = database.getAllSync<DecidedChore>(
    `SELECT *, EXISTS (SELECT 1 FROM effectiveTransactions WHERE source = 'chore' AND sourceId = chores.id) AS isPaid
     FROM chores WHERE ${condition} ORDER BY decidedAt DESC, rowid DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => ({ ...row, isPaid: Boolean(row.isPaid) }));
}

export function insertChores(database: Database, chores: Chore[]): void {
  insertRows(database, "chores", chores);
}

export function updateChore(database: Database, choreId: string, changes: Partial<Chore>): void {
  updateRow(database, "chores", choreId, changes);
}

export function markChoresApproved(database: Database, choreIds: string[], decidedAt: number): void {
  database.runSync(
    "UPDATE chores SET status = 'approved', decidedAt = ? WHERE id IN (SELECT value FROM json_each(?))",
    [decidedAt, JSON.stringify(choreIds)],
  );
}

export function deleteChore(database: Database, choreId: string): void {
  deleteRow(database, "chores", choreId);
}
