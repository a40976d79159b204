import { getChore } from "../../../src/repositories/chores";
import { getChoreGroups } from "../../../src/services/chores/choreQueries";
import {
  approveChores,
  finishChore,
  markChoreDone,
  rejectChore,
  revertFinishedChore,
} from "../../../src/services/chores/choreWorkflow";
import { getInbox } from "../../../src/services/requests/requestQueries";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertChild, insertChore } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";
import { getBalanceMinor, getTransactions } from "../../support/queries";

let context: TestContext;
let childContext: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childContext, childId } = await createFamily());
});

it("lists a finished chore in the Inbox without paying", () => {
  const choreId = insertChore(context, { childId });

  finishChore(childContext, choreId);

  expect(getInbox(context).chores).toMatchObject([{ chore: { id: choreId }, child: { balanceMinor: 0 } }]);
});

it("pays the reward once when a chore is approved twice", () => {
  const choreId = insertChore(context, { childId, title: "Dishes", rewardMinor: 100, status: "finished" });

  approveChores(context, [choreId]);
  approveChores(context, [choreId]);

  expect(getTransactions(context, childId)).toMatchObject([
    { amountMinor: 100, category: "chore", note: "Dishes", source: "chore", sourceId: choreId },
  ]);
});

it("returns one balance change for each chore of a batch", () => {
  const choreIds = [100, 250].map((rewardMinor) =>
    insertChore(context, { childId, rewardMinor, status: "finished" }),
  );

  expect(approveChores(context, choreIds)).toMatchObject([
    { balanceAfterMinor: 100 },
    { balanceAfterMinor: 350 },
  ]);
});

it.each(["open", "rejected"] as const)("pays nothing when approving a chore that is %s", (status) => {
  approveChores(context, [insertChore(context, { childId, status })]);

  expect(getBalanceMinor(context, childId)).toBe(0);
});

it("finishes and approves an open chore once when it is marked done twice", () => {
  const choreId = insertChore(context, { childId, rewardMinor: 100 });

  markChoreDone(context, choreId);
  markChoreDone(context, choreId);

  expect(getBalanceMinor(context, childId)).toBe(100);
  expect(getChoreGroups(context, childId, 10)).toMatchObject({ approved: [{ isPaid: true }], upcoming: [] });
});

it.each([
  ["Still messy", "Still messy"],
  [" ", null],
])("shows the child the rejection reason %j as %j", (reason, declineReason) => {
  rejectChore(context, insertChore(context, { childId, status: "finished" }), reason);

  expect(getChoreGroups(childContext, childId, 10).rejected).toMatchObject([
    { declineReason, isPaid: false },
  ]);
});

it("does not reject an approved chore", () => {
  const choreId = insertChore(context, { childId, status: "approved" });

  rejectChore(context, choreId, "");

  expect(getChore(context.database, choreId).status).toBe("approved");
});

it.each([
  ["finished", "open"],
  ["approved", "approved"],
  ["rejected", "rejected"],
] as const)("when a child reverts a chore that is %s, leaves it %s", (status, expectedStatus) => {
  const choreId = insertChore(context, { childId, status });

  revertFinishedChore(childContext, choreId);

  expect(getChore(context.database, choreId).status).toBe(expectedStatus);
});

it.each([
  ["finishChore", (choreId: string) => finishChore(childContext, choreId)],
  ["markChoreDone", (choreId: string) => markChoreDone(context, choreId)],
])("%s refuses a chore before its availableDate", (_, runCommand) => {
  const choreId = insertChore(context, { childId, availableDate: "2027-01-09" });

  expect(() => runCommand(choreId)).toThrow(matchErrorCode("chore_not_available"));
});

it("gives each child a running balance when their chores are approved together", () => {
  const siblingId = insertChild(context, { name: "Leo" });
  const choreIds = [childId, siblingId, childId].map((ownerId) =>
    insertChore(context, { childId: ownerId, rewardMinor: 100, status: "finished" }),
  );

  expect(approveChores(context, choreIds)).toMatchObject([
    { childId, balanceAfterMinor: 100 },
    { childId, balanceAfterMinor: 200 },
    { childId: siblingId, balanceAfterMinor: 100 },
  ]);
});
