import { getUnpaidDueDates, type AllowanceRule } from "../../domain/allowanceRule";
import type { AllowanceFrequency } from "../../domain/allowanceSchedule";
import {
  calculateInterest,
  getInterestPeriod,
  getUnpaidInterestDates,
  type InterestRule,
} from "../../domain/interest";
import { compareDates, toDate, type LocalDate } from "../../domain/localDate";
import { listAllowanceRulesOfChild, updateAllowanceRule } from "../../repositories/allowanceRules";
import { getChild } from "../../repositories/children";
import { addSkippedPayments, getHousehold } from "../../repositories/households";
import { findInterestRule, replaceInterestRule } from "../../repositories/interestRules";
import { listClosingBalances } from "../../repositories/ledgerEntries";
import { hasTransactionForSource } from "../../repositories/transactions";
import { getToday, type ServiceContext } from "../context";
import { appendTransactions, type NewTransaction } from "../ledger/appendTransactions";

type DuePayment =
  | { source: "allowance"; rule: AllowanceRule; dueDate: LocalDate }
  | { source: "interest"; rule: InterestRule; dueDate: LocalDate };

const ALLOWANCE_NOTES: Record<AllowanceFrequency, string> = {
  weekly: "Weekly allowance",
  fortnightly: "Fortnightly allowance",
  monthly: "Monthly allowance",
};

function calculateDueInterest({ database }: ServiceContext, rule: InterestRule, dueDate: LocalDate): number {
  const { accrualDates, monthDayCount } = getInterestPeriod(rule, dueDate);
  const points = listClosingBalances(database, getChild(database, rule.childId), accrualDates);
  const closingBalancesMinor = points.map((point) => point.balanceMinor);
  return calculateInterest(rule, closingBalancesMinor, monthDayCount, getHousehold(database).fractionDigits);
}

/** Empty when there is nothing to pay. */
function buildTransactions(context: ServiceContext, { source, rule, dueDate }: DuePayment): NewTransaction[] {
  const { sourceIdPrefix, amountMinor, note } =
    source === "allowance"
      ? { sourceIdPrefix: rule.id, amountMinor: rule.amountMinor, note: ALLOWANCE_NOTES[rule.frequency] }
      : {
          sourceIdPrefix: rule.childId,
          amountMinor: calculateDueInterest(context, rule, dueDate),
          note: "Monthly interest",
        };
  const sourceId = `${sourceIdPrefix}:${dueDate}`;
  // deleteFutureTransactions moves lastPaidDate back, possibly past a date that has been paid.
  if (amountMinor === 0 || hasTransactionForSource(context.database, source, sourceId)) return [];
  const createdAt = toDate(dueDate).getTime();
  return [{ childId: rule.childId, amountMinor, category: source, note, source, sourceId, createdAt }];
}

function settlePayments(context: ServiceContext, payments: DuePayment[]): void {
  const transactions = payments.flatMap((payment) => buildTransactions(context, payment));
  appendTransactions(context, transactions);
  for (const { source, rule, dueDate } of payments) {
    if (source === "allowance") updateAllowanceRule(context.database, rule.id, { lastPaidDate: dueDate });
    else replaceInterestRule(context.database, { ...rule, lastPaidDate: dueDate });
  }
}

function listDueInterest(context: ServiceContext, childId: string): DuePayment[] {
  const rule = findInterestRule(context.database, childId);
  if (rule === null) return [];
  return getUnpaidInterestDates(rule, getToday(context)).map((dueDate) => ({
    source: "interest",
    rule,
    dueDate,
  }));
}

/**
 * Pays in date order, interest first within a date, so the ledger does not depend on how often the app opens.
 * The caller holds a database transaction.
 */
export function processDuePayments(context: ServiceContext, childId: string): void {
  const payments = listDueInterest(context, childId);
  for (const rule of listAllowanceRulesOfChild(context.database, childId)) {
    const { dueDates, skippedCount } = getUnpaidDueDates(rule, getToday(context));
    if (skippedCount > 0) addSkippedPayments(context.database, skippedCount);
    for (const dueDate of dueDates) payments.push({ source: "allowance", rule, dueDate });
  }
  payments.sort((first, second) => compareDates(first.dueDate, second.dueDate));
  const batch: DuePayment[] = [];
  for (const payment of payments) {
    // Interest is calculated from the ledger, which must hold every earlier payment by then.
    if (payment.source === "interest") settlePayments(context, batch.splice(0));
    batch.push(payment);
  }
  settlePayments(context, batch);
}
