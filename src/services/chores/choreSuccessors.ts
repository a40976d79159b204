import { getLatestPlausibleDate, getNextOccurrenceDate, hasSuccessor, type Chore } from "../../domain/chore";
import type { LocalDate } from "../../domain/localDate";
import { insertChores, listUndecidedChores, updateChore } from "../../repositories/chores";
import { createId, getToday, type ServiceContext } from "../context";

// The callers of these functions authorize and hold a database transaction.

export type ChoreInput = Pick<Chore, "title" | "icon" | "rewardMinor" | "repeat">;

export function buildOpenChore(
  context: ServiceContext,
  childId: string,
  { title, icon, rewardMinor, repeat }: ChoreInput,
  availableDate: LocalDate,
): Chore {
  return {
    id: createId(context),
    childId,
    title,
    icon,
    rewardMinor,
    repeat,
    status: "open",
    availableDate,
    successorDate: null,
    declineReason: null,
    finishedAt: null,
    decidedAt: null,
  };
}

/** Skips a chore that does not repeat or has had a successor. */
export function createSuccessors(context: ServiceContext, chores: Chore[]): void {
  const successors: Chore[] = [];
  for (const chore of chores) {
    const successorDate = getNextOccurrenceDate(chore);
    if (successorDate === null || hasSuccessor(chore)) continue;
    successors.push(buildOpenChore(context, chore.childId, chore, successorDate));
    updateChore(context.database, chore.id, { successorDate });
  }
  insertChores(context.database, successors);
}

/** Creates the successor of each finished, undecided chore whose next occurrence is due. */
export function createDueSuccessors(context: ServiceContext): void {
  const dueChores = listUndecidedChores(context.database, "finished", null).filter((chore) => {
    const successorDate = getNextOccurrenceDate(chore);
    return successorDate !== null && successorDate <= getToday(context);
  });
  createSuccessors(context, dueChores);
}

/** Makes the open chores that were scheduled under an incorrect clock available today. */
export function rescheduleFutureChores(context: ServiceContext): void {
  const today = getToday(context);
  for (const chore of listUndecidedChores(context.database, "open", null)) {
    if (chore.availableDate > getLatestPlausibleDate(chore.repeat, today)) {
      updateChore(context.database, chore.id, { availableDate: today });
    }
  }
}
