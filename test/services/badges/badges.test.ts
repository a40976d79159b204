import type { BadgeKey } from "../../../src/domain/badge";
import { findUnseenBadge, getBadges, markBadgeSeen } from "../../../src/services/badges/badges";
import { removeChore } from "../../../src/services/chores/choreCommands";
import { approveChores } from "../../../src/services/chores/choreWorkflow";
import { changeCurrency } from "../../../src/services/household/currency";
import { reverseTransaction } from "../../../src/services/ledger/ledgerCommands";
import { createAllowanceRule } from "../../../src/services/payments/allowanceRules";
import { approveSpendRequest, declineSpendRequest } from "../../../src/services/requests/requestDecisions";
import { PARENT_PIN, type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import {
  buildAllowanceTerms,
  insertChore,
  insertSpendRequest,
  insertTransaction,
  insertWishItem,
} from "../../support/factories";
import { getTransactions } from "../../support/queries";

let context: TestContext;
let childContext: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childContext, childId } = await createFamily());
});

function getUnlockedKeys() {
  return getBadges(context, childId).unlocked.map((unlock) => unlock.badgeKey);
}

function approveNewChores(choreCount: number) {
  const choreIds = Array.from({ length: choreCount }, () =>
    insertChore(context, { childId, status: "finished" }),
  );
  approveChores(context, choreIds);
  return choreIds;
}

function approveNewRequest(wishItemId: string | null = null) {
  insertTransaction(context, { childId, amountMinor: 100 });
  approveSpendRequest(context, insertSpendRequest(context, { childId, amountMinor: 100, wishItemId }));
}

function reverseLatestTransaction() {
  reverseTransaction(context, getTransactions(context, childId).at(-1)!.id);
}

function expectUnlock(badgeKey: BadgeKey, runCommand: () => unknown) {
  expect(getUnlockedKeys()).not.toContain(badgeKey);
  runCommand();
  expect(getUnlockedKeys()).toContain(badgeKey);
}

describe("thresholds", () => {
  it.each([
    ["deposit", () => insertTransaction(context, { childId, amountMinor: 1 })],
    ["chore payment", () => approveNewChores(1)],
    ["allowance", () => createAllowanceRule(context, buildAllowanceTerms({ childId, weekday: 5 }))],
  ])("unlocks first_coin at the first %s", (_, addCredit) => {
    expectUnlock("first_coin", addCredit);
  });

  it.each([
    ["saver_10", 1000, "EUR"],
    ["saver_50", 5000, "EUR"],
    ["saver_100", 10_000, "EUR"],
    ["saver_10", 10, "JPY"],
  ] as const)("unlocks %s at %i minor units of %s", async (badgeKey, thresholdMinor, currencyCode) => {
    await changeCurrency(context, PARENT_PIN, currencyCode);
    insertTransaction(context, { childId, amountMinor: thresholdMinor - 1 });

    expectUnlock(badgeKey, () => insertTransaction(context, { childId, amountMinor: 1 }));
  });

  it("unlocks goal_getter at the first purchase of a wish item", () => {
    const wishItemId = insertWishItem(context, { childId });
    approveNewRequest();

    expectUnlock("goal_getter", () => approveNewRequest(wishItemId));
  });

  it("unlocks helper at the fifth approved chore", () => {
    approveNewChores(4);

    expectUnlock("helper", () => approveNewChores(1));
  });

  it("unlocks thoughtful at the third approved request", () => {
    approveNewRequest();
    approveNewRequest();
    declineSpendRequest(context, insertSpendRequest(context, { childId }), "");

    expectUnlock("thoughtful", () => approveNewRequest());
  });
});

it("counts removed approved chores towards helper", () => {
  for (const choreId of approveNewChores(4)) removeChore(context, choreId);

  expectUnlock("helper", () => approveNewChores(1));
});

it("does not count a reversed chore payment towards helper", () => {
  approveNewChores(1);
  reverseLatestTransaction();
  approveNewChores(4);

  expectUnlock("helper", () => approveNewChores(1));
});

it("keeps badges when the deposit that earned them is reversed", () => {
  insertTransaction(context, { childId, amountMinor: 1000 });

  reverseLatestTransaction();

  expect(getUnlockedKeys()).toEqual(["first_coin", "saver_10"]);
});

it("unlocks a badge once when its threshold is crossed twice", () => {
  for (const amountMinor of [1000, -500, 500]) insertTransaction(context, { childId, amountMinor });

  expect(getUnlockedKeys()).toEqual(["first_coin", "saver_10"]);
});

it("lists the most nearly earned badge first", () => {
  approveNewChores(4);

  expect(getBadges(context, childId).locked[0]).toEqual({
    badgeKey: "helper",
    progress: { current: 4, target: 5, unit: "count" },
  });
});

it("shows the child a badge from a parent's session once", () => {
  insertTransaction(context, { childId, amountMinor: 500 });

  const unlock = findUnseenBadge(childContext, childId);
  markBadgeSeen(childContext, unlock!.id);

  expect(unlock?.badgeKey).toBe("first_coin");
  expect(findUnseenBadge(childContext, childId)).toBeNull();
});
