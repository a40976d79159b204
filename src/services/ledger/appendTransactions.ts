import { toLocalDate } from "../../domain/localDate";
import { ServiceError } from "../../domain/ServiceError";
import type { BalanceChange, Transaction } from "../../domain/transaction";
import { getChild, recomputeBalance } from "../../repositories/children";
import { insertTransactions } from "../../repositories/transactions";
import { unlockEarnedBadges } from "../badges/unlockEarnedBadges";
import { createId, getTimestamp, type ServiceContext } from "../context";

export interface NewTransaction extends Omit<Transaction, "sequence" | "id" | "date" | "createdAt"> {
  /** The current time when absent. */
  createdAt?: number;
}

function appendToLedger(
  context: ServiceContext,
  childId: string,
  transactions: NewTransaction[],
): BalanceChange[] {
  const { database } = context;
  const child = getChild(database, childId);
  let { balanceMinor } = child;
  const balanceChanges = transactions.map(({ amountMinor }) => {
    if (balanceMinor + amountMinor < 0) {
      const message = `amountMinor ${-amountMinor} exceeds balanceMinor ${balanceMinor} for childId ${childId}`;
      throw new ServiceError("insufficient_balance", message);
    }
    balanceMinor += amountMinor;
    return { childId, childName: child.name, amountMinor, balanceAfterMinor: balanceMinor };
  });
  // A deduction ends the saving streak, so a badge that the streak has earned is unlocked first.
  if (transactions.some(({ amountMinor }) => amountMinor < 0)) unlockEarnedBadges(context, childId);
  const rows = transactions.map(({ createdAt = getTimestamp(context), ...transaction }) => ({
    ...transaction,
    id: createId(context),
    date: toLocalDate(createdAt),
    createdAt,
  }));
  insertTransactions(database, rows);
  recomputeBalance(database, childId);
  unlockEarnedBadges(context, childId);
  return balanceChanges;
}

/**
 * The only function that appends to a ledger. It updates each child's balance and badges once, however many
 * of `transactions` are theirs. The caller authorizes and holds a database transaction.
 */
export function appendTransactions(context: ServiceContext, transactions: NewTransaction[]): BalanceChange[] {
  const childIds = new Set(transactions.map((transaction) => transaction.childId));
  return [...childIds].flatMap((childId) => {
    const ownTransactions = transactions.filter((transaction) => transaction.childId === childId);
    return appendToLedger(context, childId, ownTransactions);
  });
}
