import { BADGE_KEYS } from "../../domain/badge";
import { insertBadgeUnlocks, listBadgeUnlocks } from "../../repositories/badgeUnlocks";
import { getChild } from "../../repositories/children";
import { createId, getTimestamp, type ServiceContext } from "../context";
import { getBadgeProgress } from "./badgeProgress";

/** The caller holds a database transaction. */
export function unlockEarnedBadges(context: ServiceContext, childId: string): void {
  const child = getChild(context.database, childId);
  const unlockedKeys = listBadgeUnlocks(context.database, childId).map((unlock) => unlock.badgeKey);
  const earnedKeys = BADGE_KEYS.filter((badgeKey) => {
    if (unlockedKeys.includes(badgeKey)) return false;
    const { current, target } = getBadgeProgress(context, child, badgeKey);
    return current >= target;
  });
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
