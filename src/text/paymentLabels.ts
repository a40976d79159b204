import pluralize from "pluralize";
import { MAX_CATCH_UP_PAYMENTS } from "../domain/allowanceRule";
import type { BalanceChange } from "../domain/transaction";
import type { PaymentSummary } from "../services/payments/paymentSummary";
import type { Formatter } from "./createFormatter";

/** `3 allowances arrived` */
function describePaymentCounts({ allowanceCount, interestCount }: PaymentSummary): string {
  if (allowanceCount === 0) return "Interest arrived";
  const allowances = pluralize("allowance", allowanceCount, true);
  return interestCount === 0 ? `${allowances} arrived` : `${allowances} and interest arrived`;
}

export function describePaymentSummary(summary: PaymentSummary, formatter: Formatter): string {
  const arrivals = `${describePaymentCounts(summary)}: ${formatter.formatMoney(summary.amountMinor)}`;
  if (summary.skippedCount === 0) return arrivals;
  const skipped = pluralize("older payday", summary.skippedCount, true);
  return `${arrivals}. We skipped ${skipped}, because an allowance catches up ${MAX_CATCH_UP_PAYMENTS} at most.`;
}

/** `Mia now has €42.50`, or who was paid when the changes belong to several children. */
export function describeBalanceChanges(changes: BalanceChange[], formatter: Formatter): string {
  const lastChanges = [...new Map(changes.map((change) => [change.childId, change])).values()];
  if (lastChanges.length > 2) return `Paid to ${lastChanges.length} children`;
  return lastChanges
    .map(
      ({ childName, balanceAfterMinor }) =>
        `${childName} now has ${formatter.formatMoney(balanceAfterMinor)}`,
    )
    .join("\n");
}

export function describeBalanceAfterSpending(
  balanceMinor: number,
  amountMinor: number,
  { formatMoney }: Formatter,
): string {
  return amountMinor > balanceMinor
    ? `The pot is ${formatMoney(amountMinor - balanceMinor)} short`
    : `Leaves ${formatMoney(balanceMinor - amountMinor)} in the pot`;
}
