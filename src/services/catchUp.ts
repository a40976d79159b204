import { listChildren } from "../repositories/children";
import { unlockEarnedBadges } from "./badges/unlockEarnedBadges";
import { createDueSuccessors } from "./chores/choreSuccessors";
import { runInTransaction, type ServiceContext } from "./context";
import { processDuePayments } from "./payments/duePayments";
import { resumeSuspendedInterest } from "./payments/futurePayments";

/** The caller holds a database transaction. */
export function applyCatchUp(context: ServiceContext): void {
  for (const child of listChildren(context.database)) {
    resumeSuspendedInterest(context, child.id);
    processDuePayments(context, child.id);
    unlockEarnedBadges(context, child.id);
  }
  createDueSuccessors(context);
}

/** Applies everything that the passing of time causes. It is idempotent and needs no session. */
export function runCatchUp(context: ServiceContext): void {
  runInTransaction(context, () => applyCatchUp(context));
}
