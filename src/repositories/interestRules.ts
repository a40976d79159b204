import type { Database } from "../adapters/Database";
import type { InterestRule } from "../domain/interest";
import { insertRows } from "./sql";

export function findInterestRule(database: Database, childId: string): InterestRule | null {
  return database.getFirstSync("SELECT * FROM interestRules WHERE childId = ?", [childId]);
}

/** Two statements: the caller holds a transaction. */
export function replaceInterestRule(database: Database, rule: InterestRule): void {
  deleteInterestRule(database, rule.childId);
  insertRows(database, "interestRules", [rule]);
}

export function deleteInterestRule(database: Database, childId: string): void {
  database.runSync("DELETE FROM interestRules WHERE childId = ?", [childId]);
}
