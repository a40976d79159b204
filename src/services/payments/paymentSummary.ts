import { sumAmounts } from "../../domain/money";
import { getChild, listChildren, updateChild } from "../../repositories/children";
import { listAutomaticTotalsSince } from "../../repositories/effectiveTransactions";
import { getHousehold, updateHousehold } from "../../repositories/households";
import { getLatestSequence } from "../../repositories/transactions";
import { assertLoggedIn } from "../auth/authorization";
import type { ServiceContext } from "../context";

export interface PaymentSummary {
  allowanceCount: number;
  interestCount: number;
  amountMinor: number;
  /** Always zero for a child. */
  skippedCount: number;
}

function summarizePayments(
  context: ServiceContext,
  childIds: string[],
  seenSequence: number,
  skippedCount: number,
): PaymentSummary | null {
  const totals = listAutomaticTotalsSince(context.database, childIds, seenSequence);
  if (totals.length === 0) return null;
  return {
    allowanceCount: totals.find((total) => total.source === "allowance")?.transactionCount ?? 0,
    interestCount: totals.find((total) => total.source === "interest")?.transactionCount ?? 0,
    amountMinor: sumAmounts(totals),
    skippedCount,
  };
}

/** The automatic payments after the `seenSequence` of the session's user. */
export function findUnseenPayments(context: ServiceContext): PaymentSummary | null {
  const { database, session } = context;
  assertLoggedIn(session);
  if (session.role === "child") {
    return summarizePayments(context, [session.childId], getChild(database, session.childId).seenSequence, 0);
  }
  const { seenSequence, skippedPaymentCount } = getHousehold(database);
  const childIds = listChildren(database).map((child) => child.id);
  return summarizePayments(context, childIds, seenSequence, skippedPaymentCount);
}

export function markPaymentsSeen(context: ServiceContext): void {
  const { database, session } = context;
  assertLoggedIn(session);
  const seenSequence = getLatestSequence(database);
  if (session.role === "child") updateChild(database, session.childId, { seenSequence });
  else updateHousehold(database, { seenSequence, skippedPaymentCount: 0 });
}
