import { WHITE } from "../../../src/components/artwork/geometry/palette";
import { BADGE_KEYS, type BadgeKey } from "../../../src/domain/badge";
import { createMedal, type MedalColors } from "./medal";
import { MEDAL_EMBLEMS, type EmblemColors } from "./medalEmblems";
import { definePicture } from "./pictureDefinition";

const MAX_SIZE = 160;

const MEDAL_COLORS: Record<BadgeKey, MedalColors> = {
  first_coin: { light: "#FFE07D", base: "#F5A011", dark: "#B85F05" },
  saver_10: { light: "#8DF0BE", base: "#1DB677", dark: "#08784F" },
  saver_50: { light: "#8EEDF5", base: "#16AECB", dark: "#09708F" },
  saver_100: { light: "#E2D6FF", base: "#A888FF", dark: "#3D169E" },
  goal_getter: { light: "#FFABA3", base: "#F4525F", dark: "#B5233F" },
  helper: { light: "#A3CEFF", base: "#3D86F2", dark: "#1A50B5" },
  patient_pig: { light: "#FFBFD8", base: "#F0609A", dark: "#B3225F" },
  thoughtful: { light: "#EDB5FF", base: "#BE52E6", dark: "#7A1FA3" },
};

const EMBLEM_COLORS: EmblemColors = { highlight: WHITE, accent: "#FFDA6B", shade: "#F09A12" };

const LOCKED_COLORS: Record<"light" | "dark", MedalColors & EmblemColors> = {
  light: {
    light: "#EEEDF6",
    base: "#D3D2E2",
    dark: "#B4B3C9",
    highlight: WHITE,
    accent: "#EEEDF6",
    shade: "#9897B0",
  },
  dark: {
    light: "#4F4A70",
    base: "#3B365C",
    dark: "#2C274B",
    highlight: "#A5A1C0",
    accent: "#85819F",
    shade: "#5E5A7D",
  },
};

export const MEDAL_PICTURES = BADGE_KEYS.flatMap((badgeKey) =>
  [
    {
      variant: "unlocked",
      colors: { ...MEDAL_COLORS[badgeKey], ...EMBLEM_COLORS },
    },
    { variant: "light", colors: LOCKED_COLORS.light },
    { variant: "dark", colors: LOCKED_COLORS.dark },
  ].map(({ variant, colors }) =>
    definePicture(
      `medals/${badgeKey}-${variant}`,
      MAX_SIZE,
      createMedal(colors, MEDAL_EMBLEMS[badgeKey](colors)),
    ),
  ),
);
