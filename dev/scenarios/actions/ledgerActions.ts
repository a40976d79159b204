import type { ManualCategory } from "../../../src/domain/transaction";
import { getToday } from "../../../src/services/context";
import {
  recordDeduction,
  recordDeposit,
  reverseTransaction,
} from "../../../src/services/ledger/ledgerCommands";
import { getRecentEntries } from "../../../src/services/ledger/ledgerQueries";
import { createAllowanceRule } from "../../../src/services/payments/allowanceRules";
import { saveInterestRule } from "../../../src/services/payments/interestRules";
import type { Action } from "../replayHistories";

export function addDeposit(note: string, amountMinor: number, category: ManualCategory = "gift"): Action {
  return ({ parentContext, childId }) =>
    recordDeposit(parentContext, { childId, amountMinor, category, note });
}

export function addDeduction(note: string, amountMinor: number): Action {
  return ({ parentContext, childId }) =>
    recordDeduction(parentContext, { childId, amountMinor, category: "spending", note });
}

export function reverseLatestEntry(): Action {
  return ({ parentContext, childId }) => {
    const [entry] = getRecentEntries(parentContext, childId);
    if (!entry) throw new Error(`childId ${childId} has no ledger entry`);
    reverseTransaction(parentContext, entry.id);
  };
}

type DueDay =
  | { frequency: "weekly" | "fortnightly"; weekday: number; dayOfMonth: null }
  | { frequency: "monthly"; weekday: null; dayOfMonth: number };

function addAllowance(amountMinor: number, dueDay: DueDay): Action {
  return ({ parentContext: context, childId }) =>
    createAllowanceRule(context, { ...dueDay, childId, amountMinor, startDate: getToday(context) });
}

export function addWeekdayAllowance(
  amountMinor: number,
  frequency: "weekly" | "fortnightly",
  weekday: number,
): Action {
  return addAllowance(amountMinor, { frequency, weekday, dayOfMonth: null });
}

export function addMonthlyAllowance(amountMinor: number, dayOfMonth: number): Action {
  return addAllowance(amountMinor, { frequency: "monthly", weekday: null, dayOfMonth });
}

export function addInterestRule(rateBasisPoints: number, capMinor: number | null): Action {
  return ({ parentContext, childId }) =>
    saveInterestRule(parentContext, childId, { rateBasisPoints, capMinor });
}
