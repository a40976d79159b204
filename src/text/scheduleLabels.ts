import type { ScheduledPayment } from "../domain/allowanceRule";
import type { AllowanceFrequency, AllowanceSchedule } from "../domain/allowanceSchedule";
import { countDaysBetween, toDate, type LocalDate } from "../domain/localDate";
import type { Formatter } from "./createFormatter";

export const FREQUENCY_LABELS: Record<AllowanceFrequency, string> = {
  weekly: "Weekly",
  fortnightly: "Fortnightly",
  monthly: "Monthly",
};

const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const ORDINAL_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd" };

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? "";
}

function formatDayOfMonth(dayOfMonth: number): string {
  return `${dayOfMonth}${ORDINAL_SUFFIXES[dayOfMonth] ?? "th"}`;
}

export function describeSchedule(schedule: AllowanceSchedule): string {
  if (schedule.frequency === "monthly") return `monthly, on the ${formatDayOfMonth(schedule.dayOfMonth)}`;
  return `${schedule.frequency === "weekly" ? "every" : "every other"} ${getWeekdayName(schedule.weekday)}`;
}

/** `tomorrow`, `on Monday` within a week, otherwise `on 1 Feb` */
export function describeUpcomingDate(date: LocalDate, { today, formatDate }: Formatter): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 0) return "today";
  if (dayCount === 1) return "tomorrow";
  return `on ${dayCount < 7 ? getWeekdayName(toDate(date).getDay()) : formatDate(date)}`;
}

/** `€4.00 on Monday` */
export function describePayment(payment: ScheduledPayment, formatter: Formatter): string {
  return `${formatter.formatMoney(payment.amountMinor)} ${describeUpcomingDate(payment.dueDate, formatter)}`;
}
