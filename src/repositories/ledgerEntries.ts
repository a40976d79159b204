import type { Database } from "../adapters/Database";
import type { Child } from "../domain/child";
import { MAX_DATE, type LocalDate } from "../domain/localDate";
import { toSearchText } from "../domain/text";
import type { BalancePoint, LedgerEntry, LedgerFilter, Transaction } from "../domain/transaction";
import { TRANSACTION_COLUMNS } from "./transactions";

// Past balances are derived backwards from the cached balance, so recent ones cost the same at any ledger size.

/** The last entry of the previous page. */
export type LedgerCursor = Pick<Transaction, "date" | "sequence">;

interface LedgerRow extends Transaction {
  isReversed: number;
  /** The sum of the months after this row's, up to and including the month of the result's previous row. */
  laterMonthsMinor: number;
  /** The sum of the transactions after this row in its own month. */
  restOfMonthMinor: number;
}

/** Applies to a transaction and to a monthly total alike. */
const MATCHES_FILTER = `childId = $childId AND instr(searchText, $searchText) > 0
  AND ($category IS NULL OR category = $category)`;

// As text, the dates of a month sort from `yyyy-MM` to `yyyy-MM-31`.
// CROSS JOIN and the unary plus make the planner read one matching month at a time, until the page is full.
const LEDGER_PAGE_SQL = `
  WITH matchingMonths AS (
    SELECT month FROM monthlyTotals WHERE ${MATCHES_FILTER} AND month <= $date
    GROUP BY month ORDER BY month DESC
  ), page AS (
    SELECT ${TRANSACTION_COLUMNS}, month
    FROM matchingMonths CROSS JOIN transactions ON date BETWEEN month AND month || '-31'
    WHERE ${MATCHES_FILTER} AND (+date, sequence) < ($date, $sequence)
    ORDER BY month DESC, date DESC, sequence DESC LIMIT $limit
  ), entries AS (
    SELECT *, LAG(month, 1, '${MAX_DATE}') OVER (ORDER BY date DESC, sequence DESC) AS previousRowMonth FROM page
  )
  SELECT ${TRANSACTION_COLUMNS},
    EXISTS (SELECT 1 FROM transactions WHERE source = 'reversal' AND sourceId = entries.id) AS isReversed,
    (SELECT COALESCE(SUM(amountMinor), 0) FROM monthlyTotals
     WHERE childId = $childId AND month > entries.month AND month <= entries.previousRowMonth) AS laterMonthsMinor,
    (SELECT COALESCE(SUM(amountMinor), 0) FROM transactions
     WHERE childId = $childId AND (date, sequence) > (entries.date, entries.sequence)
       AND date <= entries.month || '-31') AS restOfMonthMinor
  FROM entries ORDER BY date DESC, sequence DESC`;

/** Newest first. */
export function listLedgerEntries(
  database: Database,
  child: Child,
  filter: LedgerFilter,
  cursor: LedgerCursor | null,
  limit: number,
): LedgerEntry[] {
  const start = cursor ?? { date: MAX_DATE, sequence: 0 };
  const rows = database.getAllSync<LedgerRow>(LEDGER_PAGE_SQL, {
    $childId: child.id,
    $date: start.date,
    $sequence: start.sequence,
    $category: filter.category,
    $searchText: toSearchText(filter.noteQuery),
    $limit: limit,
  });
  let monthEndBalanceMinor = child.balanceMinor;
  return rows.map(({ laterMonthsMinor, restOfMonthMinor, isReversed, ...transaction }) => {
    monthEndBalanceMinor -= laterMonthsMinor;
    const balanceAfterMinor = monthEndBalanceMinor - restOfMonthMinor;
    return { ...transaction, isReversed: Boolean(isReversed), balanceAfterMinor };
  });
}

/** `dates` must be ascending. */
export function listClosingBalances(database: Database, child: Child, dates: LocalDate[]): BalancePoint[] {
  const intervals = dates.map((date, index) => ({ date, nextDate: dates[index + 1] ?? MAX_DATE }));
  const rows = database.getAllSync<{ date: LocalDate; laterAmountMinor: number }>(
    `SELECT value ->> 'date' AS date,
       (SELECT COALESCE(SUM(amountMinor), 0) FROM transactions
        WHERE childId = ? AND date > value ->> 'date' AND date <= value ->> 'nextDate') AS laterAmountMinor
     FROM json_each(?) ORDER BY key DESC`,
    [child.id, JSON.stringify(intervals)],
  );
  let { balanceMinor } = child;
  const newestFirst = rows.map(({ date, laterAmountMinor }) => {
    balanceMinor -= laterAmountMinor;
    return { date, balanceMinor };
  });
  return newestFirst.reverse();
}
