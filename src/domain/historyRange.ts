import { addMonths } from "date-fns/addMonths";
import { countDaysBetween, getLaterDate, shiftDate, toDate, toLocalDate, type LocalDate } from "./localDate";

export type HistoryRange = "month" | "quarter" | "year" | "all";

const MONTH_COUNT_BY_RANGE = { month: 1, quarter: 3, year: 12 };
const MIN_DAY_COUNT = 7;
/** A quarter has one point per day. Longer ranges are sampled. */
const MAX_INTERVAL_COUNT = 92;

/** Ascending dates that end with `today` and start no earlier than the day before `firstEntryDate`. */
export function getSampleDates(
  range: HistoryRange,
  firstEntryDate: LocalDate,
  today: LocalDate,
): LocalDate[] {
  const rangeStartDate =
    range === "all" ? null : toLocalDate(addMonths(toDate(today), -MONTH_COUNT_BY_RANGE[range]));
  const startDate = getLaterDate(shiftDate(firstEntryDate, -1), rangeStartDate);
  const dayCount = Math.max(countDaysBetween(startDate, today), MIN_DAY_COUNT);
  const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    shiftDate(today, Math.round((index * dayCount) / intervalCount) - dayCount),
  );
}
