import { runCatchUp } from "../../../src/services/catchUp";
import { findUnseenPayments, markPaymentsSeen } from "../../../src/services/payments/paymentSummary";
import { createChildContext, createLoggedOutContext, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertAllowanceRule, insertChild } from "../../support/factories";
import { dumpDatabase, getBalanceMinor, getTransactionDates, getTransactions } from "../../support/queries";
import { runCatchUpOn } from "../../support/runCatchUpOn";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

it("pays each missed due date without a login", () => {
  insertAllowanceRule(context, { childId, amountMinor: 200, weekday: 1, startDate: "2026-12-18" });

  runCatchUp(createLoggedOutContext(context));

  expect(getTransactions(context, childId)).toMatchObject([
    { date: "2026-12-21", amountMinor: 200, category: "allowance", source: "allowance" },
    { date: "2026-12-28", amountMinor: 200, category: "allowance", source: "allowance" },
    { date: "2027-01-04", amountMinor: 200, category: "allowance", source: "allowance" },
  ]);
  expect(getBalanceMinor(context, childId)).toBe(600);
});

it("pays once when launch and foreground both run catch-up", () => {
  insertAllowanceRule(context, { childId, weekday: 5, startDate: "2027-01-08" });

  runCatchUp(context);
  runCatchUp(context);

  expect(getTransactionDates(context, childId)).toEqual(["2027-01-08"]);
});

it("pays once when the clock is set back past a paid date", () => {
  insertAllowanceRule(context, { childId, weekday: 1, startDate: "2027-01-08" });
  runCatchUpOn(context, "2027-01-18");

  runCatchUpOn(context, "2027-01-11");
  runCatchUpOn(context, "2027-01-18");

  expect(getTransactionDates(context, childId)).toEqual(["2027-01-11", "2027-01-18"]);
});

it("pays each rule to its own child", () => {
  const siblingId = insertChild(context, { name: "Leo" });
  insertAllowanceRule(context, { childId, amountMinor: 200, weekday: 1 });
  insertAllowanceRule(context, { childId, amountMinor: 50, weekday: 1 });
  insertAllowanceRule(context, { childId: siblingId, amountMinor: 300, weekday: 1 });

  runCatchUpOn(context, "2027-01-11");

  expect([getBalanceMinor(context, childId), getBalanceMinor(context, siblingId)]).toEqual([250, 300]);
});

describe("with 61 missed Mondays", () => {
  beforeEach(() => {
    insertAllowanceRule(context, { childId, weekday: 1, startDate: "2025-11-10" });
    runCatchUp(context);
  });

  it("pays the newest 52", () => {
    const dates = getTransactionDates(context, childId);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([52, "2026-01-12", "2027-01-04"]);
  });

  it("changes nothing at the next catch-up", () => {
    const expectedRows = dumpDatabase(context);

    runCatchUp(context);

    expect(dumpDatabase(context)).toEqual(expectedRows);
  });

  it("reports the nine skipped dates to the parent alone", () => {
    expect(findUnseenPayments(context)?.skippedCount).toBe(9);
    expect(findUnseenPayments(createChildContext(context, childId))?.skippedCount).toBe(0);
  });

  it("reports the skipped dates once", () => {
    markPaymentsSeen(context);

    runCatchUpOn(context, "2027-01-11");

    expect(findUnseenPayments(context)).toMatchObject({ allowanceCount: 1, skippedCount: 0 });
  });
});
