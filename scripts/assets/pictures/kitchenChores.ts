import {
  BLUE,
  BROWN,
  CREAM,
  DARK_BROWN,
  DARK_GREEN,
  DARK_RED,
  GREEN,
  HIGHLIGHT,
  INK,
  LIGHT_BLUE,
  ORANGE,
  RED,
  STEEL,
  VIOLET,
  WHITE,
} from "../../../src/components/artwork/geometry/palette";
import {
  fillCircle,
  fillPath,
  fillRect,
  fillRoundedPath,
  strokeCircle,
  strokePath,
  type Shape,
} from "../../../src/components/artwork/geometry/shape";

const CUTLERY_COLOR = "#66739B";

export const TABLE: Shape[] = [
  fillCircle(51, 51, 24, BLUE),
  fillCircle(51, 51, 20, WHITE),
  strokeCircle(51, 51, 12, LIGHT_BLUE, 2.5),
  strokePath("M11.5 28v11c0 9 11 9 11 0V28M17 28v18", CUTLERY_COLOR, 3),
  fillRoundedPath("M87 28c-7 4-8 15-7 24h7z", CUTLERY_COLOR, 1.5),
  strokePath("M17 49v24M85.5 55v18", RED, 6),
];

export const COOKING: Shape[] = [
  strokePath("M33 30c-5-6 5-8 0-14M50 24c-5-5 5-7 0-12M67 30c-5-6 5-8 0-14", STEEL, 3.2),
  strokePath("M15 59h70", INK, 7),
  fillPath("M22 50h56v21c0 8-5 13-13 13H35c-8 0-13-5-13-13z", RED),
  fillCircle(50, 35, 4.5, INK),
  fillPath("M23 48c6-15 48-15 54 0z", ORANGE),
  fillRect(19, 46, 62, 6, 3, DARK_RED),
  strokePath("M30 60v10c0 3 2 6 6 6", HIGHLIGHT, 3.5),
];

export const SHOPPING: Shape[] = [
  strokePath("M38 50 29 22", BROWN, 14),
  strokePath("M27 26l6-3M30 35l6-3", CREAM, 2.5),
  strokePath("M68 28l-1-12M68 28l9-9", GREEN, 5),
  fillRoundedPath("M64 29l8 3-8 20-4-1z", ORANGE, 3),
  fillCircle(50, 41, 10.5, RED),
  strokePath("M50 32v-5", DARK_BROWN, 2.2),
  fillPath("M50 29c0-5 4-7 8-6 0 4-3 7-8 6z", DARK_GREEN),
  fillRoundedPath("M25 48h50l-3 34H28z", VIOLET, 4),
  strokePath("M39 56c0 17 22 17 22 0", WHITE, 4),
];
