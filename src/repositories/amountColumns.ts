import type { Database } from "../adapters/Database";
import type { TableName } from "./sql";

/** Every column that holds minor units. A currency change rescales all of them. */
export const AMOUNT_COLUMNS: [table: TableName, column: string][] = [
  ["allowanceRules", "amountMinor"],
  ["children", "balanceMinor"],
  ["chores", "rewardMinor"],
  ["interestRules", "capMinor"],
  ["monthlyTotals", "amountMinor"],
  ["spendRequests", "amountMinor"],
  ["transactions", "amountMinor"],
  ["wishItems", "priceMinor"],
];

// The factors are interpolated because iOS binds every number as a float.

export function areAllAmountsDivisible(database: Database, divisor: number): boolean {
  return AMOUNT_COLUMNS.every(
    ([table, column]) =>
      database.getFirstSync(`SELECT 1 FROM ${table} WHERE ${column} % ${divisor} <> 0 LIMIT 1`, []) === null,
  );
}

/** Multiplies every amount by ten to the power of `exponent`. */
export function rescaleAllAmounts(database: Database, exponent: number): void {
  if (exponent === 0) return;
  const operation = `${exponent > 0 ? "*" : "/"} ${10 ** Math.abs(exponent)}`;
  for (const [table, column] of AMOUNT_COLUMNS) {
    database.runSync(`UPDATE ${table} SET ${column} = ${column} ${operation}`, []);
  }
}
