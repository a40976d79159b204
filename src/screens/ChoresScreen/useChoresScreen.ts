import { useState } from "react";
import type { Child } from "../../domain/child";
import type { Chore } from "../../domain/chore";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDecline, type DeclineState } from "../../hooks/useDecline";
import { useGrowingLimit } from "../../hooks/useGrowingLimit";
import { useMoneyCommand } from "../../hooks/useMoneyCommand";
import { useQuery } from "../../hooks/useQuery";
import { getChildren } from "../../services/children/childQueries";
import { getChoreGroups, type ChoreGroups } from "../../services/chores/choreQueries";
import { approveChores, markChoreDone, rejectChore } from "../../services/chores/choreWorkflow";

interface ChoresScreenState {
  children: Child[];
  groups: ChoreGroups;
  /** Null shows every child's chores. */
  filterChildId: string | null;
  decline: DeclineState;
  setFilterChildId(childId: string | null): void;
  findOwner(chore: Chore): Child | undefined;
  showOlderChores(): void;
  approveChore(choreId: string): void;
  markDone(choreId: string): void;
  openNewChoreForm(): void;
}

export function useChoresScreen(): ChoresScreenState {
  const { navigate } = useAppNavigation();
  const children = useQuery(getChildren);
  const [selectedChildId, setFilterChildId] = useState<string | null>(null);
  // selectedChildId can refer to a deleted child.
  const filterChild =
    children.length === 1 ? children[0] : children.find((child) => child.id === selectedChildId);
  const filterChildId = filterChild?.id ?? null;
  const [decidedLimit, showOlderChores] = useGrowingLimit();
  const approval = useMoneyCommand(approveChores);
  return {
    children,
    groups: useQuery(getChoreGroups, filterChildId, decidedLimit),
    filterChildId,
    decline: useDecline(rejectChore),
    setFilterChildId,
    findOwner: (chore) => children.find((child) => child.id === chore.childId),
    showOlderChores,
    approveChore: (choreId) => approval.run([choreId]),
    markDone: useMoneyCommand(markChoreDone).run,
    openNewChoreForm: () =>
      navigate("ChoreForm", { childIds: filterChildId === null ? [] : [filterChildId] }),
  };
}
