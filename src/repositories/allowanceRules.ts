import type { Database } from "../adapters/Database";
import type { AllowanceRule } from "../domain/allowanceRule";
import { deleteRow, getRow, insertRows, listRows, updateRow } from "./sql";

/** SQLite returns `active` as 0 or 1. */
function convertRow(row: AllowanceRule): AllowanceRule {
  return { ...row, active: Boolean(row.active) };
}

export function getAllowanceRule(database: Database, ruleId: string): AllowanceRule {
  return convertRow(getRow(database, "allowanceRules", ruleId));
}

export function listAllowanceRules(database: Database): AllowanceRule[] {
  return listRows<AllowanceRule>(database, "allowanceRules").map(convertRow);
}

export function listAllowanceRulesOfChild(database: Database, childId: string): AllowanceRule[] {
  const sql = "SELECT * FROM allowanceRules WHERE childId = ? ORDER BY rowid";
  return database.getAllSync<AllowanceRule>(sql, [childId]).map(convertRow);
}

export function insertAllowanceRule(database: Database, rule: AllowanceRule): void {
  insertRows(database, "allowanceRules", [rule]);
}

export function updateAllowanceRule(
  database: Database,
  ruleId: string,
  changes: Partial<AllowanceRule>,
): void {
  updateRow(database, "allowanceRules", ruleId, changes);
}

export function deleteAllowanceRule(database: Database, ruleId: string): void {
  deleteRow(database, "allowanceRules", ruleId);
}
