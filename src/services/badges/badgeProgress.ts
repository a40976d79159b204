import {
  BADGE_KEYS,
  BADGE_TARGETS,
  type BadgeKey,
  type BadgeProgress,
  type BadgeUnlock,
} from "../../domain/badge";
import type { Child } from "../../domain/child";
import { getLaterDate, shiftDate, toLocalDate } from "../../domain/localDate";
import { toMinorUnits } from "../../domain/money";
import { countSavingStreakDays } from "../../domain/savingStreak";
import {
  countEffectiveTransactions,
  findLastSpendingDateAfter,
  hasEffectiveCredit,
  listEffectiveTransactionsAfter,
} from "../../repositories/effectiveTransactions";
import { getHousehold } from "../../repositories/households";
import { countBoughtWishItems } from "../../repositories/wishItems";
import { getToday, type ServiceContext } from "../context";

export interface LockedBadge {
  badgeKey: BadgeKey;
  progress: BadgeProgress;
}

function getSavingStreakDays(context: ServiceContext, child: Child, maxDayCount: number): number {
  const today = getToday(context);
  const windowStartDate = getLaterDate(shiftDate(today, -maxDayCount), toLocalDate(child.createdAt));
  const earliestDate =
    findLastSpendingDateAfter(context.database, child.id, windowStartDate) ?? windowStartDate;
  const transactions = listEffectiveTransactionsAfter(context.database, child.id, earliestDate);
  return countSavingStreakDays(transactions, child.balanceMinor, earliestDate, today);
}

function getBadgeProgress(context: ServiceContext, child: Child, badgeKey: BadgeKey): BadgeProgress {
  const { database } = context;
  const target = BADGE_TARGETS[badgeKey];
  switch (badgeKey) {
    case "first_coin":
      return { current: Number(hasEffectiveCredit(database, child.id)), target, unit: "count" };
    case "saver_10":
    case "saver_50":
    case "saver_100": {
      const targetMinor = toMinorUnits(target, getHousehold(database).fractionDigits);
      return { current: child.balanceMinor, target: targetMinor, unit: "minorUnits" };
    }
    case "goal_getter":
      return { current: countBoughtWishItems(database, child.id), target, unit: "count" };
    case "helper":
      return { current: countEffectiveTransactions(database, child.id, "chore"), target, unit: "count" };
    case "patient_pig":
      return { current: getSavingStreakDays(context, child, target), target, unit: "days" };
    case "thoughtful":
      return { current: countEffectiveTransactions(database, child.id, "spend"), target, unit: "count" };
  }
}

export function listLockedBadges(
  context: ServiceContext,
  child: Child,
  unlocks: BadgeUnlock[],
): LockedBadge[] {
  const lockedKeys = BADGE_KEYS.filter((badgeKey) => unlocks.every((unlock) => unlock.badgeKey !== badgeKey));
  return lockedKeys.map((badgeKey) => ({ badgeKey, progress: getBadgeProgress(context, child, badgeKey) }));
}
