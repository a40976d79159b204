import { runCatchUp } from "../../../src/services/catchUp";
import { markChoreDone } from "../../../src/services/chores/choreWorkflow";
import { saveInterestRule } from "../../../src/services/payments/interestRules";
import { findUnseenPayments, markPaymentsSeen } from "../../../src/services/payments/paymentSummary";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertAllowanceRule, insertChild, insertChore, insertTransaction } from "../../support/factories";
import { runCatchUpOn } from "../../support/runCatchUpOn";

let context: TestContext;
let childContext: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childContext, childId } = await createFamily());
});

it("excludes manual deposits and chore payments", () => {
  insertTransaction(context, { childId, category: "allowance" });
  markChoreDone(context, insertChore(context, { childId }));

  expect(findUnseenPayments(context)).toBeNull();
});

it("counts interest apart from allowance", () => {
  context.adapters.clock.setDate("2027-04-01");
  insertTransaction(context, { childId, amountMinor: 10_000 });
  saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: null });

  runCatchUpOn(context, "2027-05-01");

  expect(findUnseenPayments(context)).toMatchObject({
    allowanceCount: 0,
    interestCount: 1,
    amountMinor: 200,
  });
});

describe("after three payments to one child and one to a sibling", () => {
  beforeEach(() => {
    const siblingId = insertChild(context, { name: "Leo" });
    insertAllowanceRule(context, { childId, amountMinor: 200, startDate: "2026-12-18" });
    insertAllowanceRule(context, { childId: siblingId, amountMinor: 500, startDate: "2027-01-04" });
    runCatchUp(context);
  });

  it("gives a parent one summary of all", () => {
    expect(findUnseenPayments(context)).toMatchObject({ allowanceCount: 4, amountMinor: 1100 });
  });

  it("gives a child only their own", () => {
    expect(findUnseenPayments(childContext)).toMatchObject({ allowanceCount: 3, amountMinor: 600 });
  });

  it("clears the parent's summary and keeps the child's", () => {
    markPaymentsSeen(context);

    expect(findUnseenPayments(context)).toBeNull();
    expect(findUnseenPayments(childContext)?.allowanceCount).toBe(3);
  });

  it("clears the child's summary and keeps the parent's", () => {
    markPaymentsSeen(childContext);

    expect(findUnseenPayments(childContext)).toBeNull();
    expect(findUnseenPayments(context)?.allowanceCount).toBe(4);
  });
});
