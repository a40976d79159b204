import { removeChore } from "../../../src/services/chores/choreCommands";
import { getChoreGroups } from "../../../src/services/chores/choreQueries";
import {
  approveChores,
  markChoreDone,
  rejectChore,
  revertFinishedChore,
} from "../../../src/services/chores/choreWorkflow";
import { countInboxItems } from "../../../src/services/requests/requestQueries";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertChore } from "../../support/factories";
import { getTransactions } from "../../support/queries";
import { runCatchUpOn } from "../../support/runCatchUpOn";

let context: TestContext;
let childContext: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childContext, childId } = await createFamily());
});

function getOpenChores() {
  const { available, upcoming } = getChoreGroups(context, childId, 10);
  return [...available, ...upcoming];
}

it("makes the copy of an approved daily chore unavailable until tomorrow", () => {
  const input = { title: "Feed the cat", icon: "pet", rewardMinor: 50, repeat: "daily" } as const;

  markChoreDone(context, insertChore(context, { childId, ...input }));

  expect(getChoreGroups(context, childId, 10)).toMatchObject({
    available: [],
    upcoming: [{ ...input, availableDate: "2027-01-09" }],
  });
});

it("keeps one open chore after ten ignored days", () => {
  insertChore(context, { childId, repeat: "daily" });

  runCatchUpOn(context, "2027-01-18");

  expect(getOpenChores()).toHaveLength(1);
});

it("returns a weekly chore on the weekday of its availableDate", () => {
  markChoreDone(context, insertChore(context, { childId, repeat: "weekly", availableDate: "2027-01-04" }));

  expect(getOpenChores()).toMatchObject([{ availableDate: "2027-01-11" }]);
});

it("creates the successor of a rejected chore", () => {
  rejectChore(context, insertChore(context, { childId, repeat: "daily", status: "finished" }), "");

  expect(getOpenChores()).toMatchObject([{ availableDate: "2027-01-09", declineReason: null }]);
});

it("creates no successor at catch-up before the next date", () => {
  insertChore(context, { childId, repeat: "weekly", status: "finished" });

  runCatchUpOn(context, "2027-01-14");

  expect(getOpenChores()).toEqual([]);
});

it("keeps the payment and the successor of a removed approved chore", () => {
  const choreId = insertChore(context, { childId, repeat: "daily", rewardMinor: 100 });
  markChoreDone(context, choreId);

  removeChore(context, choreId);

  expect(getChoreGroups(context, childId, 10)).toMatchObject({
    approved: [],
    upcoming: [{ repeat: "daily" }],
  });
  expect(getTransactions(context, childId)).toMatchObject([{ amountMinor: 100 }]);
});

describe("a daily chore finished on Thursday and still undecided on Saturday", () => {
  let choreId: string;

  beforeEach(() => {
    context.adapters.clock.setDate("2027-01-07");
    choreId = insertChore(context, { childId, repeat: "daily", status: "finished" });
    runCatchUpOn(context, "2027-01-08");
    runCatchUpOn(context, "2027-01-09");
  });

  it("has a successor from Friday", () => {
    expect(getOpenChores()).toMatchObject([{ availableDate: "2027-01-08" }]);
  });

  it.each([
    ["approved", () => approveChores(context, [choreId])],
    ["rejected", () => rejectChore(context, choreId, "")],
    ["reverted", () => revertFinishedChore(childContext, choreId)],
  ])("leaves one open occurrence when it is %s", (_, runCommand) => {
    runCommand();

    expect(getOpenChores()).toHaveLength(1);
    expect(countInboxItems(context)).toBe(0);
  });

  it("ends the series when the successor is removed", () => {
    removeChore(context, getOpenChores()[0]!.id);

    runCatchUpOn(context, "2027-01-10");
    approveChores(context, [choreId]);

    expect(getOpenChores()).toEqual([]);
  });
});
