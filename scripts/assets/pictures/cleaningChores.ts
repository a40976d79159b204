import {
  BLUE,
  DARK_BLUE,
  DARK_GREEN,
  DARK_PINK,
  DARK_RED,
  GOLD,
  GREEN,
  HIGHLIGHT,
  INK,
  LIGHT_BLUE,
  LIGHT_STEEL,
  LIGHT_VIOLET,
  ORANGE,
  RED,
  STEEL,
  VIOLET,
  WHITE,
  YELLOW,
} from "../../../src/components/artwork/geometry/palette";
import {
  fillCircle,
  fillPath,
  fillRect,
  fillRoundedPath,
  mirrorShapes,
  strokeCircle,
  strokePath,
  transformShapes,
  type Shape,
} from "../../../src/components/artwork/geometry/shape";
import { fillHeart, fillSparkle } from "../../../src/components/artwork/geometry/symbols";
import { UPRIGHT_BROOM } from "../../../src/components/artwork/geometry/tools";

function createBubble(x: number, y: number, radius: number): Shape {
  return { ...strokeCircle(x, y, radius, "#6DB8FA", 1.8), fill: WHITE };
}

export const DISHES: Shape[] = [
  fillCircle(46, 43, 26, ORANGE),
  fillCircle(46, 43, 22.5, WHITE),
  strokeCircle(46, 43, 13, LIGHT_STEEL, 2.5),
  createBubble(24, 57, 7),
  createBubble(36, 59, 6),
  createBubble(76, 57, 7),
  createBubble(64, 55, 9),
  createBubble(80, 36, 5),
  createBubble(75, 21, 3.5),
  fillRoundedPath("M21 66h58l-5 15H26z", BLUE, 4),
  fillRect(12, 59, 76, 9, 4.5, DARK_BLUE),
  strokePath("M29 76h12", HIGHLIGHT, 3),
];

export const BIN: Shape[] = [
  fillCircle(58, 39, 9, WHITE),
  fillCircle(44, 41, 7, YELLOW),
  fillRoundedPath("M31 43h38l-4 39H35z", GREEN, 4),
  strokePath("M39 51l1.5 25M50 51v25M61 51l-1.5 25", DARK_GREEN, 3.5),
  transformShapes({ x: 48, y: 29, rotation: -14 }, [
    strokePath("M-8-3v-4c0-2 1-3 3-3H5c2 0 3 1 3 3v4", DARK_GREEN, 4),
    fillRect(-27, -4, 54, 9, 4.5, DARK_GREEN),
  ]),
];

export const LAUNDRY: Shape[] = [
  strokePath("M9 25c25 6 57 6 82 0", STEEL, 2.5),
  fillRoundedPath("M25 33h5c3 7 13 7 16 0h5l12 13-7 7-4-4v29H24V49l-4 4-7-7z", BLUE, 2),
  fillHeart(38, 58, 7, WHITE),
  strokePath("M79 37v22l-7 9", DARK_PINK, 12),
  fillRect(73, 30, 12, 9, 1.5, WHITE),
  fillRect(73, 45, 12, 4, 0, YELLOW),
  strokePath("M26 23v12M50 24v12M79 21v12", GOLD, 4),
];

export const BROOM: Shape[] = [
  transformShapes({ x: 50, y: 53, rotation: 30 }, UPRIGHT_BROOM),
  fillCircle(68, 81, 6, LIGHT_VIOLET),
  fillCircle(76, 79, 8, LIGHT_VIOLET),
  fillCircle(83, 65, 2.5, LIGHT_VIOLET),
  fillSparkle(27, 32, 8, VIOLET),
];

export const CAR: Shape[] = [
  fillRoundedPath("M28 54 37 38h22l11 16z", RED, 4),
  fillRect(11, 52, 78, 22, 9, RED),
  fillRoundedPath("M32 52 39 41h6v11zM52 41h6l7 11H52z", LIGHT_BLUE, 1.5),
  fillRect(80, 57, 9, 6, 3, YELLOW),
  strokePath("M52 60h5", DARK_RED, 2.5),
  ...mirrorShapes(50, [fillCircle(30, 74, 10, INK), fillCircle(30, 74, 4.2, LIGHT_STEEL)]),
  createBubble(24, 44, 6),
  createBubble(33, 34, 8),
  createBubble(52, 20, 4.5),
  createBubble(75, 29, 6.5),
];

export const TEETH: Shape[] = [
  fillPath(
    "M39 29c12-8 27-3 26 14 0 10-4 15-5 25-1 8-4 14-8 14-7 0-5-17-13-17s-6 17-13 17c-4 0-7-6-8-14-1-10-5-15-5-25-1-17 14-22 26-14z",
    WHITE,
  ),
  ...mirrorShapes(39, [fillCircle(30, 45, 2.8, INK), fillCircle(23, 52, 3.2, "#FFD0E0")]),
  strokePath("M34 52c3 4 7 4 10 0", INK, 2.4),
  fillRect(70, 19, 12, 21, 2.5, WHITE),
  strokePath("M71 26h8M71 33h8", LIGHT_STEEL, 1.8),
  strokePath("M68 19c-4 4 2 6-1 11", GREEN, 5.5),
  strokePath("M82 20v40", DARK_PINK, 5),
  strokePath("M82 56v23", DARK_PINK, 9),
  fillSparkle(22, 18, 6.5, GOLD),
];
