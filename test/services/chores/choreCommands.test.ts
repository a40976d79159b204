import { getChore } from "../../../src/repositories/chores";
import { createChores, editChore, reopenChore } from "../../../src/services/chores/choreCommands";
import { getChoreGroups } from "../../../src/services/chores/choreQueries";
import { markChoreDone } from "../../../src/services/chores/choreWorkflow";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { buildChoreInput, insertChild, insertChore } from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";

let context: TestContext;
let childContext: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childContext, childId } = await createFamily());
});

it("gives each selected child a chore of their own", () => {
  const siblingId = insertChild(context, { name: "Leo" });

  createChores(context, [childId, siblingId], buildChoreInput());

  expect(getChoreGroups(context, null, 10).available).toMatchObject([{ childId }, { childId: siblingId }]);
  expect(getChoreGroups(childContext, childId, 10).available).toMatchObject([{ childId }]);
});

it("rejects a chore for no child", () => {
  expect(() => createChores(context, [], buildChoreInput())).toThrow(matchErrorCode("child_required"));
});

it.each([
  [{ title: " " }, "title_required"],
  [{ rewardMinor: 0 }, "amount_required"],
] as const)("rejects a chore with %j as %s", (overrides, code) => {
  expect(() => createChores(context, [childId], buildChoreInput(overrides))).toThrow(matchErrorCode(code));
});

it("edits an open chore", () => {
  const choreId = insertChore(context, { childId, rewardMinor: 100 });

  editChore(context, choreId, buildChoreInput({ rewardMinor: 250 }));

  expect(getChore(context.database, choreId).rewardMinor).toBe(250);
});

it.each(["finished", "approved", "rejected"] as const)("refuses to edit a chore that is %s", (status) => {
  const choreId = insertChore(context, { childId, status });

  expect(() => editChore(context, choreId, buildChoreInput())).toThrow(matchErrorCode("invalid_state"));
});

it("reopens a rejected one-off without its reason", () => {
  const choreId = insertChore(context, { childId, status: "rejected", declineReason: "Still messy" });

  reopenChore(context, choreId);

  expect(getChore(context.database, choreId)).toMatchObject({ status: "open", declineReason: null });
});

it.each([
  { status: "rejected", repeat: "daily" },
  { status: "approved", repeat: "none" },
] as const)("refuses to reopen a chore with %j", (overrides) => {
  const choreId = insertChore(context, { childId, ...overrides });

  expect(() => reopenChore(context, choreId)).toThrow(matchErrorCode("invalid_state"));
});

it.each([
  [2, ["Third", "Second"], true],
  [3, ["Third", "Second", "First"], false],
])("lists the newest %i approved chores", (limit, expectedTitles, hasMoreDecided) => {
  for (const title of ["First", "Second", "Third"]) {
    markChoreDone(context, insertChore(context, { childId, title }));
  }

  const groups = getChoreGroups(context, null, limit);

  expect(groups.approved.map((chore) => chore.title)).toEqual(expectedTitles);
  expect(groups.hasMoreDecided).toBe(hasMoreDecided);
});
