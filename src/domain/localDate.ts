import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";

/** A calendar date as `yyyy-MM-dd`. String order is chronological order. */
export type LocalDate = string;

/** A calendar month as `yyyy-MM`. */
export type LocalMonth = string;

/** Later than every stored date. */
export const MAX_DATE: LocalDate = "9999-12-31";

export function isLocalDate(text: string): boolean {
  return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && toLocalDate(toDate(text)) === text;
}

export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: "date" });
}

/** The first instant of `date` in the device's time zone. */
export function toDate(date: LocalDate | LocalMonth): Date {
  const [year = NaN, month = NaN, day = 1] = date.split("-").map(Number);
  return new Date(year, month - 1, day);
}

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getFirstDateOfMonth(month: LocalMonth): LocalDate {
  return `${month}-01`;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toDate(date), dayCount));
}

export function shiftMonth(month: LocalMonth, monthCount: number): LocalMonth {
  return toLocalMonth(toLocalDate(addMonths(toDate(getFirstDateOfMonth(month)), monthCount)));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toDate(endDate), toDate(startDate));
}

export function getLaterDate(firstDate: LocalDate, secondDate: LocalDate | null): LocalDate {
  return secondDate !== null && secondDate > firstDate ? secondDate : firstDate;
}

export function getEarlierDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return secondDate < firstDate ? secondDate : firstDate;
}

export function compareDates(firstDate: LocalDate, secondDate: LocalDate): number {
  return Number(firstDate > secondDate) - Number(firstDate < secondDate);
}
