import type { Database } from "../adapters/Database";
import type { SpendRequest } from "../domain/spendRequest";
import { getRow, insertRows, updateRow } from "./sql";

export interface DecidedSpendRequest extends SpendRequest {
  /** False unless the request was approved and its deduction has not been reversed. */
  isPaid: boolean;
}

export function getSpendRequest(database: Database, requestId: string): SpendRequest {
  return getRow(database, "spendRequests", requestId);
}

/** Oldest first. */
export function listPendingRequests(database: Database): SpendRequest[] {
  return database.getAllSync("SELECT * FROM spendRequests WHERE status = 'pending' ORDER BY rowid", []);
}

/** Newest first. */
export function listPendingRequestsOfChild(database: Database, childId: string): SpendRequest[] {
  const sql = "SELECT * FROM spendRequests WHERE status = 'pending' AND childId = ? ORDER BY rowid DESC";
  return database.getAllSync(sql, [childId]);
}

export function findPendingRequestForWishItem(database: Database, wishItemId: string): SpendRequest | null {
  return database.getFirstSync("SELECT * FROM spendRequests WHERE status = 'pending' AND wishItemId = ?", [
    wishItemId,
  ]);
}

/** Newest decision first. */
export function listDecidedRequests(
  database: Database,
  childId: string,
  limit: number,
): DecidedSpendRequest[] {
  const rows = database.getAllSync<DecidedSpendRequest>(
    `SELECT *,
       EXISTS (SELECT 1 FROM effectiveTransactions WHERE source = 'spend' AND sourceId = spendRequests.id) AS isPaid
     FROM spendRequests WHERE childId = ? AND decidedAt IS NOT NULL ORDER BY decidedAt DESC, rowid DESC LIMIT ?`,
    [childId, limit],
  );
  return rows.map((row) => ({ ...row, isPaid: Boolean(row.isPaid) }));
}

export function insertSpendRequest(database: Database, request: SpendRequest): void {
  insertRows(database, "spendRequests", [request]);
}

export function updateSpendRequest(
  database: Database,
  requestId: string,
  changes: Partial<SpendRequest>,
): void {
  updateRow(database, "spendRequests", requestId, changes);
}

export function markSpendRequestCancelled(database: Database, requestId: string, decidedAt: number): void {
  updateSpendRequest(database, requestId, { status: "cancelled", decidedAt });
}
