import type { Database } from "../adapters/Database";
import type { Child } from "../domain/child";
import { MAX_DATE, type LocalDate } from "../domain/localDate";
import { toSearchText } from "../domain/text";
import type { BalancePoint, LedgerEntry, LedgerFilter, Transaction } from "../domain/transaction";
import { TRANSACTION_COLUMNS } from "./transactions";

// Past balances are derived backwards from the cached balance, so recent ones cost the same at any ledger size.

/** The last entry of the previous page. */
export type LedgerCursor = Pick<LedgerEntry, "date" | "sequence" | "balanceAfterMinor">;

interface LedgerRow extends Transaction {
  isReversed: number;
  /** The sum of the transactions after this row, up to and including the previous row of the result. */
  laterAmountMinor: number;
}

const LEDGER_PAGE_SQL = `
  WITH page AS (
    SELECT ${TRANSACTION_COLUMNS} FROM transactions
    WHERE childId = $childId AND instr(searchText, $searchText) > 0
      AND ($category IS NULL OR category = $category) AND (date, sequence) < ($date, $sequence)
    ORDER BY date DESC, sequence DESC LIMIT $limit
  ), entries AS (
    SELECT *, LAG(date, 1, $date) OVER newestFirst AS previousDate,
      LAG(sequence, 1, $sequence) OVER newestFirst AS previousSequence
    FROM page WINDOW newestFirst AS (ORDER BY date DESC, sequence DESC)
  )
  SELECT ${TRANSACTION_COLUMNS},
    EXISTS (SELECT 1 FROM transactions WHERE source = 'reversal' AND sourceId = entries.id) AS isReversed,
    (SELECT COALESCE(SUM(amountMinor), 0) FROM transactions
     WHERE childId = $childId AND (date, sequence) > (entries.date, entries.sequence)
       AND (date, sequence) <= (entries.previousDate, entries.previousSequence)) AS laterAmountMinor
  FROM entries ORDER BY date DESC, sequence DESC`;

/** Newest first. */
export function listLedgerEntries(
  database: Database,
  child: Child,
  filter: LedgerFilter,
  cursor: LedgerCursor | null,
  limit: number,
): LedgerEntry[] {
  const start = cursor ?? { date: MAX_DATE, sequence: 0, balanceAfterMinor: child.balanceMinor };
  const rows = database.getAllSync<LedgerRow>(LEDGER_PAGE_SQL, {
    $childId: child.id,
    $date: start.date,
    $sequence: start.sequence,
    $category: filter.category,
    $searchText: toSearchText(filter.noteQuery),
    $limit: limit,
  });
  let { balanceAfterMinor } = start;
  return rows.map(({ laterAmountMinor, isReversed, ...transaction }) => {
    balanceAfterMinor -= laterAmountMinor;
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
