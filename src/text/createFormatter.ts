import type { Currency } from "../domain/currency";
import { countDaysBetween, toDate, type LocalDate, type LocalMonth } from "../domain/localDate";

export interface Formatter {
  currency: Currency;
  today: LocalDate;
  /** `€5.00`, `−€5.00` */
  formatMoney(amountMinor: number): string;
  /** `+€5.00`, `−€5.00` */
  formatSignedMoney(amountMinor: number): string;
  /** `€5` for a whole amount, otherwise `€5.50` */
  formatShortMoney(amountMinor: number): string;
  /** `2.5%` for 0.025 */
  formatPercent(ratio: number): string;
  /** `5 Jan`, with the year when it is not the current one */
  formatDate(date: LocalDate): string;
  /** `5 Jan 2027` */
  formatDateWithYear(date: LocalDate): string;
  /** `Friday 8 January` */
  formatDateWithWeekday(date: LocalDate): string;
  /** `Yesterday`, `Today`, `Tomorrow`, otherwise as `formatDate` */
  formatRelativeDate(date: LocalDate): string;
  /** `January 2027` */
  formatMonth(month: LocalMonth): string;
  /** `Jan` */
  formatShortMonth(month: LocalMonth): string;
  /** `17:30` */
  formatTime(time: Date): string;
}

const MINUS_SIGN = "−";
const LABEL_BY_DAY_OFFSET: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

export function createFormatter(languageTag: string, currency: Currency, today: LocalDate): Formatter {
  const minorUnitsPerUnit = 10 ** currency.fractionDigits;

  // Hermes ignores signDisplay on iOS and has its own default digits, so both are explicit here.
  function createMoneyFormat(fractionDigits: number): (amountMinor: number) => string {
    const numberFormat = new Intl.NumberFormat(languageTag, {
      style: "currency",
      currency: currency.code,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return (amountMinor) =>
      (amountMinor < 0 ? MINUS_SIGN : "") + numberFormat.format(Math.abs(amountMinor) / minorUnitsPerUnit);
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: LocalDate | LocalMonth) => string {
    const dateFormat = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: "UTC" });
    // A date-only ISO string parses as UTC, so the result does not depend on the device's time zone.
    return (date) => dateFormat.format(new Date(date));
  }

  const formatMoney = createMoneyFormat(currency.fractionDigits);
  const formatWholeMoney = createMoneyFormat(0);
  const percentFormat = new Intl.NumberFormat(languageTag, { style: "percent", maximumFractionDigits: 2 });
  const formatDayAndMonth = createDateFormat({ day: "numeric", month: "short" });
  const formatDateWithYear = createDateFormat({ day: "numeric", month: "short", year: "numeric" });

  function formatDate(date: LocalDate): string {
    const isCurrentYear = toDate(date).getFullYear() === toDate(today).getFullYear();
    return isCurrentYear ? formatDayAndMonth(date) : formatDateWithYear(date);
  }

  return {
    currency,
    today,
    formatMoney,
    formatSignedMoney: (amountMinor) => (amountMinor > 0 ? "+" : "") + formatMoney(amountMinor),
    formatShortMoney: (amountMinor) =>
      amountMinor % minorUnitsPerUnit === 0 ? formatWholeMoney(amountMinor) : formatMoney(amountMinor),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatDate,
    formatDateWithYear,
    formatDateWithWeekday: createDateFormat({ weekday: "long", day: "numeric", month: "long" }),
    formatRelativeDate: (date) => LABEL_BY_DAY_OFFSET[countDaysBetween(today, date)] ?? formatDate(date),
    formatMonth: createDateFormat({ month: "long", year: "numeric" }),
    formatShortMonth: createDateFormat({ month: "short" }),
    formatTime: (time) => time.toLocaleTimeString(languageTag, { hour: "numeric", minute: "2-digit" }),
  };
}
