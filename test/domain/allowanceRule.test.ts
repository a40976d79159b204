import {
  createPlan,
  findNextPayment,
  getUnpaidDueDates,
  type AllowanceTerms,
} from "../../src/domain/allowanceRule";
import { isScheduleValid } from "../../src/domain/allowanceSchedule";
import { buildAllowanceTerms } from "../support/factories";

function buildPlan(overrides: Partial<AllowanceTerms>) {
  return createPlan(buildAllowanceTerms({ childId: "mia", ...overrides }));
}

describe("getUnpaidDueDates", () => {
  it.each<[Partial<AllowanceTerms>, string, string[]]>([
    [{ weekday: 1, startDate: "2026-12-18" }, "2027-01-08", ["2026-12-21", "2026-12-28", "2027-01-04"]],
    [{ weekday: 5, startDate: "2027-01-01" }, "2027-01-08", ["2027-01-01", "2027-01-08"]],
    [{ weekday: 0, startDate: "2027-01-08" }, "2027-01-10", ["2027-01-10"]],
    [{ weekday: 1, startDate: "2027-02-01" }, "2027-01-08", []],
    [
      { frequency: "fortnightly", weekday: 1, startDate: "2027-01-08" },
      "2027-02-21",
      ["2027-01-11", "2027-01-25", "2027-02-08"],
    ],
    [{ frequency: "monthly", dayOfMonth: 28, startDate: "2027-01-31" }, "2027-03-27", ["2027-02-28"]],
    [
      { frequency: "monthly", dayOfMonth: 8, startDate: "2026-12-08" },
      "2027-01-08",
      ["2026-12-08", "2027-01-08"],
    ],
  ])("for %j up to %s returns %j", (terms, today, dueDates) => {
    expect(getUnpaidDueDates(buildPlan(terms), today)).toEqual({ dueDates, skippedCount: 0 });
  });

  it.each([
    ["2026-01-12", 0],
    ["2026-01-05", 1],
    ["2025-11-10", 9],
  ])("keeps the newest 52 Mondays from %s and skips %i", (startDate, expectedSkippedCount) => {
    const { dueDates, skippedCount } = getUnpaidDueDates(buildPlan({ weekday: 1, startDate }), "2027-01-08");

    expect([dueDates.length, dueDates[0], dueDates.at(-1)]).toEqual([52, "2026-01-12", "2027-01-04"]);
    expect(skippedCount).toBe(expectedSkippedCount);
  });
});

describe("findNextPayment", () => {
  it("sums the plans that share the earliest due date", () => {
    const plans = [
      buildPlan({ weekday: 3, amountMinor: 50 }),
      buildPlan({ weekday: 1, amountMinor: 200 }),
      buildPlan({ frequency: "monthly", dayOfMonth: 11, amountMinor: 1000 }),
    ];

    expect(findNextPayment(plans)).toMatchObject({ dueDate: "2027-01-11", amountMinor: 1200 });
  });

  it("ignores an inactive plan", () => {
    expect(findNextPayment([{ ...buildPlan({}), active: false }])).toBeNull();
  });
});

describe("isScheduleValid", () => {
  it.each<[Partial<AllowanceTerms>, boolean]>([
    [{ frequency: "monthly", dayOfMonth: 28 }, true],
    [{ frequency: "monthly", dayOfMonth: 29 }, false],
    [{ frequency: "monthly", dayOfMonth: 0 }, false],
    [{ weekday: 6 }, true],
    [{ weekday: 7 }, false],
    [{ startDate: "2028-02-29" }, true],
    [{ startDate: "2027-02-29" }, false],
    [{ startDate: "08/01/2027" }, false],
  ])("for %j returns %s", (terms, isExpectedValid) => {
    expect(isScheduleValid(buildPlan(terms))).toBe(isExpectedValid);
  });
});
