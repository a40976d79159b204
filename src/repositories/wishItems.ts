import type { Database } from "../adapters/Database";
import type { PricedWishItem, WishItem } from "../domain/wishItem";
import { getRow, getScalar, insertRows, updateRow } from "./sql";

export function getWishItem(database: Database, wishItemId: string): WishItem {
  return getRow(database, "wishItems", wishItemId);
}

/** Cheapest first, unpriced last. */
export function listActiveWishItems(database: Database, childId: string): WishItem[] {
  const sql =
    "SELECT * FROM wishItems WHERE childId = ? AND status = 'active' ORDER BY priceMinor NULLS LAST, rowid";
  return database.getAllSync(sql, [childId]);
}

export function findCheapestActiveWishItem(database: Database, childId: string): PricedWishItem | null {
  return database.getFirstSync(
    `SELECT * FROM wishItems WHERE childId = ? AND status = 'active' AND priceMinor IS NOT NULL
     ORDER BY priceMinor, rowid LIMIT 1`,
    [childId],
  );
}

/** Newest first. `priceMinor` is the amount that was actually paid. */
export function listBoughtWishItems(database: Database, childId: string): WishItem[] {
  return database.getAllSync(
    `SELECT id, childId, url, title, imageUri, icon, status, createdAt,
       (SELECT amountMinor FROM spendRequests WHERE wishItemId = wishItems.id ORDER BY rowid DESC) AS priceMinor
     FROM wishItems WHERE childId = ? AND status = 'bought' ORDER BY rowid DESC`,
    [childId],
  );
}

export function countBoughtWishItems(database: Database, childId: string): number {
  return getScalar(database, "SELECT COUNT(*) FROM wishItems WHERE childId = ? AND status = 'bought'", [
    childId,
  ]);
}

export function insertWishItem(database: Database, wishItem: WishItem): void {
  insertRows(database, "wishItems", [wishItem]);
}

export function updateWishItem(database: Database, wishItemId: string, changes: Partial<WishItem>): void {
  updateRow(database, "wishItems", wishItemId, changes);
}
