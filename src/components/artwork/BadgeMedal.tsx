import type { ReactElement } from "react";
import type { BadgeKey } from "../../domain/badge";
import { useTheme } from "../../theme/useTheme";
import { Picture, type PictureSource } from "./Picture";

/** `light` and `dark` are the locked medal in each colour scheme. */
const SOURCES: Record<BadgeKey, Record<"unlocked" | "light" | "dark", PictureSource>> = {
  first_coin: {
    unlocked: require("../../../assets/pictures/medals/first_coin-unlocked.webp"),
    light: require("../../../assets/pictures/medals/first_coin-light.webp"),
    dark: require("../../../assets/pictures/medals/first_coin-dark.webp"),
  },
  saver_10: {
    unlocked: require("../../../assets/pictures/medals/saver_10-unlocked.webp"),
    light: require("../../../assets/pictures/medals/saver_10-light.webp"),
    dark: require("../../../assets/pictures/medals/saver_10-dark.webp"),
  },
  saver_50: {
    unlocked: require("../../../assets/pictures/medals/saver_50-unlocked.webp"),
    light: require("../../../assets/pictures/medals/saver_50-light.webp"),
    dark: require("../../../assets/pictures/medals/saver_50-dark.webp"),
  },
  saver_100: {
    unlocked: require("../../../assets/pictures/medals/saver_100-unlocked.webp"),
    light: require("../../../assets/pictures/medals/saver_100-light.webp"),
    dark: require("../../../assets/pictures/medals/saver_100-dark.webp"),
  },
  goal_getter: {
    unlocked: require("../../../assets/pictures/medals/goal_getter-unlocked.webp"),
    light: require("../../../assets/pictures/medals/goal_getter-light.webp"),
    dark: require("../../../assets/pictures/medals/goal_getter-dark.webp"),
  },
  helper: {
    unlocked: require("../../../assets/pictures/medals/helper-unlocked.webp"),
    light: require("../../../assets/pictures/medals/helper-light.webp"),
    dark: require("../../../assets/pictures/medals/helper-dark.webp"),
  },
  patient_pig: {
    unlocked: require("../../../assets/pictures/medals/patient_pig-unlocked.webp"),
    light: require("../../../assets/pictures/medals/patient_pig-light.webp"),
    dark: require("../../../assets/pictures/medals/patient_pig-dark.webp"),
  },
  thoughtful: {
    unlocked: require("../../../assets/pictures/medals/thoughtful-unlocked.webp"),
    light: require("../../../assets/pictures/medals/thoughtful-light.webp"),
    dark: require("../../../assets/pictures/medals/thoughtful-dark.webp"),
  },
};

interface BadgeMedalProps {
  badgeKey: BadgeKey;
  isUnlocked: boolean;
  size: number;
}

export function BadgeMedal({ badgeKey, isUnlocked, size }: BadgeMedalProps): ReactElement {
  const lockedVariant = useTheme().isDark ? "dark" : "light";
  return <Picture source={SOURCES[badgeKey][isUnlocked ? "unlocked" : lockedVariant]} size={size} />;
}
