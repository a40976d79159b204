import type { LocalMonth } from "./localDate";
import { sumAmounts } from "./money";
import type { TransactionCategory } from "./transaction";

export interface CategoryTotal {
  category: TransactionCategory;
  amountMinor: number;
}

export interface CategoryFlow {
  category: TransactionCategory;
  creditMinor: number;
  /** Positive. */
  debitMinor: number;
}

export interface MonthlySummary {
  month: LocalMonth;
  /** Largest first. The total of corrections can be negative. */
  incomeByCategory: CategoryTotal[];
  incomeMinor: number;
  spentMinor: number;
  /** From 0 to 1, or null without income. */
  savedRatio: number | null;
}

/** A deduction that is a correction lowers the income: the child did not spend that money. */
export function summarizeMonth(month: LocalMonth, flows: CategoryFlow[]): MonthlySummary {
  const incomeByCategory = flows
    .map(({ category, creditMinor, debitMinor }) => ({
      category,
      amountMinor: category === "correction" ? creditMinor - debitMinor : creditMinor,
    }))
    .filter((total) => total.amountMinor !== 0)
    .sort((first, second) => second.amountMinor - first.amountMinor);
  const incomeMinor = sumAmounts(incomeByCategory);
  const spentMinor = flows
    .filter((flow) => flow.category !== "correction")
    .reduce((totalMinor, flow) => totalMinor + flow.debitMinor, 0);
  const savedRatio = incomeMinor > 0 ? Math.max(incomeMinor - spentMinor, 0) / incomeMinor : null;
  return { month, incomeByCategory, incomeMinor, spentMinor, savedRatio };
}
