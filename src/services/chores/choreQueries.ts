import { isChoreAvailable, type Chore } from "../../domain/chore";
import { listDecidedChores, listUndecidedChores, type DecidedChore } from "../../repositories/chores";
import { assertOwnerOrParent, assertParent } from "../auth/authorization";
import { getToday, type ServiceContext } from "../context";

export interface ChoreGroups {
  finished: Chore[];
  available: Chore[];
  /** Open, with an `availableDate` after today. */
  upcoming: Chore[];
  approved: DecidedChore[];
  rejected: DecidedChore[];
  hasMoreDecided: boolean;
}

/** A null `childId` gives every child's chores. `approved` and `rejected` each hold the newest `decidedLimit`. */
export function getChoreGroups(
  context: ServiceContext,
  childId: string | null,
  decidedLimit: number,
): ChoreGroups {
  if (childId === null) assertParent(context.session);
  else assertOwnerOrParent(context.session, childId);
  const { database } = context;
  const today = getToday(context);
  const open = listUndecidedChores(database, "open", childId);
  const approved = listDecidedChores(database, "approved", childId, decidedLimit + 1);
  const rejected = listDecidedChores(database, "rejected", childId, decidedLimit + 1);
  return {
    finished: listUndecidedChores(database, "finished", childId),
    available: open.filter((chore) => isChoreAvailable(chore, today)),
    upcoming: open.filter((chore) => !isChoreAvailable(chore, today)),
    approved: approved.slice(0, decidedLimit),
    rejected: rejected.slice(0, decidedLimit),
    hasMoreDecided: Math.max(approved.length, rejected.length) > decidedLimit,
  };
}
