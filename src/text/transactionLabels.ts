import type { Transaction, TransactionCategory } from "../domain/transaction";

export const CATEGORY_LABELS: Record<TransactionCategory, string> = {
  gift: "Gift",
  allowance: "Allowance",
  chore: "Chore",
  spending: "Spending",
  correction: "Correction",
  other: "Other",
  interest: "Interest",
};

export function getTransactionTitle({ note, category, source }: Transaction): string {
  if (source === "reversal") return note === "" ? "Undo" : `Undo: ${note}`;
  return note === "" ? CATEGORY_LABELS[category] : note;
}
