import type { Database } from "../adapters/Database";
import type { BadgeUnlock } from "../domain/badge";
import { getRow, insertRows, updateRow } from "./sql";

export function getBadgeUnlock(database: Database, unlockId: string): BadgeUnlock {
  return getRow(database, "badgeUnlocks", unlockId);
}

export function listBadgeUnlocks(database: Database, childId: string): BadgeUnlock[] {
  return database.getAllSync("SELECT * FROM badgeUnlocks WHERE childId = ? ORDER BY rowid", [childId]);
}

export function insertBadgeUnlocks(database: Database, unlocks: BadgeUnlock[]): void {
  insertRows(database, "badgeUnlocks", unlocks);
}

export function updateBadgeUnlock(database: Database, unlockId: string, changes: Partial<BadgeUnlock>): void {
  updateRow(database, "badgeUnlocks", unlockId, changes);
}

export function deleteBadgeUnlocksSince(database: Database, childId: string, timestamp: number): void {
  database.runSync("DELETE FROM badgeUnlocks WHERE childId = ? AND unlockedAt >= ?", [childId, timestamp]);
}
