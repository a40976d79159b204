import { getChildOverview } from "../../../src/services/children/childQueries";
import {
  createAllowanceRule,
  editAllowanceRule,
  getPaymentRules,
  removeAllowanceRule,
  setAllowanceRuleActive,
} from "../../../src/services/payments/allowanceRules";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { buildAllowanceTerms, insertAllowanceRule, insertChild } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { getBalanceMinor, getTransactionDates, getTransactions } from "../../support/queries";
import { runCatchUpOn } from "../../support/runCatchUpOn";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

describe("createAllowanceRule", () => {
  it("pays the past due dates at once", () => {
    createAllowanceRule(
      context,
      buildAllowanceTerms({ childId, amountMinor: 200, weekday: 1, startDate: "2026-12-18" }),
    );

    expect(getChildOverview(context, childId)).toMatchObject({
      child: { balanceMinor: 600 },
      nextPayment: { dueDate: "2027-01-11", amountMinor: 200 },
    });
  });

  it.each([
    [{ amountMinor: 0 }, "amount_required"],
    [{ frequency: "monthly", dayOfMonth: 29 }, "invalid_schedule"],
  ] as const)("rejects %j as %s", (overrides, code) => {
    const terms = buildAllowanceTerms({ childId, ...overrides });

    expect(() => createAllowanceRule(context, terms)).toThrow(matchErrorCode(code));
  });
});

describe("editAllowanceRule", () => {
  it("applies new terms from tomorrow once the rule has paid", () => {
    const terms = { childId, amountMinor: 200, weekday: 1, startDate: "2027-01-01" };
    const ruleId = createAllowanceRule(context, buildAllowanceTerms(terms));

    editAllowanceRule(context, ruleId, buildAllowanceTerms({ ...terms, amountMinor: 300, weekday: 5 }));
    runCatchUpOn(context, "2027-01-15");

    expect(getTransactions(context, childId)).toMatchObject([
      { date: "2027-01-04", amountMinor: 200 },
      { date: "2027-01-15", amountMinor: 300 },
    ]);
  });

  it("applies new terms from today, with no past entries, when the rule has never paid", () => {
    const ruleId = insertAllowanceRule(context, { childId, weekday: 1, startDate: "2027-01-08" });

    editAllowanceRule(context, ruleId, buildAllowanceTerms({ childId, weekday: 5, startDate: "2026-12-01" }));

    expect(getTransactionDates(context, childId)).toEqual(["2027-01-08"]);
  });

  it("pays a date that was already due under the old terms", () => {
    const terms = { childId, amountMinor: 200, weekday: 1, startDate: "2027-01-04" };
    const ruleId = insertAllowanceRule(context, terms);

    editAllowanceRule(context, ruleId, buildAllowanceTerms({ ...terms, amountMinor: 900 }));

    expect(getBalanceMinor(context, childId)).toBe(200);
  });

  it("keeps the fortnights of a rule that is saved unchanged", () => {
    const terms = buildAllowanceTerms({
      childId,
      frequency: "fortnightly",
      weekday: 1,
      startDate: "2027-01-04",
    });

    editAllowanceRule(context, createAllowanceRule(context, terms), terms);

    expect(getChildOverview(context, childId).nextPayment?.dueDate).toBe("2027-01-18");
  });

  it("moves only later payments to another child", () => {
    const siblingId = insertChild(context, { name: "Leo" });
    const terms = buildAllowanceTerms({ childId, weekday: 1, startDate: "2027-01-04" });

    editAllowanceRule(context, createAllowanceRule(context, terms), { ...terms, childId: siblingId });
    runCatchUpOn(context, "2027-01-11");

    expect(getTransactionDates(context, childId)).toEqual(["2027-01-04"]);
    expect(getTransactionDates(context, siblingId)).toEqual(["2027-01-11"]);
  });

  it("keeps an inactive rule inactive", () => {
    const ruleId = insertAllowanceRule(context, { childId, active: false });

    editAllowanceRule(context, ruleId, buildAllowanceTerms({ childId, amountMinor: 300 }));

    expect(getPaymentRules(context)).toMatchObject([
      { allowanceRules: [{ amountMinor: 300, active: false }] },
    ]);
  });
});

describe("setAllowanceRuleActive", () => {
  it("never pays the dates on which the rule was inactive", () => {
    const ruleId = insertAllowanceRule(context, { childId, weekday: 1, startDate: "2027-01-04" });
    setAllowanceRuleActive(context, ruleId, false);
    runCatchUpOn(context, "2027-02-09");

    setAllowanceRuleActive(context, ruleId, true);
    runCatchUpOn(context, "2027-02-15");

    expect(getTransactionDates(context, childId)).toEqual(["2027-01-04", "2027-02-15"]);
  });

  it("pays once when the rule is deactivated and reactivated on a due date", () => {
    const ruleId = createAllowanceRule(context, buildAllowanceTerms({ childId, weekday: 5 }));

    setAllowanceRuleActive(context, ruleId, false);
    setAllowanceRuleActive(context, ruleId, true);

    expect(getTransactionDates(context, childId)).toEqual(["2027-01-08"]);
  });
});

describe("removeAllowanceRule", () => {
  it("keeps past payments and stops later ones", () => {
    removeAllowanceRule(
      context,
      insertAllowanceRule(context, { childId, weekday: 1, startDate: "2027-01-04" }),
    );

    runCatchUpOn(context, "2027-02-01");

    expect(getTransactionDates(context, childId)).toEqual(["2027-01-04"]);
  });
});
