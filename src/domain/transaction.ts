import type { LocalDate } from "./localDate";

export const MANUAL_CATEGORIES = ["gift", "allowance", "chore", "spending", "correction", "other"] as const;
export type ManualCategory = (typeof MANUAL_CATEGORIES)[number];

export const TRANSACTION_CATEGORIES = [...MANUAL_CATEGORIES, "interest"] as const;
export type TransactionCategory = (typeof TRANSACTION_CATEGORIES)[number];

export const TRANSACTION_SOURCES = ["manual", "allowance", "chore", "spend", "interest", "reversal"] as const;
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

export interface Transaction {
  /** Insertion order. The ledger is ordered by `date`, then `sequence`. */
  sequence: number;
  id: string;
  childId: string;
  /** Negative for a deduction. */
  amountMinor: number;
  category: TransactionCategory;
  note: string;
  source: TransactionSource;
  /** Unique within `source`, so nothing pays twice. Null for a manual transaction. */
  sourceId: string | null;
  date: LocalDate;
  createdAt: number;
}

export interface LedgerEntry extends Transaction {
  balanceAfterMinor: number;
  isReversed: boolean;
}

export interface LedgerFilter {
  noteQuery: string;
  category: TransactionCategory | null;
}

export const EMPTY_LEDGER_FILTER: LedgerFilter = { noteQuery: "", category: null };

/** The effect of one transaction. Every command that moves money returns a list of these. */
export interface BalanceChange {
  childId: string;
  childName: string;
  amountMinor: number;
  balanceAfterMinor: number;
}

/** The closing balance on `date`. */
export interface BalancePoint {
  date: LocalDate;
  balanceMinor: number;
}

export function isReversible(entry: LedgerEntry): boolean {
  return !entry.isReversed && entry.source !== "reversal";
}
