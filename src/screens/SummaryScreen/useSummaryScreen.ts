import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { useState } from "react";
import { shiftMonth, toDate, toLocalMonth, type LocalMonth } from "../../domain/localDate";
import type { MonthlySummary } from "../../domain/monthlySummary";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import {
  findFirstLedgerMonth,
  getMonthlySummaries,
  getMonthlySummary,
} from "../../services/ledger/ledgerQueries";

const MONTHS_PER_PAGE = 6;

interface SummaryScreenState {
  isLedgerEmpty: boolean;
  summary: MonthlySummary;
  /** The page of months that holds the selected one, oldest first. */
  pageSummaries: MonthlySummary[];
  hasEarlierMonth: boolean;
  hasLaterMonth: boolean;
  selectMonth(month: LocalMonth): void;
}

/** Pages count back from `currentMonth`. */
function listPageMonths(selectedMonth: LocalMonth, currentMonth: LocalMonth): LocalMonth[] {
  const monthsBack = differenceInCalendarMonths(toDate(currentMonth), toDate(selectedMonth));
  const lastMonth = shiftMonth(selectedMonth, monthsBack % MONTHS_PER_PAGE);
  return Array.from({ length: MONTHS_PER_PAGE }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - MONTHS_PER_PAGE),
  );
}

export function useSummaryScreen(childId: string): SummaryScreenState {
  const currentMonth = toLocalMonth(useFormatter().today);
  const [selectedMonth, selectMonth] = useState(currentMonth);
  const firstMonth = useQuery(findFirstLedgerMonth, childId);
  return {
    isLedgerEmpty: firstMonth === null,
    summary: useQuery(getMonthlySummary, childId, selectedMonth),
    pageSummaries: useQuery(getMonthlySummaries, childId, listPageMonths(selectedMonth, currentMonth)),
    hasEarlierMonth: firstMonth !== null && firstMonth < selectedMonth,
    hasLaterMonth: selectedMonth < currentMonth,
    selectMonth,
  };
}
