import { shiftDate } from "../../../src/domain/localDate";
import { getBadges } from "../../../src/services/badges/badges";
import { getToday } from "../../../src/services/context";
import { reverseTransaction } from "../../../src/services/ledger/ledgerCommands";
import { createAllowanceRule } from "../../../src/services/payments/allowanceRules";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { buildAllowanceTerms, insertTransaction } from "../../support/factories";
import { runCatchUpOn } from "../../support/runCatchUpOn";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

function isPatientPigUnlocked() {
  return getBadges(context, childId).unlocked.some((unlock) => unlock.badgeKey === "patient_pig");
}

/** Runs catch-up daily for up to 60 days. */
function findUnlockDate() {
  const firstDate = getToday(context);
  for (let offset = 0; offset < 60; offset += 1) {
    runCatchUpOn(context, shiftDate(firstDate, offset));
    if (isPatientPigUnlocked()) return getToday(context);
  }
  return null;
}

it("never unlocks with a zero balance", () => {
  expect(findUnlockDate()).toBeNull();
});

it("counts from the child's creation when allowance is back-dated", () => {
  createAllowanceRule(context, buildAllowanceTerms({ childId, startDate: "2026-10-01" }));

  expect(findUnlockDate()).toBe("2027-02-07");
});

describe("after a deposit of 500 on 8 January", () => {
  beforeEach(() => {
    insertTransaction(context, { childId, amountMinor: 500 });
  });

  it("unlocks on 7 February", () => {
    expect(findUnlockDate()).toBe("2027-02-07");
  });

  it.each([
    ["gift", 100, "2027-02-07"],
    ["correction", -100, "2027-02-07"],
    ["spending", -100, "2027-02-19"],
    ["other", -100, "2027-02-19"],
    ["correction", -500, null],
  ] as const)(
    "with category %s and amount %i on 20 January has the unlock date %s",
    (category, amountMinor, expectedDate) => {
      runCatchUpOn(context, "2027-01-20");
      insertTransaction(context, { childId, category, amountMinor });

      expect(findUnlockDate()).toBe(expectedDate);
    },
  );

  it("counts from the balance last rising above zero", () => {
    insertTransaction(context, { childId, category: "correction", amountMinor: -500 });
    runCatchUpOn(context, "2027-01-20");
    insertTransaction(context, { childId, amountMinor: 100 });

    expect(findUnlockDate()).toBe("2027-02-19");
  });

  it("ignores a reversed deduction", () => {
    runCatchUpOn(context, "2027-01-20");
    reverseTransaction(context, insertTransaction(context, { childId, amountMinor: -500 }));

    expect(findUnlockDate()).toBe("2027-02-07");
  });

  it("unlocks before a deduction on the 30th day, without a catch-up", () => {
    context.adapters.clock.setDate("2027-02-07");

    insertTransaction(context, { childId, amountMinor: -500 });

    expect(isPatientPigUnlocked()).toBe(true);
  });
});
