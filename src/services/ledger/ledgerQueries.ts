import { getSampleDates, type HistoryRange } from "../../domain/historyRange";
import { toLocalMonth, type LocalMonth } from "../../domain/localDate";
import { summarizeMonth, type MonthlySummary } from "../../domain/monthlySummary";
import {
  EMPTY_LEDGER_FILTER,
  type BalancePoint,
  type LedgerEntry,
  type LedgerFilter,
} from "../../domain/transaction";
import { listCategoryFlows } from "../../repositories/effectiveTransactions";
import { listClosingBalances, listLedgerEntries, type LedgerCursor } from "../../repositories/ledgerEntries";
import { findFirstTransactionDate } from "../../repositories/transactions";
import { assertOwnerOrParent } from "../auth/authorization";
import { getAuthorizedChild } from "../children/childQueries";
import { getToday, type ServiceContext } from "../context";

const LEDGER_PAGE_SIZE = 30;
const RECENT_ENTRY_COUNT = 4;

export interface LedgerPage {
  entries: LedgerEntry[];
  /** Null on the last page. */
  nextCursor: LedgerCursor | null;
}

/** Newest first. A null `cursor` gives the first page. */
export function getLedgerPage(
  context: ServiceContext,
  childId: string,
  filter: LedgerFilter,
  cursor: LedgerCursor | null,
): LedgerPage {
  const child = getAuthorizedChild(context, childId);
  const rows = listLedgerEntries(context.database, child, filter, cursor, LEDGER_PAGE_SIZE + 1);
  const entries = rows.slice(0, LEDGER_PAGE_SIZE);
  const hasNextPage = rows.length > entries.length;
  return { entries, nextCursor: hasNextPage ? (entries.at(-1) ?? null) : null };
}

export function getRecentEntries(context: ServiceContext, childId: string): LedgerEntry[] {
  const child = getAuthorizedChild(context, childId);
  return listLedgerEntries(context.database, child, EMPTY_LEDGER_FILTER, null, RECENT_ENTRY_COUNT);
}

/** Ends with today and the current balance. Empty for an empty ledger. */
export function getSavingsHistory(
  context: ServiceContext,
  childId: string,
  range: HistoryRange,
): BalancePoint[] {
  const child = getAuthorizedChild(context, childId);
  const firstDate = findFirstTransactionDate(context.database, childId);
  if (firstDate === null) return [];
  const today = getToday(context);
  const earlierDates = getSampleDates(range, firstDate, today).slice(0, -1);
  return [
    ...listClosingBalances(context.database, child, earlierDates),
    { date: today, balanceMinor: child.balanceMinor },
  ];
}

export function getMonthlySummary(
  context: ServiceContext,
  childId: string,
  month: LocalMonth,
): MonthlySummary {
  assertOwnerOrParent(context.session, childId);
  return summarizeMonth(month, listCategoryFlows(context.database, childId, month));
}

export function getMonthlySummaries(
  context: ServiceContext,
  childId: string,
  months: LocalMonth[],
): MonthlySummary[] {
  return months.map((month) => getMonthlySummary(context, childId, month));
}

/** Null for an empty ledger. */
export function findFirstLedgerMonth(context: ServiceContext, childId: string): LocalMonth | null {
  assertOwnerOrParent(context.session, childId);
  const firstDate = findFirstTransactionDate(context.database, childId);
  return firstDate === null ? null : toLocalMonth(firstDate);
}
