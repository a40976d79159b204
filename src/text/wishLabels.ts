import pluralize from "pluralize";
import type { Forecast } from "../domain/forecast";
import type { SpendTradeOff } from "../services/wishes/wishQueries";
import type { Formatter } from "./createFormatter";

/** `€11.50 to go · by 25 Jan` */
export function describeRemainder(
  remainingMinor: number,
  forecast: Forecast | null,
  formatter: Formatter,
): string {
  const remainder = `${formatter.formatMoney(remainingMinor)} to go`;
  return forecast ? `${remainder} · by ${formatter.formatDate(forecast.date)}` : remainder;
}

export function describeDueDateCount({ dueDateCount }: Forecast): string {
  return `${dueDateCount} more ${pluralize("payday", dueDateCount)}`;
}

const AVERAGE_MONTH_DAYS = 30.4;

function describeDuration(dayCount: number): string {
  if (dayCount % 7 === 0) return pluralize("week", dayCount / 7, true);
  if (dayCount < 28) return pluralize("day", dayCount, true);
  return pluralize("month", Math.round(dayCount / AVERAGE_MONTH_DAYS), true);
}

/** Lowers a title such as `Game controller` for use inside a sentence, and keeps one such as `LEGO Castle`. */
function toMidSentenceCase(title: string): string {
  const remainder = title.slice(1);
  return remainder === remainder.toLowerCase() ? title.toLowerCase() : title;
}

export function describeTradeOff(
  { wishItem, remainingMinor, delayDays }: SpendTradeOff,
  formatter: Formatter,
): string {
  const title = toMidSentenceCase(wishItem.title);
  if (delayDays === null) {
    return `You would need ${formatter.formatMoney(remainingMinor)} more for your ${title}`;
  }
  if (delayDays === 0) return `Your ${title} would still be on time`;
  return `Your ${title} would be ${describeDuration(delayDays)} later`;
}
