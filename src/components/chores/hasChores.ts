import type { ChoreGroups } from "../../services/chores/choreQueries";

export function hasChores({ finished, available, upcoming, approved, rejected }: ChoreGroups): boolean {
  return [finished, available, upcoming, approved, rejected].some((chores) => chores.length > 0);
}
