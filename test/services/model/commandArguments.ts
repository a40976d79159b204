import type { FamilyRecords } from "../../../src/domain/backup/backup";
import type { TestContext } from "../../support/contexts";
import { selectItem, type CommandInput } from "./commandInput";

/** What the parent keeps outside the app. Commands update it. */
export interface ExternalState {
  recoveryCode: string;
  backupText: string;
}

interface OwnedRecord {
  id: string;
  childId: string;
  status?: string;
}

export type CommandArguments = ReturnType<typeof resolveCommandArguments>;

/** Makes exactly one service call that reaches the database. */
export type Command = (context: TestContext, args: CommandArguments) => unknown;

/** One selection in this many ignores the status, as a second tap on a stale screen does. */
const STALE_SELECTION_INTERVAL = 5;

/** Selects the records that a command acts on. Where there is no candidate, the id matches no row. */
export function resolveCommandArguments(
  records: FamilyRecords,
  input: CommandInput,
  external: ExternalState,
) {
  const child = selectItem(records.children, input.recordIndex);
  const isStale = (input.recordIndex + 1) % STALE_SELECTION_INTERVAL === 0;

  function selectRecord(rows: OwnedRecord[], status?: string): OwnedRecord {
    const candidates = rows.filter((row) => isStale || row.status === status);
    return selectItem(candidates, input.recordIndex) ?? { id: "missing", childId: "missing" };
  }

  return {
    ...input,
    external,
    child,
    childIds: records.children.map(({ id }) => id),
    transaction: selectRecord(records.transactions),
    rule: selectRecord(records.allowanceRules),
    openChore: selectRecord(records.chores, "open"),
    finishedChore: selectRecord(records.chores, "finished"),
    rejectedChore: selectRecord(records.chores, "rejected"),
    approvedChore: selectRecord(records.chores, "approved"),
    wishItem: selectRecord(records.wishItems, "active"),
    request: selectRecord(records.spendRequests, "pending"),
    unlock: selectRecord(records.badgeUnlocks),
  };
}
