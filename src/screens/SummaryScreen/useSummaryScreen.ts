import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { useState } from "react";
import { toDate, toLocalMonth, type LocalMonth } from "../../domain/localDate";
import type { MonthlySummary } from "../../domain/monthlySummary";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import { getMonthlySummaries, getMonthlySummary } from "../../services/ledger/ledgerQueries";

const MONTHS_PER_PAGE = 6;

interface SummaryScreenState {
  summary: MonthlySummary;
  /** The page of months that holds the selected one, oldest first. */
  pageSummaries: MonthlySummary[];
  hasEarlierMonth: boolean;
  hasLaterMonth: boolean;
  selectMonth(month: LocalMonth): void;
}

export function useSummaryScreen(childId: string): SummaryScreenState {
  const currentMonth = toLocalMonth(useFormatter().today);
  const [selectedMonth, selectMonth] = useState(currentMonth);
  const selectedIndex = Math.max(differenceInCalendarMonths(toDate(currentMonth), toDate(selectedMonth)), 0);
  const pageStartIndex = selectedIndex - (selectedIndex % MONTHS_PER_PAGE);
  const pageEndIndex = pageStartIndex + MONTHS_PER_PAGE;
  // The extra month tells whether an earlier page exists.
  const summaries = useQuery(getMonthlySummaries, childId, pageEndIndex + 1);
  return {
    summary: useQuery(getMonthlySummary, childId, selectedMonth),
    pageSummaries: summaries.slice(pageStartIndex, pageEndIndex).reverse(),
    hasEarlierMonth: selectedIndex < summaries.length - 1,
    hasLaterMonth: selectedIndex > 0,
    selectMonth,
  };
}
