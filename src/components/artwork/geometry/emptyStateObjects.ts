import { COIN } from "./coin";
import {
  BLUE,
  DARK_BLUE,
  DARK_VIOLET,
  GOLD,
  GREEN,
  HIGHLIGHT,
  INK,
  LIGHT_STEEL,
  LIGHT_VIOLET,
  ORANGE,
  SHADOW,
  VIOLET,
  WHITE,
  YELLOW,
} from "./palette";
import { createPiggy } from "./piggy";
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  mirrorShapes,
  strokeCircle,
  strokePath,
  transformShapes,
  type Shape,
} from "./shape";
import { fillHeart, fillStar } from "./symbols";
import { PENCIL, UPRIGHT_BROOM } from "./tools";

// Each object stands on the origin, which is on the ground in front of the piggy.
const GROUND_SHADOW = fillEllipse(0, 0, 44, 6, SHADOW);

export const PIGLET: Shape[] = [
  transformShapes({ x: 62, y: -101, scaleX: -0.49, scaleY: 0.49 }, createPiggy("joyful")),
  fillHeart(4, -112, 14, VIOLET),
  fillHeart(-20, -134, 8, LIGHT_VIOLET),
];

export const NOTEBOOK: Shape[] = [
  GROUND_SHADOW,
  transformShapes({ x: 4, rotation: -5 }, [
    fillRect(-37, -98, 74, 97, 11, VIOLET),
    fillRect(-30, -89, 60, 81, 6, WHITE),
    fillRect(-15, -104, 30, 18, 7, YELLOW),
    ...[-68, -49, -30].flatMap((y) => [
      fillCircle(-17, y, 4.5, LIGHT_VIOLET),
      fillRect(-7, y - 2.5, 28, 5, 2.5, LIGHT_STEEL),
    ]),
  ]),
  transformShapes({ x: 40, y: -30, rotation: 24, scale: 1.25 }, PENCIL),
];

export const TRAY: Shape[] = [
  GROUND_SHADOW,
  fillRoundedPath("M-28-54h56l12 26h-80z", DARK_VIOLET, 5),
  fillRoundedPath("M-40-28h18l6 11h32l6-11h18V-6h-80z", VIOLET, 5),
  fillCircle(-2, -82, 23, GREEN),
  strokePath("M-12-82l7 8L8-89", WHITE, 6),
];

export const LARGE_BROOM: Shape[] = [
  GROUND_SHADOW,
  transformShapes({ x: -2, y: -65, rotation: 8, scale: 2 }, UPRIGHT_BROOM),
];

export const GIFT: Shape[] = [
  GROUND_SHADOW,
  fillRect(-35, -56, 70, 56, 8, VIOLET),
  fillRect(-35, -52, 70, 9, 0, DARK_VIOLET),
  ...mirrorShapes(0, [strokePath("M0-68c-6-24-30-20-23-6 3 5 13 6 23 6", GOLD, 6.5)]),
  fillRect(-41, -68, 82, 20, 6, "#9870FA"),
  fillRect(-8, -68, 16, 68, 0, YELLOW),
  fillStar(-4, -122, 15, YELLOW),
];

export const CALENDAR: Shape[] = [
  GROUND_SHADOW,
  fillRect(-43, -88, 86, 88, 13, VIOLET),
  fillRect(-38, -64, 76, 59, 8, WHITE),
  strokePath("M-21-94v14M21-94v14", LIGHT_VIOLET, 8),
  ...[-29, -13, 3, 19].flatMap((x) => [-55, -39, -23].map((y) => fillRect(x, y, 10, 9, 3, LIGHT_STEEL))),
  transformShapes({ x: 16, y: -27, scale: 0.82 }, COIN),
];

export const SPEECH_BUBBLE: Shape[] = [
  fillRect(-58, -176, 86, 64, 26, VIOLET),
  fillRoundedPath("M-10-116 16-98 10-118z", VIOLET, 3),
  transformShapes({ x: -29, y: -144, scale: 0.82 }, COIN),
  strokePath("M-3-153c1-10 17-9 16 1-1 6-8 5-8 12", WHITE, 5),
  fillCircle(5, -131, 3.2, WHITE),
];

export const MAGNIFIER: Shape[] = [
  strokePath("M36-68 18-48", DARK_BLUE, 8),
  strokePath("M18-48-14-12", BLUE, 16),
  fillCircle(56, -93, 31, "#FFE3EE"),
  fillEllipse(57, -92, 13, 16.5, INK),
  fillCircle(52.5, -99, 5.2, WHITE),
  strokeCircle(56, -93, 31, BLUE, 8),
  strokePath("M10-42-12-17", HIGHLIGHT, 3.5),
];

export const TRAFFIC_CONE: Shape[] = [
  GROUND_SHADOW,
  fillRoundedPath("M-3-88h6l23 78h-52z", ORANGE, 4),
  fillPath("M-12.5-70h25l4.1 14h-33.2zM-21-41h42l4.2 14h-50.4z", WHITE),
  fillRect(-39, -12, 78, 12, 5, "#E56F2B"),
];
