import type { Database } from "../adapters/Database";
import type { Child } from "../domain/child";
import { deleteRow, getRow, insertRows, listRows, updateRow } from "./sql";

export function getChild(database: Database, childId: string): Child {
  return getRow(database, "children", childId);
}

export function listChildren(database: Database): Child[] {
  return listRows(database, "children");
}

export function insertChild(database: Database, child: Child): void {
  insertRows(database, "children", [child]);
}

export function updateChild(database: Database, childId: string, changes: Partial<Child>): void {
  updateRow(database, "children", childId, changes);
}

/** Foreign keys cascade to every record of the child. */
export function deleteChild(database: Database, childId: string): void {
  deleteRow(database, "children", childId);
}

/** The sum of the ledger. The write before this has summed the transactions of each month that it changed. */
export function recomputeBalance(database: Database, childId: string): void {
  database.runSync(
    `UPDATE children
     SET balanceMinor = (SELECT COALESCE(SUM(amountMinor), 0) FROM monthlyTotals WHERE childId = $childId)
     WHERE id = $childId`,
    { $childId: childId },
  );
}
