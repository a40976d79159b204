import { BADGE_KEYS, type BadgeKey, type BadgeProgress } from "../../domain/badge";
import type { Child } from "../../domain/child";
import { getLaterDate, shiftDate, toLocalDate } from "../../domain/localDate";
import { toMinorUnits } from "../../domain/money";
import { countSavingStreakDays } from "../../domain/savingStreak";
import { insertBadgeUnlocks, listBadgeUnlocks } from "../../repositories/badgeUnlocks";
import { getChild } from "../../repositories/children";
import {
  countEffectiveTransactions,
  hasEffectiveCredit,
  listEffectiveTransactionsAfter,
} from "../../repositories/effectiveTransactions";
import { getHousehold } from "../../repositories/households";
import { countBoughtWishItems } from "../../repositories/wishItems";
import { createId, getTimestamp, getToday, type ServiceContext } from "../context";

const SAVING_STREAK_TARGET_DAYS = 30;

function getBalanceProgress(context: ServiceContext, child: Child, wholeUnits: number): BadgeProgress {
  const target = toMinorUnits(wholeUnits, getHousehold(context.database).fractionDigits);
  return { current: child.balanceMinor, target, unit: "minorUnits" };
}

function getSavingStreakProgress(context: ServiceContext, child: Child): BadgeProgress {
  const today = getToday(context);
  const earliestDate = getLaterDate(
    shiftDate(today, -SAVING_STREAK_TARGET_DAYS),
    toLocalDate(child.createdAt),
  );
  const transactions = listEffectiveTransactionsAfter(context.database, child.id, earliestDate);
  const current = countSavingStreakDays(transactions, child.balanceMinor, earliestDate, today);
  return { current, target: SAVING_STREAK_TARGET_DAYS, unit: "days" };
}

export function getBadgeProgress(context: ServiceContext, child: Child, badgeKey: BadgeKey): BadgeProgress {
  const { database } = context;
  switch (badgeKey) {
    case "first_coin":
      return { current: Number(hasEffectiveCredit(database, child.id)), target: 1, unit: "count" };
    case "saver_10":
      return getBalanceProgress(context, child, 10);
    case "saver_50":
      return getBalanceProgress(context, child, 50);
    case "saver_100":
      return getBalanceProgress(context, child, 100);
    case "goal_getter":
      return { current: countBoughtWishItems(database, child.id), target: 1, unit: "count" };
    case "helper":
      return { current: countEffectiveTransactions(database, child.id, "chore"), target: 5, unit: "count" };
    case "patient_pig":
      return getSavingStreakProgress(context, child);
    case "thoughtful":
      return { current: countEffectiveTransactions(database, child.id, "spend"), target: 3, unit: "count" };
  }
}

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
