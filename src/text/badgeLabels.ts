import pluralize from "pluralize";
import type { BadgeKey, BadgeProgress } from "../domain/badge";
import { toMinorUnits } from "../domain/money";
import type { Formatter } from "./createFormatter";

export const BADGE_NAMES: Record<BadgeKey, string> = {
  first_coin: "First Coin",
  saver_10: "Saver 10",
  saver_50: "Saver 50",
  saver_100: "Saver 100",
  goal_getter: "Goal Getter",
  helper: "Helper",
  patient_pig: "Patient Pig",
  thoughtful: "Thoughtful",
};

export function describeBadgeGoal(badgeKey: BadgeKey, { currency, formatShortMoney }: Formatter): string {
  function describeBalanceGoal(wholeUnits: number): string {
    return `Save up ${formatShortMoney(toMinorUnits(wholeUnits, currency.fractionDigits))}.`;
  }

  const goals: Record<BadgeKey, string> = {
    first_coin: "Get your very first money.",
    saver_10: describeBalanceGoal(10),
    saver_50: describeBalanceGoal(50),
    saver_100: describeBalanceGoal(100),
    goal_getter: "Save for a wish and buy it.",
    helper: "Get paid for 5 chores.",
    patient_pig: "Keep your money for 30 days without spending.",
    thoughtful: "Ask before you spend, and get a yes 3 times.",
  };
  return goals[badgeKey];
}

/** `2 of 3` */
export function describeBadgeProgress(
  { current, target, unit }: BadgeProgress,
  formatter: Formatter,
): string {
  if (unit === "minorUnits")
    return `${formatter.formatShortMoney(current)} of ${formatter.formatShortMoney(target)}`;
  return unit === "days" ? `${current} of ${target} days` : `${current} of ${target}`;
}

export function describeBadgeRemainder(
  { current, target, unit }: BadgeProgress,
  formatter: Formatter,
): string {
  const remainder = target - current;
  if (unit === "minorUnits") return `Just ${formatter.formatMoney(remainder)} more to save`;
  return unit === "days"
    ? `${remainder} more ${pluralize("day", remainder)} without spending`
    : `Just ${remainder} to go`;
}
