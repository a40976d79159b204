import { getChoreGroups, type ChoreGroups } from "../services/chores/choreQueries";
import { finishChore, revertFinishedChore } from "../services/chores/choreWorkflow";
import { useAdapters } from "./useAdapters";
import { useCommand } from "./useCommand";
import { useGrowingLimit } from "./useGrowingLimit";
import { useQuery } from "./useQuery";

interface OwnChores {
  groups: ChoreGroups;
  finishOwnChore(choreId: string): void;
  revertOwnChore(choreId: string): void;
  showOlderChores(): void;
}

export function useOwnChores(childId: string): OwnChores {
  const { haptics } = useAdapters();
  const [decidedLimit, showOlderChores] = useGrowingLimit();
  // One command serves both directions, so that the second tap of a double tap cannot revert the first.
  const change = useCommand(
    (context, choreId: string, isFinished: boolean) =>
      isFinished ? finishChore(context, choreId) : revertFinishedChore(context, choreId),
    { onSuccess: () => haptics.playPattern("success") },
  );
  return {
    groups: useQuery(getChoreGroups, childId, decidedLimit),
    finishOwnChore: (choreId) => change.run(choreId, true),
    revertOwnChore: (choreId) => change.run(choreId, false),
    showOlderChores,
  };
}
