import type { Database } from "../adapters/Database";
import { toLocalMonth, type LocalDate } from "../domain/localDate";

/** Rebuilds totals from the month of `firstDate` on. Call it after inserting or deleting transactions. */
export function refreshMonthlyTotals(database: Database, childId: string, firstDate: LocalDate): void {
  const parameters = [childId, toLocalMonth(firstDate)];
  database.runSync("DELETE FROM monthlyTotals WHERE childId = ? AND month >= ?", parameters);
  database.runSync(
    `INSERT INTO monthlyTotals
     SELECT childId, substr(date, 1, 7) AS month, category, SUM(amountMinor), group_concat(DISTINCT searchText)
     FROM transactions WHERE childId = ? AND date >= ? GROUP BY month, category`,
    parameters,
  );
}
