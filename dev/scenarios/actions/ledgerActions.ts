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

export function addWeekdayAllowance(
  amountMinor: number,
  frequency: "weekly" | "fortnightly",
  weekday: number,
): Action {
  return ({ parentContext, childId }) => {
    const startDate = getToday(parentContext);
    createAllowanceRule(parentContext, {
      childId,
      amountMinor,
      frequency,
      weekday,
      dayOfMonth: null,
      startDate,
    });
  };
}

export function addMonthlyAllowance(amountMinor: number, dayOfMonth: number): Action {
  return ({ parentContext, childId }) => {
    const startDate = getToday(parentContext);
    createAllowanceRule(parentContext, {
      childId,
      amountMinor,
      frequency: "monthly",
      weekday: null,
      dayOfMonth,
      startDate,
    });
  };
}

export function addInterestRule(rateBasisPoints: number, capMinor: number | null): Action {
  return ({ parentContext, childId }) =>
    saveInterestRule(parentContext, childId, { rateBasisPoints, capMinor });
}
