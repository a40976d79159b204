import type { Database } from "../adapters/Database";
import { getFirstDateOfMonth, shiftMonth, type LocalDate, type LocalMonth } from "../domain/localDate";
import type { CategoryFlow } from "../domain/monthlySummary";
import type { StreakTransaction } from "../domain/savingStreak";
import type { TransactionSource } from "../domain/transaction";
import { getScalar } from "./sql";
import type { TransactionTotal } from "./transactions";

export function hasEffectiveCredit(database: Database, childId: string): boolean {
  const sql = "SELECT 1 FROM effectiveTransactions WHERE childId = ? AND amountMinor > 0 LIMIT 1";
  return database.getFirstSync(sql, [childId]) !== null;
}

export function countEffectiveTransactions(
  database: Database,
  childId: string,
  source: TransactionSource,
): number {
  const sql = "SELECT COUNT(*) FROM effectiveTransactions WHERE childId = ? AND source = ?";
  return getScalar(database, sql, [childId, source]);
}

/** The date of the last deduction after `date` that is not a correction. */
export function findLastSpendingDateAfter(
  database: Database,
  childId: string,
  date: LocalDate,
): LocalDate | null {
  return getScalar(
    database,
    `SELECT MAX(date) FROM effectiveTransactions
     WHERE childId = ? AND date > ? AND amountMinor < 0 AND category <> 'correction'`,
    [childId, date],
  );
}

/** Newest first. */
export function listEffectiveTransactionsAfter(
  database: Database,
  childId: string,
  date: LocalDate,
): StreakTransaction[] {
  return database.getAllSync(
    `SELECT amountMinor, date FROM effectiveTransactions
     WHERE childId = ? AND date > ? ORDER BY date DESC, sequence DESC`,
    [childId, date],
  );
}

/** A starting balance, whose `sourceId` is its `childId`, was saved earlier and is not income. */
export function listCategoryFlows(database: Database, childId: string, month: LocalMonth): CategoryFlow[] {
  return database.getAllSync(
    `SELECT category, SUM(MAX(amountMinor, 0)) AS creditMinor, SUM(MAX(-amountMinor, 0)) AS debitMinor
     FROM effectiveTransactions
     WHERE childId = ? AND date >= ? AND date < ? AND sourceId IS NOT childId GROUP BY category`,
    [childId, getFirstDateOfMonth(month), getFirstDateOfMonth(shiftMonth(month, 1))],
  );
}

/** One total for each automatic source that has paid since `sequence`. */
export function listAutomaticTotalsSince(
  database: Database,
  childIds: string[],
  sequence: number,
): (TransactionTotal & { source: TransactionSource })[] {
  // With `childId IN` instead of the join, the planner scans every payment ever made.
  return database.getAllSync(
    `SELECT source, COUNT(*) AS transactionCount, SUM(amountMinor) AS amountMinor
     FROM json_each(?) CROSS JOIN effectiveTransactions ON childId = value
     WHERE source IN ('allowance', 'interest') AND sequence > ?
     GROUP BY source`,
    [JSON.stringify(childIds), sequence],
  );
}
