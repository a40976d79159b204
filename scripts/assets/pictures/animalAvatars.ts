import {
  BROWN,
  CREAM,
  DARK_BROWN,
  DARK_PINK,
  GOLD,
  GREEN,
  INK,
  ORANGE,
  PINK,
  WHITE,
  YELLOW,
} from "../../../src/components/artwork/geometry/palette";
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  mirrorShapes,
  strokePath,
  transformShapes,
  type Shape,
} from "../../../src/components/artwork/geometry/shape";

function createEyes(offsetX: number, y: number, radius: number): Shape[] {
  return [50 - offsetX, 50 + offsetX].flatMap((x) => [
    fillCircle(x, y, radius, INK),
    fillCircle(x - radius * 0.3, y - radius * 0.35, radius / 3, WHITE),
  ]);
}

export const FOX: Shape[] = [
  ...mirrorShapes(50, [
    fillRoundedPath("M21 47 24 19 45 32z", "#F2762E", 2.5),
    fillPath("M26 37 27 25 37 31z", "#7A2E12"),
  ]),
  fillPath("M15 56c3-19 17-28 35-28s32 9 35 28c-6 16-22 26-35 26S21 72 15 56z", ORANGE),
  fillPath("M15 56c14-1 27 4 35 15 8-11 21-16 35-15-6 16-22 26-35 26S21 72 15 56z", "#FFF7EE"),
  ...createEyes(12, 52, 4),
  fillEllipse(50, 69, 5, 4, INK),
];

export const FROG: Shape[] = [
  fillEllipse(50, 59, 34, 24, GREEN),
  ...mirrorShapes(50, [
    fillCircle(33, 37, 13, GREEN),
    fillCircle(33, 37, 8, WHITE),
    fillCircle(26, 60, 4.5, PINK),
  ]),
  ...createEyes(16, 38, 4.4),
  strokePath("M35 61c8 9 22 9 30 0", "#12603C", 3.5),
];

export const PANDA: Shape[] = [
  ...mirrorShapes(50, [fillCircle(27, 32, 11, INK)]),
  fillEllipse(50, 55, 32, 28, WHITE),
  ...mirrorShapes(50, [
    transformShapes({ x: 37, y: 53, rotation: 22 }, [fillEllipse(0, 0, 7.5, 9.5, INK)]),
    fillCircle(38, 52, 2.6, WHITE),
    fillEllipse(30, 67, 4.5, 3, "#FFD0E0"),
  ]),
  fillEllipse(50, 64, 4.5, 3.2, INK),
  strokePath("M44 71c4 3 8 3 12 0", INK, 2.4),
];

export const CAT: Shape[] = [
  ...mirrorShapes(50, [
    fillRoundedPath("M21 50 25 20 45 34z", "#4B446E", 2.5),
    fillPath("M26 40 28 26 38 33z", PINK),
  ]),
  fillEllipse(50, 56, 33, 26, "#5A5282"),
  ...mirrorShapes(50, [
    fillEllipse(36, 52, 7.5, 7, "#C9F27A"),
    fillEllipse(36.5, 52, 3.2, 5.6, INK),
    strokePath("M50 65c0 6-7 7-9 3", WHITE, 2),
    strokePath("M31 64 20 63M32 68 23 71", "#CFC8EE", 1.6),
  ]),
  ...[35, 62].map((x) => fillCircle(x, 49.5, 1.4, WHITE)),
  fillRoundedPath("M47 61h6l-3 3.5z", PINK, 1.4),
];

export const RABBIT: Shape[] = [
  ...mirrorShapes(50, [
    transformShapes({ x: 38, y: 30, rotation: -10 }, [
      fillEllipse(0, 0, 8.5, 21, WHITE),
      fillEllipse(0, 0, 4, 14, PINK),
    ]),
  ]),
  fillPath("M50 40c17 0 28 13 28 26S65 86 50 86 22 79 22 66s11-26 28-26z", WHITE),
  ...createEyes(12, 61, 3.8),
  fillRect(46.5, 72, 7, 7.5, 2, "#E6DDF2"),
  ...mirrorShapes(50, [
    fillEllipse(31, 70, 4.5, 3.2, "#FFD0E0"),
    strokePath("M50 69c0 4-5 5-7 2.5", INK, 1.8),
  ]),
  fillRoundedPath("M47.5 66h5L50 68.5z", DARK_PINK, 1.4),
];

export const OWL: Shape[] = [
  ...mirrorShapes(50, [fillRoundedPath("M24 42 23 21 44 30z", DARK_BROWN, 2)]),
  fillPath("M18 54c0-19 14-28 32-28s32 9 32 28v46H18z", BROWN),
  fillEllipse(50, 94, 21, 22, CREAM),
  strokePath("M40 82l3 3 3-3M54 82l3 3 3-3M47 90l3 3 3-3", BROWN, 2),
  ...mirrorShapes(50, [
    fillPath("M18 62c10 8 13 22 10 38H14c-2-14-1-28 4-38z", DARK_BROWN),
    fillCircle(37, 50, 15, CREAM),
    fillCircle(37, 50, 10, WHITE),
  ]),
  ...createEyes(12.5, 50, 6),
  fillRoundedPath("M46 59h8l-4 8z", GOLD, 1.6),
];

export const WOLF: Shape[] = [
  ...mirrorShapes(50, [
    fillRoundedPath("M24 44 27 16 44 31z", "#7C8BB3", 2),
    fillPath("M28 36 30 23 38 31z", "#39436B"),
  ]),
  fillRoundedPath("M50 27 70 32 85 55 78 56 82 66 50 85 18 66 22 56 15 55 30 32z", "#9AA8CC", 1.5),
  fillRoundedPath("M22 56 40 57 50 48 60 57 78 56 82 66 50 86 18 66z", "#F1F4FC", 1.5),
  fillPath("M40 28 50 25.5 60 28 55 46 56 68H44l1-22z", "#6877A3"),
  ...mirrorShapes(50, [
    fillPath("M30 45 43 49c-3 6-12 5-13-4z", YELLOW),
    fillCircle(37, 49, 2.4, INK),
    strokePath("M29 44 43 48.5", INK, 2.2),
    strokePath("M50 73c0 4-4 5-7 4", INK, 1.8),
  ]),
  fillRoundedPath("M45.5 67h9L50 71.5z", INK, 2.2),
];
