import { EMPTY_LEDGER_FILTER } from "../../../src/domain/transaction";
import { getBadges } from "../../../src/services/badges/badges";
import { runCatchUp } from "../../../src/services/catchUp";
import { getChoreGroups } from "../../../src/services/chores/choreQueries";
import { markChoreDone } from "../../../src/services/chores/choreWorkflow";
import { reverseTransaction } from "../../../src/services/ledger/ledgerCommands";
import { getLedgerPage } from "../../../src/services/ledger/ledgerQueries";
import { editAllowanceRule } from "../../../src/services/payments/allowanceRules";
import { deleteFutureTransactions, getFuturePayments } from "../../../src/services/payments/futurePayments";
import { createParentContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import {
  buildAllowanceTerms,
  insertAllowanceRule,
  insertChild,
  insertChore,
  insertTransaction,
} from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { dumpDatabase, getBalanceMinor, getTransactionDates, getTransactions } from "../../support/queries";
import { runCatchUpOn } from "../../support/runCatchUpOn";

/** A Monday rule of 200 has paid 11, 18 and 25 January under a clock that shows 2027-01-26. */
async function createFuturePayments() {
  const { context, childId } = await createFamily();
  const ruleId = insertAllowanceRule(context, { childId });
  runCatchUpOn(context, "2027-01-26");
  return { context, childId, ruleId };
}

it.each([
  ["2027-01-09", [{ transactionCount: 3, amountMinor: 600, spentMinor: 0 }]],
  ["2027-01-10", [{ transactionCount: 2, amountMinor: 400, spentMinor: 0 }]],
  ["2027-01-24", []],
])("on %s reports only the payments dated after tomorrow", async (today, expectedPayments) => {
  const { context } = await createFuturePayments();

  runCatchUpOn(context, today);

  expect(getFuturePayments(context)).toMatchObject(expectedPayments);
});

it("removes the future payments and keeps manual entries", async () => {
  const { context, childId } = await createFuturePayments();
  insertTransaction(context, { childId, amountMinor: 50 });
  runCatchUpOn(context, "2027-01-08");

  deleteFutureTransactions(context);

  expect(getTransactions(context, childId)).toMatchObject([{ source: "manual" }]);
  expect(getBalanceMinor(context, childId)).toBe(50);
});

it("keeps running balances exact when it removes a reversal on the last day of a month", async () => {
  const { context, childId } = await createFamily({ balanceMinor: 1000 });
  insertAllowanceRule(context, { childId, startDate: "2027-02-08" });
  runCatchUpOn(context, "2027-02-15");
  runCatchUpOn(context, "2027-01-31");
  reverseTransaction(context, getTransactions(context, childId).at(-1)!.id);

  deleteFutureTransactions(context);

  expect(getLedgerPage(context, childId, EMPTY_LEDGER_FILTER, null).entries).toMatchObject([
    { balanceAfterMinor: 1000 },
  ]);
});

it.each(["2027-01-08", "2027-01-10", "2027-01-11", "2027-01-12"])(
  "pays each due date once after a repair on %s",
  async (repairDate) => {
    const { context, childId } = await createFuturePayments();
    runCatchUpOn(context, repairDate);

    deleteFutureTransactions(context);
    runCatchUpOn(context, "2027-01-18");

    expect(getTransactionDates(context, childId)).toEqual(["2027-01-11", "2027-01-18"]);
  },
);

it("resumes a rule that was edited under the incorrect clock", async () => {
  const { context, childId, ruleId } = await createFuturePayments();
  editAllowanceRule(context, ruleId, buildAllowanceTerms({ childId, amountMinor: 300 }));
  runCatchUpOn(context, "2027-01-08");

  deleteFutureTransactions(context);
  runCatchUpOn(context, "2027-01-11");

  expect(getTransactions(context, childId)).toMatchObject([{ date: "2027-01-11", amountMinor: 300 }]);
});

it("makes a chore that was scheduled under the incorrect clock available today", async () => {
  const { context, childId } = await createFuturePayments();
  markChoreDone(context, insertChore(context, { childId, repeat: "daily" }));
  runCatchUpOn(context, "2027-01-08");

  deleteFutureTransactions(context);

  expect(getChoreGroups(context, childId, 1).available).toMatchObject([{ availableDate: "2027-01-08" }]);
});

it("reports how much of the future payments has been spent", async () => {
  const { context, childId } = await createFuturePayments();
  insertTransaction(context, { childId, amountMinor: -150 });

  runCatchUpOn(context, "2027-01-08");

  expect(getFuturePayments(context)).toMatchObject([{ amountMinor: 600, spentMinor: 150 }]);
});

it("refuses the repair, and changes nothing, when the money has been spent", async () => {
  const { context, childId } = await createFuturePayments();
  insertTransaction(context, { childId, amountMinor: -1 });
  runCatchUpOn(context, "2027-01-08");
  const expectedDump = dumpDatabase(context);

  expect(() => deleteFutureTransactions(context)).toThrow(matchErrorCode("future_payments_spent"));

  expect(dumpDatabase(context)).toEqual(expectedDump);
});

it("allows the repair once a deposit covers what was spent", async () => {
  const { context, childId } = await createFuturePayments();
  insertTransaction(context, { childId, amountMinor: -150 });
  runCatchUpOn(context, "2027-01-08");
  insertTransaction(context, { childId, amountMinor: 150 });

  deleteFutureTransactions(context);

  expect(getBalanceMinor(context, childId)).toBe(0);
});

it("removes a reversed payment together with its reversal", async () => {
  const { context, childId } = await createFuturePayments();
  runCatchUpOn(context, "2027-01-08");
  reverseTransaction(context, getTransactions(context, childId)[0]!.id);

  deleteFutureTransactions(context);

  expect(getTransactions(context, childId)).toEqual([]);
});

it("does not pay again a payment of today that was reversed", async () => {
  const { context, childId } = await createFuturePayments();
  runCatchUpOn(context, "2027-01-11");
  reverseTransaction(context, getTransactions(context, childId)[0]!.id);

  deleteFutureTransactions(context);
  runCatchUp(context);

  expect(getTransactions(context, childId)).toMatchObject([{ amountMinor: 200 }, { amountMinor: -200 }]);
});

it("deletes no real payment under a clock that has reset to before setup", async () => {
  const context = await createParentContext();
  insertAllowanceRule(context, { childId: insertChild(context) });
  runCatchUpOn(context, "2027-06-01");
  runCatchUpOn(context, "2020-01-01");
  const expectedDump = dumpDatabase(context);

  deleteFutureTransactions(context);

  expect(getFuturePayments(context)).toEqual([]);
  expect(dumpDatabase(context)).toEqual(expectedDump);
});

it("locks a badge again that only the future payments earned", async () => {
  const { context, childId } = await createFamily({ balanceMinor: 100 });
  insertAllowanceRule(context, { childId, amountMinor: 200 });
  runCatchUpOn(context, "2027-03-01");
  context.adapters.clock.setDate("2027-01-08");

  deleteFutureTransactions(context);

  expect(getBadges(context, childId).unlocked.map((unlock) => unlock.badgeKey)).toEqual(["first_coin"]);
});
