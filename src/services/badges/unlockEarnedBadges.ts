import { insertBadgeUnlocks, listBadgeUnlocks } from "../../repositories/badgeUnlocks";
import { getChild } from "../../repositories/children";
import { createId, getTimestamp, type ServiceContext } from "../context";
import { listLockedBadges } from "./badgeProgress";

/** The caller holds a database transaction. */
export function unlockEarnedBadges(context: ServiceContext, childId: string): void {
  const child = getChild(context.database, childId);
  const earnedKeys = listLockedBadges(context, child, listBadgeUnlocks(context.database, childId))
    .filter(({ progress }) => progress.current >= progress.target)
    .map(({ badgeKey }) => badgeKey);
  const unlockedAt = getTimestamp(context);
  const unlocks = earnedKeys.map((badgeKey) => ({
    id: createId(context),
    childId,
    badgeKey,
    unlockedAt,
    seenAt: null,
  }));
  insertBadgeUnlocks(context.database, unlocks);
}
