import {
  recordDeduction,
  recordDeposit,
  reverseTransaction,
} from "../../../src/services/ledger/ledgerCommands";
import { getRecentEntries } from "../../../src/services/ledger/ledgerQueries";
import { approveSpendRequest } from "../../../src/services/requests/requestDecisions";
import { removeWishItem } from "../../../src/services/wishes/wishCommands";
import { getActiveWishes } from "../../../src/services/wishes/wishQueries";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertSpendRequest, insertTransaction, insertWishItem } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { getBalanceMinor } from "../../support/queries";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily({ balanceMinor: 500 }));
});

describe("manual transactions", () => {
  it("records a deposit and returns its balance change", () => {
    const changes = recordDeposit(context, {
      childId,
      amountMinor: 250,
      category: "gift",
      note: " Grandma ",
    });

    expect(changes).toEqual([{ childId, childName: "Mia", amountMinor: 250, balanceAfterMinor: 750 }]);
    expect(getRecentEntries(context, childId)[0]).toMatchObject({
      amountMinor: 250,
      category: "gift",
      note: "Grandma",
      date: "2027-01-08",
    });
  });

  it("deducts the whole balance", () => {
    recordDeduction(context, { childId, amountMinor: 500, category: "spending", note: "" });

    expect(getBalanceMinor(context, childId)).toBe(0);
  });

  it.each([
    [501, "insufficient_balance"],
    [0, "amount_required"],
    [-100, "amount_required"],
    [10_000_000, "amount_too_large"],
  ] as const)("rejects a deduction of %i as %s", (amountMinor, code) => {
    const input = { childId, amountMinor, category: "spending", note: "" } as const;

    expect(() => recordDeduction(context, input)).toThrow(matchErrorCode(code));
    expect(getBalanceMinor(context, childId)).toBe(500);
  });
});

describe("reverseTransaction", () => {
  it("appends a linked correction and marks the original", () => {
    const transactionId = insertTransaction(context, { childId, amountMinor: 5000 });

    reverseTransaction(context, transactionId);

    expect(getRecentEntries(context, childId).slice(0, 2)).toMatchObject([
      { amountMinor: -5000, category: "correction", sourceId: transactionId, balanceAfterMinor: 500 },
      { id: transactionId, isReversed: true },
    ]);
  });

  it("reverses a transaction at most once", () => {
    const transactionId = insertTransaction(context, { childId, amountMinor: -200 });

    reverseTransaction(context, transactionId);
    reverseTransaction(context, transactionId);

    expect(getBalanceMinor(context, childId)).toBe(500);
  });

  it("refuses to reverse a reversal", () => {
    reverseTransaction(context, insertTransaction(context, { childId }));
    const reversalId = getRecentEntries(context, childId)[0]!.id;

    expect(() => reverseTransaction(context, reversalId)).toThrow(matchErrorCode("invalid_state"));
  });

  it("refuses to take the balance below zero", () => {
    const transactionId = insertTransaction(context, { childId, amountMinor: 1000 });
    insertTransaction(context, { childId, amountMinor: -501 });

    expect(() => reverseTransaction(context, transactionId)).toThrow(matchErrorCode("insufficient_balance"));
  });

  describe("of a purchase", () => {
    let wishItemId: string;

    beforeEach(() => {
      wishItemId = insertWishItem(context, { childId });
      approveSpendRequest(context, insertSpendRequest(context, { childId, amountMinor: 500, wishItemId }));
    });

    it("makes the wish item active again", () => {
      reverseTransaction(context, getRecentEntries(context, childId)[0]!.id);

      expect(getActiveWishes(context, childId)).toMatchObject([{ wishItem: { id: wishItemId } }]);
    });

    it("does not restore a removed wish item", () => {
      removeWishItem(context, wishItemId);

      reverseTransaction(context, getRecentEntries(context, childId)[0]!.id);

      expect(getActiveWishes(context, childId)).toEqual([]);
    });
  });
});
