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
import { appendTransaction } from "../ledger/appendTransaction";

type DuePayment =
  | { source: "allowance"; rule: AllowanceRule; dueDate: LocalDate }
  | { source: "interest"; rule: InterestRule; dueDate: LocalDate };

const ALLOWANCE_NOTES: Record<AllowanceFrequency, string> = {
  weekly: "Weekly allowance",
  fortnightly: "Fortnightly allowance",
  monthly: "Monthly allowance",
};

function appendPayment(
  context: ServiceContext,
  payment: DuePayment,
  amountMinor: number,
  note: string,
): void {
  const { source, rule, dueDate } = payment;
  const sourceId = `${source === "allowance" ? rule.id : rule.childId}:${dueDate}`;
  // deleteFutureTransactions moves lastPaidDate back, possibly past a date that has been paid.
  if (amountMinor === 0 || hasTransactionForSource(context.database, source, sourceId)) return;
  const transaction = { childId: rule.childId, amountMinor, category: source, note, source, sourceId };
  appendTransaction(context, transaction, toDate(dueDate).getTime());
}

function calculateDueInterest({ database }: ServiceContext, rule: InterestRule, dueDate: LocalDate): number {
  const { accrualDates, monthDayCount } = getInterestPeriod(rule, dueDate);
  const points = listClosingBalances(database, getChild(database, rule.childId), accrualDates);
  const closingBalancesMinor = points.map((point) => point.balanceMinor);
  return calculateInterest(rule, closingBalancesMinor, monthDayCount, getHousehold(database).fractionDigits);
}

function settlePayment(context: ServiceContext, payment: DuePayment): void {
  const { source, rule, dueDate } = payment;
  if (source === "allowance") {
    appendPayment(context, payment, rule.amountMinor, ALLOWANCE_NOTES[rule.frequency]);
    updateAllowanceRule(context.database, rule.id, { lastPaidDate: dueDate });
  } else {
    appendPayment(context, payment, calculateDueInterest(context, rule, dueDate), "Monthly interest");
    replaceInterestRule(context.database, { ...rule, lastPaidDate: dueDate });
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
  for (const payment of payments) settlePayment(context, payment);
}
