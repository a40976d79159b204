import {
  BLUE,
  BROWN,
  CREAM,
  DARK_BLUE,
  DARK_BROWN,
  DARK_GREEN,
  DARK_PINK,
  GOLD,
  GREEN,
  INK,
  LIGHT_BLUE,
  LIGHT_STEEL,
  ORANGE,
  PINK,
  RED,
  VIOLET,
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
import { fillSparkle, fillStar } from "../../../src/components/artwork/geometry/symbols";
import { PENCIL } from "../../../src/components/artwork/geometry/tools";

const WATER_DROP = fillPath("M0-8C2-4 5-1 5 2 5 8-5 8-5 2-5-1-2-4 0-8z", BLUE);

export const BED: Shape[] = [
  fillRect(17, 54, 66, 13, 2, WHITE),
  transformShapes({ x: 32, y: 48, rotation: 14 }, [fillRect(-11, -6, 22, 12, 6, YELLOW)]),
  fillRect(42, 46, 42, 22, 6, BLUE),
  fillRect(41, 45, 10, 23, 4, LIGHT_BLUE),
  fillStar(60, 55, 4, WHITE),
  fillStar(72, 58, 4, WHITE),
  fillRect(16, 65, 68, 8, 0, DARK_BROWN),
  strokePath("M17 32v46M84 48v30", BROWN, 8),
  fillSparkle(62, 27, 8, VIOLET),
];

export const TOYS: Shape[] = [
  ...mirrorShapes(50, [
    strokePath("M39 56 25 61", "#B06F3D", 12),
    fillCircle(33, 22, 8.5, BROWN),
    fillCircle(33, 22, 4.2, CREAM),
  ]),
  fillEllipse(50, 66, 18, 18, BROWN),
  fillEllipse(50, 69, 10, 10, CREAM),
  fillEllipse(50, 36, 21, 18, BROWN),
  fillEllipse(50, 42, 9, 7, CREAM),
  fillEllipse(50, 39.5, 3.2, 2.3, INK),
  ...mirrorShapes(50, [
    fillCircle(41, 33, 2.5, INK),
    strokePath("M50 41c0 4-3 5-4.5 3", INK, 1.4),
    fillCircle(32, 78, 9.5, "#B06F3D"),
    fillCircle(32, 78, 5, CREAM),
    fillRoundedPath("M50 55 42 52v7z", RED, 1.6),
  ]),
];

export const PET: Shape[] = [
  fillEllipse(50, 39, 23, 22, "#E5A968"),
  fillEllipse(50, 48, 13, 10.5, WHITE),
  fillRect(46.5, 50, 7, 10, 3.5, DARK_PINK),
  ...mirrorShapes(50, [
    fillPath("M37 19C24 15 14 32 16 45c1 8 11 8 14 0 3-9 3-18 7-26z", DARK_BROWN),
    fillCircle(41, 35, 3, INK),
    strokePath("M50 46c0 5-5 6-7 3", INK, 1.8),
  ]),
  fillEllipse(50, 43.5, 4.5, 3.4, INK),
  fillRoundedPath("M30 69h40l5 14H25z", RED, 3.5),
  strokePath("M43 76h14M41 74l2 2-2 2M59 74l-2 2 2 2", WHITE, 4),
];

export const PLANT: Shape[] = [
  strokePath("M46 62V36", DARK_GREEN, 3.5),
  fillPath("M45 54C30 56 20 48 19 35c15-2 25 6 26 19z", GREEN),
  fillPath("M47 55c13 1 22-5 23-16-13-2-22 5-23 16z", GREEN),
  fillPath("M46 41c-11-8-10-20 0-28 10 8 11 20 0 28z", DARK_GREEN),
  fillRoundedPath("M33 68h26l-3 16H36z", "#E56F2B", 3),
  fillRect(26, 60, 40, 10, 4, ORANGE),
  transformShapes({ x: 69, y: 23 }, [WATER_DROP]),
  transformShapes({ x: 82, y: 37 }, [WATER_DROP]),
];

export const HOMEWORK: Shape[] = [
  fillRect(11, 38, 78, 43, 5, DARK_BLUE),
  ...mirrorShapes(50, [fillPath("M50 37c-9-6-22-7-33-4v41c11-3 24-2 33 3z", WHITE)]),
  strokePath("M50 38v38", LIGHT_STEEL, 2),
  strokePath("M24 44c6-1 13 0 19 2M24 54c6-1 13 0 19 2M24 64c4-1 8 0 12 0", BLUE, 2.8),
  transformShapes({ x: 72, y: 41, rotation: 28 }, PENCIL),
];

export const STAR: Shape[] = [
  fillStar(50, 56, 34, GOLD),
  fillStar(50, 52, 34, YELLOW),
  ...mirrorShapes(50, [fillCircle(42, 50, 2.8, INK), fillCircle(36, 57, 3.2, PINK)]),
  strokePath("M45 57c3 4 7 4 10 0", INK, 2.4),
  fillSparkle(78, 23, 7, VIOLET),
  fillSparkle(21, 26, 5, DARK_PINK),
];
