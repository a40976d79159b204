import { countDaysBetween, shiftDate, toLocalDate, type LocalDate } from "./localDate";

export const CHORE_ICONS = [
  "bed",
  "toys",
  "dishes",
  "table",
  "bin",
  "pet",
  "plant",
  "laundry",
  "broom",
  "car",
  "homework",
  "teeth",
  "cooking",
  "shopping",
  "star",
] as const;
export type ChoreIcon = (typeof CHORE_ICONS)[number];

export const CHORE_REPEATS = ["none", "daily", "weekly"] as const;
export type ChoreRepeat = (typeof CHORE_REPEATS)[number];

export const CHORE_STATUSES = ["open", "finished", "approved", "rejected"] as const;
export type ChoreStatus = (typeof CHORE_STATUSES)[number];

/** One occurrence. A repeating chore is a chain in which each occurrence creates at most one successor. */
export interface Chore {
  id: string;
  childId: string;
  title: string;
  icon: ChoreIcon;
  rewardMinor: number;
  repeat: ChoreRepeat;
  status: ChoreStatus;
  availableDate: LocalDate;
  /** The `availableDate` given to the successor, or null until one is created. */
  successorDate: LocalDate | null;
  declineReason: string | null;
  finishedAt: number | null;
  decidedAt: number | null;
}

const INTERVAL_DAYS = { none: 0, daily: 1, weekly: 7 };

export function hasSuccessor(chore: Chore): boolean {
  return chore.successorDate !== null;
}

export function isChoreAvailable(chore: Chore, today: LocalDate): boolean {
  return chore.status === "open" && chore.availableDate <= today;
}

/** A rejected repeating chore already has a successor. */
export function isChoreReopenable(chore: Chore): boolean {
  return chore.status === "rejected" && chore.repeat === "none";
}

/** The latest `availableDate` that an open chore can have under a correct clock. */
export function getLatestPlausibleDate(repeat: ChoreRepeat, today: LocalDate): LocalDate {
  return shiftDate(today, INTERVAL_DAYS[repeat]);
}

/**
 * The first date after the finish date that is a whole number of intervals from `availableDate`.
 * Null for a chore that is unfinished or does not repeat.
 */
export function getNextOccurrenceDate(
  chore: Pick<Chore, "repeat" | "availableDate" | "finishedAt">,
): LocalDate | null {
  if (chore.repeat === "none" || chore.finishedAt === null) return null;
  const intervalDays = INTERVAL_DAYS[chore.repeat];
  // A time zone change can move the finish date before availableDate.
  const elapsedDays = Math.max(countDaysBetween(chore.availableDate, toLocalDate(chore.finishedAt)), 0);
  return shiftDate(chore.availableDate, (Math.floor(elapsedDays / intervalDays) + 1) * intervalDays);
}
