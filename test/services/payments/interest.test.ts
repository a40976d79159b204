import { reverseTransaction } from "../../../src/services/ledger/ledgerCommands";
import { removeInterestRule, saveInterestRule } from "../../../src/services/payments/interestRules";
import { createParentContext, type TestContext } from "../../support/contexts";
import { insertChild, insertTransaction } from "../../support/factories";
import { getBalanceMinor, getTransactions } from "../../support/queries";
import { runCatchUpOn } from "../../support/runCatchUpOn";

const TWO_PERCENT = { rateBasisPoints: 200, capMinor: null };

let context: TestContext;
let childId: string;

beforeEach(async () => {
  context = await createParentContext();
  context.adapters.clock.setDate("2027-04-01");
  childId = insertChild(context, { balanceMinor: 10_000 });
});

function getInterestPayments() {
  return getTransactions(context, childId).filter((transaction) => transaction.source === "interest");
}

it("is disabled by default", () => {
  runCatchUpOn(context, "2027-06-01");

  expect(getInterestPayments()).toEqual([]);
});

it("pays on the 1st on the previous month's average daily closing balance", () => {
  saveInterestRule(context, childId, TWO_PERCENT);
  runCatchUpOn(context, "2027-04-16");
  insertTransaction(context, { childId, amountMinor: 10_000 });

  runCatchUpOn(context, "2027-05-01");

  expect(getInterestPayments()).toMatchObject([
    { date: "2027-05-01", amountMinor: 300, category: "interest" },
  ]);
});

it("pays nothing before the 1st", () => {
  saveInterestRule(context, childId, TWO_PERCENT);

  runCatchUpOn(context, "2027-04-30");

  expect(getInterestPayments()).toEqual([]);
});

it("counts the days before it was enabled as zero", () => {
  runCatchUpOn(context, "2027-04-16");
  saveInterestRule(context, childId, TWO_PERCENT);

  runCatchUpOn(context, "2027-05-01");

  expect(getInterestPayments()).toMatchObject([{ amountMinor: 100 }]);
});

it("compounds over missed months up to the cap", () => {
  saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: 205 });

  runCatchUpOn(context, "2027-07-15");

  expect(getInterestPayments().map((payment) => payment.amountMinor)).toEqual([200, 204, 205]);
});

it("records no entry when the interest rounds to zero", () => {
  insertTransaction(context, { childId, amountMinor: -9_990 });
  saveInterestRule(context, childId, TWO_PERCENT);

  runCatchUpOn(context, "2027-05-01");

  expect(getInterestPayments()).toEqual([]);
});

it("keeps the accrued days when the rate changes", () => {
  saveInterestRule(context, childId, TWO_PERCENT);
  runCatchUpOn(context, "2027-04-16");

  saveInterestRule(context, childId, { rateBasisPoints: 500, capMinor: null });
  runCatchUpOn(context, "2027-05-01");

  expect(getInterestPayments()).toMatchObject([{ amountMinor: 500 }]);
});

it("pays what is due, and nothing later, when it is disabled", () => {
  saveInterestRule(context, childId, TWO_PERCENT);
  context.adapters.clock.setDate("2027-05-10");

  removeInterestRule(context, childId);
  runCatchUpOn(context, "2027-07-01");

  expect(getInterestPayments()).toMatchObject([{ date: "2027-05-01" }]);
});

it("does not repeat a reversed payment", () => {
  saveInterestRule(context, childId, TWO_PERCENT);
  runCatchUpOn(context, "2027-05-01");

  reverseTransaction(context, getInterestPayments()[0]!.id);
  runCatchUpOn(context, "2027-05-02");

  expect(getBalanceMinor(context, childId)).toBe(10_000);
});
