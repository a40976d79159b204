import type { Chore, ChoreRepeat } from "../domain/chore";
import { toLocalDate } from "../domain/localDate";
import type { Formatter } from "./createFormatter";

export const REPEAT_LABELS: Record<ChoreRepeat, string> = { none: "Once", daily: "Daily", weekly: "Weekly" };

/** `€1.00 daily` */
export function describeReward({ rewardMinor, repeat }: Chore, { formatMoney }: Formatter): string {
  return repeat === "none" ? formatMoney(rewardMinor) : `${formatMoney(rewardMinor)} ${repeat}`;
}

/** The date of the chore's latest change of status. */
export function describeChoreDate(chore: Chore, { formatRelativeDate }: Formatter): string {
  const changedAt = chore.decidedAt ?? chore.finishedAt;
  return formatRelativeDate(changedAt === null ? chore.availableDate : toLocalDate(changedAt));
}
