import pluralize from "pluralize";
import { BADGE_TARGETS, type BadgeKey, type BadgeProgress } from "../domain/badge";
import { toMinorUnits } from "../domain/money";
import type { LockedBadge } from "../services/badges/badgeProgress";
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

interface BadgeDescription {
  goal: string;
  achievement: string;
}

export function describeBadge(
  badgeKey: BadgeKey,
  { currency, formatShortMoney }: Formatter,
): BadgeDescription {
  const target = BADGE_TARGETS[badgeKey];
  const amount = formatShortMoney(toMinorUnits(target, currency.fractionDigits));
  const balanceDescription = { goal: `Save up ${amount}.`, achievement: `You saved up ${amount}.` };
  const descriptions: Record<BadgeKey, BadgeDescription> = {
    first_coin: { goal: "Get your very first money.", achievement: "Your savings have started." },
    saver_10: balanceDescription,
    saver_50: balanceDescription,
    saver_100: balanceDescription,
    goal_getter: { goal: "Save for a wish and buy it.", achievement: "You saved for a wish and bought it." },
    helper: { goal: `Get paid for ${target} chores.`, achievement: `You've been paid for ${target} chores.` },
    patient_pig: {
      goal: `Keep your money for ${target} days without spending.`,
      achievement: `You went ${target} days without spending.`,
    },
    thoughtful: {
      goal: `Ask before you spend, and get a yes ${target} times.`,
      achievement: `You asked first, and got a yes ${target} times.`,
    },
  };
  return descriptions[badgeKey];
}

/** `2 of 3` */
export function describeBadgeProgress(
  { current, target, unit }: BadgeProgress,
  formatter: Formatter,
): string {
  if (unit === "minorUnits") {
    return `${formatter.formatShortMoney(current)} of ${formatter.formatShortMoney(target)}`;
  }
  return unit === "days" ? `${current} of ${target} days` : `${current} of ${target}`;
}

export function describeNextStep({ badgeKey, progress }: LockedBadge, formatter: Formatter): string {
  const remainder = progress.target - progress.current;
  if (progress.current === 0 || progress.unit === "count") return describeBadge(badgeKey, formatter).goal;
  if (progress.unit === "minorUnits") return `Just ${formatter.formatMoney(remainder)} more to save`;
  return `${remainder} more ${pluralize("day", remainder)} without spending`;
}
