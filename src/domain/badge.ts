export const BADGE_KEYS = [
  "first_coin",
  "saver_10",
  "saver_50",
  "saver_100",
  "goal_getter",
  "helper",
  "patient_pig",
  "thoughtful",
] as const;
export type BadgeKey = (typeof BADGE_KEYS)[number];

/** A count of records, except for the balance badges (whole currency units) and `patient_pig` (days). */
export const BADGE_TARGETS: Record<BadgeKey, number> = {
  first_coin: 1,
  saver_10: 10,
  saver_50: 50,
  saver_100: 100,
  goal_getter: 1,
  helper: 5,
  patient_pig: 30,
  thoughtful: 3,
};

export interface BadgeUnlock {
  id: string;
  childId: string;
  badgeKey: BadgeKey;
  unlockedAt: number;
  /** When the child saw the celebration. */
  seenAt: number | null;
}

/** A badge is earned once `current` reaches `target`. */
export interface BadgeProgress {
  current: number;
  target: number;
  unit: "count" | "days" | "minorUnits";
}

export function getProgressRatio({ current, target }: BadgeProgress): number {
  return Math.min(current / target, 1);
}
