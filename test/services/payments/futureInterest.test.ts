import { deleteFutureTransactions, getFuturePayments } from "../../../src/services/payments/futurePayments";
import { saveInterestRule } from "../../../src/services/payments/interestRules";
import { createParentContext } from "../../support/contexts";
import { insertChild, insertTransaction } from "../../support/factories";
import { getBalanceMinor, getTransactions } from "../../support/queries";
import { runCatchUpOn } from "../../support/runCatchUpOn";

const TERMS = { rateBasisPoints: 200, capMinor: null };

/** A child who holds `balanceMinor` from 2027-04-01. */
async function createChildWithBalance(balanceMinor: number) {
  const context = await createParentContext();
  context.adapters.clock.setDate("2027-04-01");
  return { context, childId: insertChild(context, { balanceMinor }) };
}

it("reports interest that is dated after tomorrow", async () => {
  const { context, childId } = await createChildWithBalance(10_000);
  saveInterestRule(context, childId, TERMS);
  runCatchUpOn(context, "2027-06-01");

  runCatchUpOn(context, "2027-04-16");

  expect(getFuturePayments(context)).toMatchObject([{ transactionCount: 2, amountMinor: 404 }]);
});

it("recalculates removed interest from the month's actual balances", async () => {
  const { context, childId } = await createChildWithBalance(10_000);
  saveInterestRule(context, childId, TERMS);
  runCatchUpOn(context, "2027-06-01");
  runCatchUpOn(context, "2027-04-16");

  deleteFutureTransactions(context);
  insertTransaction(context, { childId, amountMinor: 10_000 });
  runCatchUpOn(context, "2027-05-01");

  expect(getBalanceMinor(context, childId)).toBe(20_300);
});

it("accrues from the day of the repair when interest was enabled under the incorrect clock", async () => {
  const { context, childId } = await createChildWithBalance(10_000);
  runCatchUpOn(context, "2028-04-01");
  saveInterestRule(context, childId, TERMS);
  runCatchUpOn(context, "2028-05-01");
  runCatchUpOn(context, "2027-04-16");

  deleteFutureTransactions(context);
  runCatchUpOn(context, "2027-05-01");

  expect(getBalanceMinor(context, childId)).toBe(10_100);
});

it("resumes without a repair when the incorrect clock paid nothing on a zero balance", async () => {
  const { context, childId } = await createChildWithBalance(0);
  saveInterestRule(context, childId, TERMS);
  runCatchUpOn(context, "2029-04-01");

  runCatchUpOn(context, "2027-04-01");
  insertTransaction(context, { childId, amountMinor: 10_000 });
  runCatchUpOn(context, "2027-05-01");

  expect(getBalanceMinor(context, childId)).toBe(10_200);
});

it("pays nothing again when the clock is set back and then corrected", async () => {
  const { context, childId } = await createChildWithBalance(10_000);
  saveInterestRule(context, childId, TERMS);
  runCatchUpOn(context, "2027-06-01");
  const expectedTransactions = getTransactions(context, childId);

  runCatchUpOn(context, "2020-01-01");
  runCatchUpOn(context, "2027-06-01");

  expect(getTransactions(context, childId)).toEqual(expectedTransactions);
});
