import { cancelSpendRequest, createSpendRequest } from "../../../src/services/requests/requestCommands";
import { approveSpendRequest, declineSpendRequest } from "../../../src/services/requests/requestDecisions";
import { getActiveWishes } from "../../../src/services/wishes/wishQueries";
import type { Action, ActionScope } from "../replayHistories";

/** A `reason` that contains the title of an active wish item links the request to that item. */
function sendRequest({ childContext, childId }: ActionScope, reason: string, amountMinor: number): string {
  const wish = getActiveWishes(childContext, childId).find(({ wishItem }) => reason.includes(wishItem.title));
  return createSpendRequest(childContext, {
    childId,
    amountMinor,
    reason,
    wishItemId: wish?.wishItem.id ?? null,
  });
}

export function addPendingRequest(reason: string, amountMinor: number): Action {
  return (scope) => sendRequest(scope, reason, amountMinor);
}

export function addApprovedRequest(reason: string, amountMinor: number): Action {
  return (scope) => approveSpendRequest(scope.parentContext, sendRequest(scope, reason, amountMinor));
}

export function addDeclinedRequest(reason: string, amountMinor: number, declineReason: string): Action {
  return (scope) =>
    declineSpendRequest(scope.parentContext, sendRequest(scope, reason, amountMinor), declineReason);
}

export function addCancelledRequest(reason: string, amountMinor: number): Action {
  return (scope) => cancelSpendRequest(scope.childContext, sendRequest(scope, reason, amountMinor));
}
