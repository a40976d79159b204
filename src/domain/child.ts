import { toDate, type LocalDate } from "./localDate";
import { ServiceError } from "./ServiceError";

export const AVATAR_ICONS = [
  "fox",
  "frog",
  "panda",
  "cat",
  "rabbit",
  "owl",
  "unicorn",
  "dinosaur",
  "robot",
  "astronaut",
  "wolf",
  "headphones",
] as const;
export type AvatarIcon = (typeof AVATAR_ICONS)[number];

export const CHILD_COLORS = ["violet", "blue", "teal", "green", "orange", "pink"] as const;
export type ChildColor = (typeof CHILD_COLORS)[number];

export const AGE_VIEWS = ["young", "standard", "teen"] as const;
export type AgeView = (typeof AGE_VIEWS)[number];

/** What the profile picker may show before anyone logs in. */
export interface ChildIdentity {
  id: string;
  name: string;
  /** The file name of a stored photo, shown instead of `avatarIcon`. */
  avatarUri: string | null;
  avatarIcon: AvatarIcon;
  color: ChildColor;
}

export interface Child extends ChildIdentity {
  birthYear: number | null;
  /** Null follows `birthYear`. */
  ageViewOverride: AgeView | null;
  balanceMinor: number;
  /** The newest ledger sequence included in a payment summary that this child has seen. */
  seenSequence: number;
  createdAt: number;
}

const MAX_AGE = 30;
const MAX_YOUNG_AGE = 7;
const MIN_TEEN_AGE = 13;

function getAge(birthYear: number, today: LocalDate): number {
  return toDate(today).getFullYear() - birthYear;
}

export function validateBirthYear(birthYear: number | null, today: LocalDate): number | null {
  if (birthYear === null) return null;
  const age = getAge(birthYear, today);
  if (!Number.isInteger(age) || age < 0 || age > MAX_AGE) {
    throw new ServiceError(
      "invalid_birth_year",
      `birthYear ${birthYear} gives an age outside 0 to ${MAX_AGE}`,
    );
  }
  return birthYear;
}

export function suggestAgeView(birthYear: number | null, today: LocalDate): AgeView {
  if (birthYear === null) return "standard";
  const age = getAge(birthYear, today);
  if (age <= MAX_YOUNG_AGE) return "young";
  return age >= MIN_TEEN_AGE ? "teen" : "standard";
}

export function getAgeView(child: Child, today: LocalDate): AgeView {
  return child.ageViewOverride ?? suggestAgeView(child.birthYear, today);
}

export function isNameConfirmed(name: string, typedName: string): boolean {
  return typedName.trim().normalize().toLowerCase() === name.normalize().toLowerCase();
}
