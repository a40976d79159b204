import { countDueDates, getDueDate, shiftDueDate, type AllowanceSchedule } from "./allowanceSchedule";
import { getLaterDate, shiftDate, type LocalDate } from "./localDate";
import { sumAmounts } from "./money";

export const MAX_CATCH_UP_PAYMENTS = 52;

/** The part of a rule that a parent enters. */
export type AllowanceTerms = AllowanceSchedule & { childId: string; amountMinor: number };

interface PaymentState {
  /** Earlier due dates are never paid. An edit or a reactivation moves it forward. */
  effectiveDate: LocalDate;
  lastPaidDate: LocalDate | null;
  active: boolean;
}

export type AllowancePlan = AllowanceTerms & PaymentState;

export type AllowanceRule = AllowancePlan & { id: string };

export interface UnpaidDueDates {
  dueDates: LocalDate[];
  /** Due dates older than the newest `MAX_CATCH_UP_PAYMENTS`. */
  skippedCount: number;
}

/** Everything that a set of rules pays on one date. */
export interface ScheduledPayment {
  dueDate: LocalDate;
  amountMinor: number;
  childIds: string[];
}

export function createPlan(terms: AllowanceTerms): AllowancePlan {
  return { ...terms, effectiveDate: terms.startDate, lastPaidDate: null, active: true };
}

/** An edit adds no past entries: new terms apply from today, or from tomorrow once the rule has paid. */
export function revisePlan(plan: AllowancePlan, terms: AllowanceTerms, today: LocalDate): AllowancePlan {
  const effectiveDate = plan.lastPaidDate === null ? today : shiftDate(today, 1);
  return { ...terms, effectiveDate, lastPaidDate: plan.lastPaidDate, active: plan.active };
}

function getFirstUnpaidIndex(plan: AllowancePlan): number {
  return countDueDates(plan, getLaterDate(shiftDate(plan.effectiveDate, -1), plan.lastPaidDate));
}

export function getNextDueDate(plan: AllowancePlan): LocalDate {
  return getDueDate(plan, getFirstUnpaidIndex(plan));
}

export function getUnpaidDueDates(plan: AllowancePlan, today: LocalDate): UnpaidDueDates {
  const endIndex = countDueDates(plan, today);
  const unpaidCount = plan.active ? Math.max(endIndex - getFirstUnpaidIndex(plan), 0) : 0;
  const payableCount = Math.min(unpaidCount, MAX_CATCH_UP_PAYMENTS);
  const startIndex = endIndex - payableCount;
  return {
    dueDates: Array.from({ length: payableCount }, (_, offset) => getDueDate(plan, startIndex + offset)),
    skippedCount: unpaidCount - payableCount,
  };
}

/** Yields the unpaid payments of the active plans in date order, without end. */
export function* iterateScheduledPayments(plans: AllowancePlan[]): Generator<ScheduledPayment, undefined> {
  const cursors = plans
    .filter((plan) => plan.active)
    .map((plan) => ({ ...plan, dueDate: getNextDueDate(plan) }));
  if (cursors.length === 0) return;
  while (true) {
    const { dueDate } = cursors.reduce((earliest, cursor) =>
      cursor.dueDate < earliest.dueDate ? cursor : earliest,
    );
    const dueCursors = cursors.filter((cursor) => cursor.dueDate === dueDate);
    yield {
      dueDate,
      amountMinor: sumAmounts(dueCursors),
      childIds: dueCursors.map((cursor) => cursor.childId),
    };
    for (const cursor of dueCursors) cursor.dueDate = shiftDueDate(dueDate, cursor.frequency, 1);
  }
}

export function findNextPayment(plans: AllowancePlan[]): ScheduledPayment | null {
  return iterateScheduledPayments(plans).next().value ?? null;
}
