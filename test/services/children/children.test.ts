import { changeChildPin, hasChildPin } from "../../../src/services/auth/pins";
import { createChild, editChild, removeChild } from "../../../src/services/children/childCommands";
import {
  getChildOverview,
  getChildOverviews,
  getChildren,
} from "../../../src/services/children/childQueries";
import { saveInterestRule } from "../../../src/services/payments/interestRules";
import { createChildContext, createParentContext, type TestContext } from "../../support/contexts";
import {
  buildChildInput,
  insertAllowanceRule,
  insertChild,
  insertChore,
  insertSpendRequest,
  insertWishItem,
} from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { dumpDatabase, getTransactions } from "../../support/queries";

let context: TestContext;

beforeEach(async () => {
  context = await createParentContext();
});

describe("createChild", () => {
  it("starts with a zero balance and an empty ledger", () => {
    const childId = createChild(context, buildChildInput({ name: " Mia " }), 0);

    expect(getChildOverviews(context)).toMatchObject([{ child: { name: "Mia", balanceMinor: 0 } }]);
    expect(getTransactions(context, childId)).toEqual([]);
  });

  it("records a starting balance in the ledger", () => {
    const childId = createChild(context, buildChildInput(), 1250);

    expect(getTransactions(context, childId)).toMatchObject([
      { amountMinor: 1250, note: "Starting balance" },
    ]);
  });

  it("creates no child when the starting balance is invalid", () => {
    expect(() => createChild(context, buildChildInput(), 10_000_000)).toThrow(
      matchErrorCode("amount_too_large"),
    );
    expect(getChildren(context)).toEqual([]);
  });

  it.each(["Zoë", "美咲", "ليلى", "Mia 👩‍🚀", 'O\'Neil "Jo"', "a\\b; --", "007", "null", "[1]"])(
    "stores the name %s unchanged",
    (name) => {
      createChild(context, buildChildInput({ name }), 0);

      expect(getChildren(context)).toMatchObject([{ name }]);
    },
  );
});

describe("age views", () => {
  it("follows the birth year as the child gets older", () => {
    const childId = insertChild(context, { birthYear: 2020 });
    expect(getChildOverview(context, childId).ageView).toBe("young");

    context.adapters.clock.setDate("2028-01-01");
    expect(getChildOverview(context, childId).ageView).toBe("standard");
  });

  it("follows a parent's override", () => {
    const childId = insertChild(context, { birthYear: 2020 });

    editChild(context, childId, buildChildInput({ birthYear: 2020, ageViewOverride: "teen" }));

    expect(getChildOverview(context, childId).ageView).toBe("teen");
  });
});

describe("editChild", () => {
  it("deletes a replaced photo", async () => {
    const { imageStorage } = context.adapters;
    const childId = insertChild(context, { avatarUri: await imageStorage.importImage("file:///old.jpg") });
    const avatarUri = await imageStorage.importImage("file:///new.jpg");

    editChild(context, childId, buildChildInput({ avatarUri }));

    expect(imageStorage.listFileNames()).toEqual([avatarUri]);
  });
});

describe("removeChild", () => {
  it("keeps the child when the typed name differs", async () => {
    const childId = insertChild(context, { name: "Mia" });

    await expect(removeChild(context, childId, "Leo")).rejects.toThrow(
      matchErrorCode("confirmation_mismatch"),
    );

    expect(getChildren(context)).toHaveLength(1);
  });

  it("deletes every record of the child and none of a sibling", async () => {
    insertChore(context, { childId: insertChild(context, { name: "Leo", balanceMinor: 300 }) });
    const expectedRows = dumpDatabase(context);
    const childId = insertChild(context, { name: "Mia", balanceMinor: 1000 });
    insertAllowanceRule(context, { childId });
    saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: null });
    insertChore(context, { childId });
    insertSpendRequest(context, { childId, wishItemId: insertWishItem(context, { childId }) });

    await removeChild(context, childId, " mIA ");

    expect(dumpDatabase(context)).toEqual(expectedRows);
  });

  it("deletes the child's images", async () => {
    const { imageStorage } = context.adapters;
    const childId = insertChild(context, {
      name: "Mia",
      avatarUri: await imageStorage.importImage("file:///mia.jpg"),
    });
    insertWishItem(context, { childId, imageUri: await imageStorage.importImage("file:///kite.jpg") });

    await removeChild(context, childId, "Mia");

    expect(imageStorage.listFileNames()).toEqual([]);
  });

  it("clears the cached copies of shared files", async () => {
    const childId = insertChild(context, { name: "Mia" });

    await removeChild(context, childId, "Mia");

    expect(context.adapters.fileTransfer.clearCacheCallCount).toBe(1);
  });

  it("deletes the child's PIN", async () => {
    const childId = insertChild(context, { name: "Mia" });
    await changeChildPin(createChildContext(context, childId), childId, { currentPin: "", newPin: "1357" });

    await removeChild(context, childId, "Mia");

    expect(hasChildPin(context, childId)).toBe(false);
  });
});
