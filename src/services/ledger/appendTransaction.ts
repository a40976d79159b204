import { toLocalDate } from "../../domain/localDate";
import { ServiceError } from "../../domain/ServiceError";
import type { BalanceChange, Transaction } from "../../domain/transaction";
import { getChild, recomputeBalance } from "../../repositories/children";
import { insertTransactions } from "../../repositories/transactions";
import { unlockEarnedBadges } from "../badges/unlockEarnedBadges";
import { createId, getTimestamp, type ServiceContext } from "../context";

type NewTransaction = Omit<Transaction, "sequence" | "id" | "date" | "createdAt">;

/** The only function that appends to a ledger. The caller authorizes and holds a database transaction. */
export function appendTransaction(
  context: ServiceContext,
  transaction: NewTransaction,
  createdAt: number = getTimestamp(context),
): BalanceChange {
  const { database } = context;
  const { childId, amountMinor } = transaction;
  const { name, balanceMinor } = getChild(database, childId);
  if (balanceMinor + amountMinor < 0) {
    const message = `amountMinor ${-amountMinor} exceeds balanceMinor ${balanceMinor} for childId ${childId}`;
    throw new ServiceError("insufficient_balance", message);
  }
  // A deduction ends the saving streak, so a badge that the streak has earned is unlocked first.
  if (amountMinor < 0) unlockEarnedBadges(context, childId);
  insertTransactions(database, [
    { ...transaction, id: createId(context), date: toLocalDate(createdAt), createdAt },
  ]);
  recomputeBalance(database, childId);
  unlockEarnedBadges(context, childId);
  return { childId, childName: name, amountMinor, balanceAfterMinor: balanceMinor + amountMinor };
}
