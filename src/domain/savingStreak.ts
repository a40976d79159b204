import { countDaysBetween, type LocalDate } from "./localDate";
import type { Transaction } from "./transaction";

export type StreakTransaction = Pick<Transaction, "amountMinor" | "date">;

/**
 * Days since `earliestDate`, or since the balance last rose above zero if that is later.
 * `transactions` are those after `earliestDate`, newest first.
 */
export function countSavingStreakDays(
  transactions: StreakTransaction[],
  balanceMinor: number,
  earliestDate: LocalDate,
  today: LocalDate,
): number {
  if (balanceMinor === 0) return 0;
  const startDate = findLastZeroBalanceDate(transactions, balanceMinor) ?? earliestDate;
  return Math.max(countDaysBetween(startDate, today), 0);
}

function findLastZeroBalanceDate(transactions: StreakTransaction[], balanceMinor: number): LocalDate | null {
  let balanceBeforeMinor = balanceMinor;
  for (const { amountMinor, date } of transactions) {
    balanceBeforeMinor -= amountMinor;
    if (balanceBeforeMinor <= 0) return date;
  }
  return null;
}
