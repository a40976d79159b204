import {
  BLUE,
  DARK_PINK,
  DARK_VIOLET,
  GOLD,
  HIGHLIGHT,
  INK,
  LIGHT_STEEL,
  LIGHT_VIOLET,
  ORANGE,
  PINK,
  RED,
  STEEL,
  VIOLET,
  WHITE,
  YELLOW,
} from "../../../src/components/artwork/geometry/palette";
import {
  createLinearGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  mirrorShapes,
  strokePath,
  type Shape,
} from "../../../src/components/artwork/geometry/shape";
import { fillSparkle } from "../../../src/components/artwork/geometry/symbols";

const CYAN = "#5FF0E0";

export const UNICORN: Shape[] = [
  fillPath("M44 30C22 30 13 48 19 60c-6 10 0 22 14 22h17z", VIOLET),
  fillPath("M56 30c22 0 31 18 25 30 6 10 0 22-14 22H50z", DARK_PINK),
  ...mirrorShapes(50, [
    fillPath("M29 43c-6-8-6-16-3-22 8 2 14 7 16 15z", WHITE),
    fillPath("M31 37c-2-4-3-7-2-11 4 2 7 5 8 9z", PINK),
  ]),
  fillPath("M50 30c16 0 25 10 25 23 0 8-4 13-5 21H30c-1-8-5-13-5-21 0-13 9-23 25-23z", WHITE),
  fillEllipse(50, 74, 20.5, 13, "#FFD0E0"),
  fillPath("M54 30c-12-4-24 3-25 15 11 2 22-3 25-15z", BLUE),
  fillPath("M47 30c10-4 22 2 23 13-10 2-20-3-23-13z", PINK),
  fillRoundedPath("M45 33 50 9 55 33c-3 2-7 2-10 0z", YELLOW, 1.3),
  strokePath("M45.5 29 54 26M47.5 21 52.5 19", GOLD, 1.8),
  ...mirrorShapes(50, [
    strokePath("M34 53c2 5 8 5 10 0M34 53l-2.5-1", INK, 2.4),
    fillEllipse(43, 72, 1.8, 2.4, DARK_PINK),
  ]),
  strokePath("M45 79c3 2 7 2 10 0", DARK_PINK, 2),
];

export const DINOSAUR: Shape[] = [
  fillRoundedPath("M52 26 43 15 37 28 24 25 26 40 14 45 24 54 13 64 23 70 14 82 30 88z", ORANGE, 1.5),
  fillPath(
    "M22 100V52c0-17 10-28 25-28 9 0 14 4 18 11h5c11 0 17 8 17 18 0 14-9 21-22 21h-7c0 9 3 17 6 26z",
    "#22B5A8",
  ),
  fillPath("M44 100c-2-10-1-20 3-27l11 1c0 9 3 17 6 26z", "#BDF2DF"),
  fillRoundedPath("M56 62l3 5 3-4.5zM66 62.5l3 4.5 3-5zM76 61l3 4 2-5z", WHITE, 0.7),
  strokePath("M49 57c7 6 23 6 36 1.5", "#0B625E", 2.6),
  fillCircle(49, 41, 7, WHITE),
  fillCircle(50.5, 41.5, 4, INK),
  fillCircle(49.3, 40, 1.3, WHITE),
  fillEllipse(77, 45, 1.8, 2.4, "#0B625E"),
  fillCircle(39, 56, 4.5, PINK),
  fillCircle(31, 72, 3, "#15968D"),
  fillCircle(35, 82, 2.2, "#15968D"),
];

export const ROBOT: Shape[] = [
  strokePath("M50 30V18", STEEL, 3),
  fillCircle(50, 16, 5, RED),
  fillRect(42, 72, 16, 14, 0, "#66739B"),
  fillRect(26, 82, 48, 28, 11, STEEL),
  fillCircle(50, 91, 3.5, YELLOW),
  fillRect(13, 43, 74, 19, 6, RED),
  fillRect(20, 28, 60, 48, 15, "#A9B5D6"),
  fillRect(26, 36, 48, 33, 10, INK),
  ...mirrorShapes(50, [fillRect(35.5, 43, 8, 11, 4, CYAN)]),
  strokePath("M43 60c4 3.5 10 3.5 14 0", CYAN, 2.6),
  strokePath("M33 32h11", HIGHLIGHT, 2.2),
];

export const ASTRONAUT: Shape[] = [
  fillSparkle(78, 23, 5, YELLOW),
  fillSparkle(18, 29, 3.5, WHITE),
  fillCircle(36, 11, 1.2, WHITE),
  fillCircle(89, 64, 1.2, WHITE),
  fillCircle(11, 66, 1.2, LIGHT_VIOLET),
  fillRect(21, 79, 58, 36, 16, LIGHT_STEEL),
  fillRect(33, 73, 34, 11, 5, ORANGE),
  fillRect(15, 41, 70, 18, 6, ORANGE),
  fillEllipse(50, 49, 30, 29, WHITE),
  fillRect(27, 34, 46, 34, 16, createLinearGradient([36, 34], [62, 72], [INK, DARK_VIOLET, DARK_PINK])),
  strokePath("M34 49c0-5 4-9 10-9", "#FFFFFFCC", 3),
  fillSparkle(62, 55, 4.5, WHITE),
  fillRect(43, 88, 14, 6, 2, BLUE),
];

const EQUALIZER_BAR_HEIGHTS = [10, 22, 32, 18, 8];

export const HEADPHONES: Shape[] = [
  strokePath("M21 58V49c0-38 58-38 58 0v9", LIGHT_STEEL, 4.5),
  strokePath("M30 28c11-10 29-10 40 0", DARK_PINK, 9),
  ...mirrorShapes(50, [
    fillRect(13, 51, 16, 23, 7, DARK_PINK),
    fillRect(23, 46, 11, 33, 5.5, WHITE),
    strokePath("M17.5 58v6", HIGHLIGHT, 2),
  ]),
  ...EQUALIZER_BAR_HEIGHTS.map((height, index) =>
    fillRect(38 + index * 5.15, 61 - height / 2, 3.4, height, 1.7, CYAN),
  ),
];
