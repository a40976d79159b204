import type { Database } from "../adapters/Database";
import { getScalar } from "./sql";

/** Pending spend requests and finished chores. */
export function countItemsAwaitingDecision(database: Database): number {
  return getScalar(
    database,
    `SELECT (SELECT COUNT(*) FROM spendRequests WHERE status = 'pending')
       + (SELECT COUNT(*) FROM chores WHERE status = 'finished')`,
    [],
  );
}
