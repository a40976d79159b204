import type { Database } from "../adapters/Database";
import type { Household } from "../domain/household";
import { ServiceError } from "../domain/ServiceError";
import { insertRows, listRows, updateRow } from "./sql";

export function findHousehold(database: Database): Household | null {
  const [row] = listRows<Household>(database, "households");
  return row ? { ...row, keepLoggedIn: Boolean(row.keepLoggedIn) } : null;
}

export function getHousehold(database: Database): Household {
  const household = findHousehold(database);
  if (household === null) throw new ServiceError("not_found", "households is empty");
  return household;
}

export function insertHousehold(database: Database, household: Household): void {
  insertRows(database, "households", [household]);
}

export function updateHousehold(database: Database, changes: Partial<Household>): void {
  updateRow(database, "households", getHousehold(database).id, changes);
}

export function addSkippedPayments(database: Database, paymentCount: number): void {
  database.runSync("UPDATE households SET skippedPaymentCount = skippedPaymentCount + ?", [paymentCount]);
}
