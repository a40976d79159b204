import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { setDate } from "date-fns/setDate";
import { countDaysBetween, isLocalDate, shiftDate, toDate, toLocalDate, type LocalDate } from "./localDate";

export const ALLOWANCE_FREQUENCIES = ["weekly", "fortnightly", "monthly"] as const;
export type AllowanceFrequency = (typeof ALLOWANCE_FREQUENCIES)[number];

/** Every month has this day, so a monthly schedule skips none. */
export const MAX_DAY_OF_MONTH = 28;

/** `weekday` 0 is Sunday. */
export type AllowanceSchedule =
  | { frequency: "weekly" | "fortnightly"; weekday: number; dayOfMonth: null; startDate: LocalDate }
  | { frequency: "monthly"; weekday: null; dayOfMonth: number; startDate: LocalDate };

const PERIOD_DAYS = { weekly: 7, fortnightly: 14 };

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function isScheduleValid(schedule: AllowanceSchedule): boolean {
  if (!isLocalDate(schedule.startDate)) return false;
  return schedule.frequency === "monthly"
    ? isIntegerInRange(schedule.dayOfMonth, 1, MAX_DAY_OF_MONTH)
    : isIntegerInRange(schedule.weekday, 0, 6);
}

export function shiftDueDate(
  dueDate: LocalDate,
  frequency: AllowanceFrequency,
  periodCount: number,
): LocalDate {
  return frequency === "monthly"
    ? toLocalDate(addMonths(toDate(dueDate), periodCount))
    : shiftDate(dueDate, periodCount * PERIOD_DAYS[frequency]);
}

function getFirstDueDate(schedule: AllowanceSchedule): LocalDate {
  const start = toDate(schedule.startDate);
  if (schedule.frequency !== "monthly") {
    return shiftDate(schedule.startDate, (schedule.weekday - start.getDay() + 7) % 7);
  }
  const dateInStartMonth = toLocalDate(setDate(start, schedule.dayOfMonth));
  return dateInStartMonth >= schedule.startDate
    ? dateInStartMonth
    : shiftDueDate(dateInStartMonth, "monthly", 1);
}

/** Index 0 is the first due date on or after `startDate`. */
export function getDueDate(schedule: AllowanceSchedule, index: number): LocalDate {
  return shiftDueDate(getFirstDueDate(schedule), schedule.frequency, index);
}

/** Counts the due dates from `startDate` to `endDate`, both inclusive. */
export function countDueDates(schedule: AllowanceSchedule, endDate: LocalDate): number {
  const firstDueDate = getFirstDueDate(schedule);
  if (endDate < firstDueDate) return 0;
  if (schedule.frequency !== "monthly") {
    return Math.floor(countDaysBetween(firstDueDate, endDate) / PERIOD_DAYS[schedule.frequency]) + 1;
  }
  const end = toDate(endDate);
  const earlierMonthCount = differenceInCalendarMonths(end, toDate(firstDueDate));
  return earlierMonthCount + (end.getDate() >= schedule.dayOfMonth ? 1 : 0);
}
