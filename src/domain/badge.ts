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
