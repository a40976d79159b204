import type { AllowanceTerms } from "../../../../src/domain/allowanceRule";
import { ALLOWANCE_FREQUENCIES, MAX_DAY_OF_MONTH } from "../../../../src/domain/allowanceSchedule";
import { shiftDate } from "../../../../src/domain/localDate";
import { MANUAL_CATEGORIES } from "../../../../src/domain/transaction";
import { runCatchUp } from "../../../../src/services/catchUp";
import { getToday } from "../../../../src/services/context";
import { changeCurrency } from "../../../../src/services/household/currency";
import {
  recordDeduction,
  recordDeposit,
  reverseTransaction,
} from "../../../../src/services/ledger/ledgerCommands";
import { shareStatement } from "../../../../src/services/ledger/statement";
import {
  createAllowanceRule,
  editAllowanceRule,
  removeAllowanceRule,
  setAllowanceRuleActive,
} from "../../../../src/services/payments/allowanceRules";
import { deleteFutureTransactions } from "../../../../src/services/payments/futurePayments";
import { removeInterestRule, saveInterestRule } from "../../../../src/services/payments/interestRules";
import { markPaymentsSeen } from "../../../../src/services/payments/paymentSummary";
import { createChildContext, PARENT_PIN, type TestContext } from "../../../support/contexts";
import type { Command, CommandArguments } from "../commandArguments";
import { selectItem } from "../commandInput";

function buildTransactionInput({ child, amountMinor, optionIndex, text }: CommandArguments) {
  return { childId: child.id, amountMinor, category: selectItem(MANUAL_CATEGORIES, optionIndex), note: text };
}

function buildTerms(context: TestContext, args: CommandArguments): AllowanceTerms {
  const { child, amountMinor, optionIndex, dayOffset, isEnabled } = args;
  const startDate = shiftDate(getToday(context), isEnabled ? -dayOffset : dayOffset);
  const terms = { childId: child.id, amountMinor, startDate };
  const frequency = selectItem(ALLOWANCE_FREQUENCIES, optionIndex);
  return frequency === "monthly"
    ? { ...terms, frequency, weekday: null, dayOfMonth: (optionIndex % MAX_DAY_OF_MONTH) + 1 }
    : { ...terms, frequency, weekday: optionIndex % 7, dayOfMonth: null };
}

export const MONEY_COMMANDS = {
  recordDeposit: (context, args) => recordDeposit(context, buildTransactionInput(args)),
  recordDeduction: (context, args) => recordDeduction(context, buildTransactionInput(args)),
  reverseTransaction: (context, { transaction }) => reverseTransaction(context, transaction.id),
  shareStatement: (context, { child }) => shareStatement(context, child.id),
  createAllowanceRule: (context, args) => createAllowanceRule(context, buildTerms(context, args)),
  editAllowanceRule: (context, args) => editAllowanceRule(context, args.rule.id, buildTerms(context, args)),
  setAllowanceRuleActive: (context, { rule, isEnabled }) =>
    setAllowanceRuleActive(context, rule.id, isEnabled),
  removeAllowanceRule: (context, { rule }) => removeAllowanceRule(context, rule.id),
  saveInterestRule: (context, { child, optionIndex, amountMinor, isEnabled }) =>
    saveInterestRule(context, child.id, {
      rateBasisPoints: optionIndex + 1,
      capMinor: isEnabled ? amountMinor : null,
    }),
  removeInterestRule: (context, { child }) => removeInterestRule(context, child.id),
  runCatchUp,
  deleteFutureTransactions,
  markPaymentsSeen: (context, { child, isEnabled }) =>
    markPaymentsSeen(isEnabled ? context : createChildContext(context, child.id)),
  changeCurrency: (context, { optionIndex }) =>
    changeCurrency(context, PARENT_PIN, selectItem(["KWD", "JPY", "EUR"], optionIndex)),
} satisfies Record<string, Command>;
