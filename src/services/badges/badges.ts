import { getProgressRatio, type BadgeUnlock } from "../../domain/badge";
import { getBadgeUnlock, listBadgeUnlocks, updateBadgeUnlock } from "../../repositories/badgeUnlocks";
import { assertOwner } from "../auth/authorization";
import { getAuthorizedChild } from "../children/childQueries";
import { getTimestamp, type ServiceContext } from "../context";
import { listLockedBadges, type LockedBadge } from "./badgeProgress";

interface BadgeCollection {
  /** In the order of unlocking. */
  unlocked: BadgeUnlock[];
  /** The most nearly earned first. */
  locked: LockedBadge[];
}

export function getBadges(context: ServiceContext, childId: string): BadgeCollection {
  const child = getAuthorizedChild(context, childId);
  const unlocked = listBadgeUnlocks(context.database, childId);
  const locked = listLockedBadges(context, child, unlocked).sort(
    (first, second) => getProgressRatio(second.progress) - getProgressRatio(first.progress),
  );
  return { unlocked, locked };
}

export function findUnseenBadge(context: ServiceContext, childId: string): BadgeUnlock | null {
  assertOwner(context.session, childId);
  return listBadgeUnlocks(context.database, childId).find((unlock) => unlock.seenAt === null) ?? null;
}

export function markBadgeSeen(context: ServiceContext, unlockId: string): void {
  assertOwner(context.session, getBadgeUnlock(context.database, unlockId).childId);
  updateBadgeUnlock(context.database, unlockId, { seenAt: getTimestamp(context) });
}
