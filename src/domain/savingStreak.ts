import { countDaysBetween, getLaterDate, type LocalDate } from "./localDate";
import type { Transaction } from "./transaction";

export type StreakTransaction = Pick<Transaction, "amountMinor" | "category" | "date">;

/**
 * Days since the latest of: `earliestDate`, the last deduction that is not a correction, and the balance
 * last rising above zero. `transactions` are those after `earliestDate`, newest first.
 */
export function countSavingStreakDays(
  transactions: StreakTransaction[],
  balanceMinor: number,
  earliestDate: LocalDate,
  today: LocalDate,
): number {
  if (balanceMinor === 0) return 0;
  const startDate = getLaterDate(earliestDate, findStreakStartDate(transactions, balanceMinor));
  return Math.max(countDaysBetween(startDate, today), 0);
}

function findStreakStartDate(transactions: StreakTransaction[], balanceMinor: number): LocalDate | null {
  let balanceBeforeMinor = balanceMinor;
  for (const { amountMinor, category, date } of transactions) {
    balanceBeforeMinor -= amountMinor;
    const isSpending = amountMinor < 0 && category !== "correction";
    if (isSpending || balanceBeforeMinor <= 0) return date;
  }
  return null;
}
