import { cancelSpendRequest, createSpendRequest } from "../../../src/services/requests/requestCommands";
import { countInboxItems, getInbox } from "../../../src/services/requests/requestQueries";
import { removeWishItem } from "../../../src/services/wishes/wishCommands";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import {
  insertChild,
  insertChore,
  insertSpendRequest,
  insertTransaction,
  insertWishItem,
} from "../../support/factories";
import { matchErrorCode } from "../../support/matchErrorCode";

let context: TestContext;
let childContext: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childContext, childId } = await createFamily());
});

function insertPendingRequests(requestCount: number) {
  return Array.from({ length: requestCount }, () => insertSpendRequest(context, { childId }));
}

it("sends a request above the balance to the Inbox and reserves nothing", () => {
  insertTransaction(context, { childId, amountMinor: 500 });

  createSpendRequest(childContext, { childId, amountMinor: 800, reason: "Comic", wishItemId: null });

  expect(getInbox(context).requests).toMatchObject([
    { request: { amountMinor: 800, reason: "Comic" }, child: { balanceMinor: 500 }, wishItem: null },
  ]);
});

it.each([
  [{ amountMinor: 0 }, "amount_required"],
  [{ reason: " " }, "reason_required"],
] as const)("rejects a request with %j as %s", (overrides, code) => {
  expect(() => insertSpendRequest(context, { childId, ...overrides })).toThrow(matchErrorCode(code));
});

it("refuses the eleventh pending request", () => {
  insertPendingRequests(10);

  expect(() => insertSpendRequest(context, { childId })).toThrow(matchErrorCode("pending_request_limit"));
});

it("applies the pending limit to each child separately", () => {
  insertPendingRequests(10);

  insertSpendRequest(context, { childId: insertChild(context, { name: "Leo" }) });

  expect(countInboxItems(context)).toBe(11);
});

it("does not count a cancelled request towards the limit", () => {
  cancelSpendRequest(childContext, insertSpendRequest(context, { childId }));

  insertPendingRequests(10);

  expect(countInboxItems(context)).toBe(10);
});

it("refuses a second pending request for one wish item", () => {
  const wishItemId = insertWishItem(context, { childId });
  insertSpendRequest(context, { childId, wishItemId });

  expect(() => insertSpendRequest(context, { childId, wishItemId })).toThrow(
    matchErrorCode("wish_already_requested"),
  );
});

it("refuses a request for a removed wish item", () => {
  const wishItemId = insertWishItem(context, { childId });
  removeWishItem(childContext, wishItemId);

  expect(() => insertSpendRequest(context, { childId, wishItemId })).toThrow(matchErrorCode("invalid_state"));
});

it("refuses a request for a sibling's wish item", () => {
  const wishItemId = insertWishItem(context, { childId: insertChild(context, { name: "Leo" }) });

  expect(() => insertSpendRequest(context, { childId, wishItemId })).toThrow(matchErrorCode("unauthorized"));
});

it("counts pending requests and finished chores in the Inbox", () => {
  insertPendingRequests(2);
  insertChore(context, { childId, status: "finished" });
  insertChore(context, { childId, status: "open" });

  expect(countInboxItems(context)).toBe(3);
});
