import type { Database } from "../adapters/Database";
import { getEarlierDate, type LocalDate } from "../domain/localDate";
import { toSearchText } from "../domain/text";
import type { Transaction, TransactionSource } from "../domain/transaction";
import { refreshMonthlyTotals } from "./monthlyTotals";
import { getRow, getScalar, insertRows, listRowsInBulk } from "./sql";

/** Every column but `searchText`, which is derived from `note`. */
const COLUMN_NAMES = [
  "sequence",
  "id",
  "childId",
  "amountMinor",
  "category",
  "note",
  "source",
  "sourceId",
  "date",
  "createdAt",
];
export const TRANSACTION_COLUMNS = COLUMN_NAMES.join(", ");

/** The unary plus keeps the planner on the date index. */
const AUTOMATIC_AFTER_DATE = "childId = $childId AND date > $date AND +source IN ('allowance', 'interest')";

export interface TransactionTotal {
  transactionCount: number;
  amountMinor: number;
}

export function getTransaction(database: Database, transactionId: string): Transaction {
  return getRow(database, "transactions", transactionId);
}

export function listTransactions(database: Database): Transaction[] {
  return listRowsInBulk(database, "transactions", COLUMN_NAMES);
}

/** Oldest first. */
export function listTransactionsOfChild(database: Database, childId: string): Transaction[] {
  const sql = `SELECT ${TRANSACTION_COLUMNS} FROM transactions WHERE childId = ? ORDER BY date, sequence`;
  return database.getAllSync(sql, [childId]);
}

/** A transaction without a `sequence` gets the next one. */
export function insertTransactions(database: Database, transactions: Omit<Transaction, "sequence">[]): void {
  const rows = transactions.map((transaction) => ({
    ...transaction,
    searchText: toSearchText(transaction.note),
  }));
  insertRows(database, "transactions", rows);
  const firstDateByChildId = new Map<string, LocalDate>();
  for (const { childId, date } of transactions) {
    firstDateByChildId.set(childId, getEarlierDate(date, firstDateByChildId.get(childId) ?? date));
  }
  for (const [childId, firstDate] of firstDateByChildId) refreshMonthlyTotals(database, childId, firstDate);
}

export function hasTransactionForSource(
  database: Database,
  source: TransactionSource,
  sourceId: string,
): boolean {
  const sql = "SELECT 1 FROM transactions WHERE source = ? AND sourceId = ?";
  return database.getFirstSync(sql, [source, sourceId]) !== null;
}

export function getLatestSequence(database: Database): number {
  return getScalar(database, "SELECT COALESCE(MAX(sequence), 0) FROM transactions", []);
}

export function findFirstTransactionDate(database: Database, childId: string): LocalDate | null {
  return getScalar(database, "SELECT MIN(date) FROM transactions WHERE childId = ?", [childId]);
}

/** `amountMinor` excludes reversed payments, whose removal does not change the balance. */
export function sumAutomaticTransactionsAfter(
  database: Database,
  childId: string,
  date: LocalDate,
): TransactionTotal {
  const parameters = { $childId: childId, $date: date };
  const countSql = `SELECT COUNT(*) FROM transactions WHERE ${AUTOMATIC_AFTER_DATE}`;
  const sumSql = `SELECT COALESCE(SUM(amountMinor), 0) FROM effectiveTransactions WHERE ${AUTOMATIC_AFTER_DATE}`;
  return {
    transactionCount: getScalar(database, countSql, parameters),
    amountMinor: getScalar(database, sumSql, parameters),
  };
}

/** Also deletes their reversals. */
export function deleteAutomaticTransactionsAfter(database: Database, childId: string, date: LocalDate): void {
  const parameters = { $childId: childId, $date: date };
  // A reversal has the date on which it was made, which can be any time before `date`.
  const firstDate = findFirstTransactionDate(database, childId) ?? date;
  database.runSync(
    `DELETE FROM transactions
     WHERE source = 'reversal' AND sourceId IN (SELECT id FROM transactions WHERE ${AUTOMATIC_AFTER_DATE})`,
    parameters,
  );
  database.runSync(`DELETE FROM transactions WHERE ${AUTOMATIC_AFTER_DATE}`, parameters);
  refreshMonthlyTotals(database, childId, firstDate);
}
