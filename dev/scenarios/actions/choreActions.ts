import type { ChoreIcon, ChoreRepeat } from "../../../src/domain/chore";
import { createChores } from "../../../src/services/chores/choreCommands";
import { getChoreGroups } from "../../../src/services/chores/choreQueries";
import { finishChore, markChoreDone, rejectChore } from "../../../src/services/chores/choreWorkflow";
import type { Action, ActionScope } from "../replayHistories";

function getAvailableChoreId({ parentContext, childId }: ActionScope, title: string): string {
  const chore = getChoreGroups(parentContext, childId, 0).available.find(
    (candidate) => candidate.title === title,
  );
  if (!chore) throw new Error(`childId ${childId} has no available chore with title "${title}"`);
  return chore.id;
}

export function addChore(title: string, icon: ChoreIcon, rewardMinor: number, repeat: ChoreRepeat): Action {
  return ({ parentContext, childId }) =>
    createChores(parentContext, [childId], { title, icon, rewardMinor, repeat });
}

export function submitChore(title: string): Action {
  return (scope) => finishChore(scope.childContext, getAvailableChoreId(scope, title));
}

export function payChore(title: string): Action {
  return (scope) => markChoreDone(scope.parentContext, getAvailableChoreId(scope, title));
}

export function submitAndRejectChore(title: string, declineReason: string): Action {
  return (scope) => {
    const choreId = getAvailableChoreId(scope, title);
    finishChore(scope.childContext, choreId);
    rejectChore(scope.parentContext, choreId, declineReason);
  };
}
