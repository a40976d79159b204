import { COIN } from "./coin";
import { HIGHLIGHT, INK, LIGHT_BLUE, PINK, SHADOW, WHITE } from "./palette";
import {
  createLinearGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  strokePath,
  transformShapes,
  type Gradient,
  type Shape,
} from "./shape";

export type PiggyMood = "happy" | "joyful" | "sleeping" | "worried";

export const PIGGY_VIEW_BOX_SIZE = 240;
export const PIGGY_DETAIL_COLOR = "#B23A6B";
export const TORSO = { cx: 120, cy: 124, rx: 89, ry: 71 };
export const TORSO_FILL: Gradient = {
  type: "radial",
  start: [95, 90],
  end: [237, 90],
  colors: ["#FFD9E6", "#FFADC9", "#F0719F"],
};

const INNER_EAR_COLOR = "#E85C91";
const REAR_LEG_COLOR = "#DE5C8E";
const LIMB_COLORS = ["#FFB3CD", "#EE6C9C"];
const EAR_FILL = createLinearGradient([0, 44], [0, 97], LIMB_COLORS);
const LEG_FILL = createLinearGradient([0, 168], [0, 208], LIMB_COLORS);

/** In painting order. Left and right are the viewer's. */
export const PIGGY_PARTS = {
  leftLimbs: [
    fillRect(58, 166, 28, 36, 12, REAR_LEG_COLOR),
    fillRect(82, 168, 31, 40, 13, LEG_FILL),
    fillPath("M47 92C34 74 34 54 42 45c4-4 28 2 44 22z", EAR_FILL),
    fillPath("M52 80c-6-10-7-19-4-25 7 0 16 5 23 13z", INNER_EAR_COLOR),
  ],
  rightLimbs: [
    strokePath("M203 126c13 3 24-4 21-14-2-7-12-6-11 2 1 8 12 10 19 4", "#F582AC", 6),
    fillRect(166, 162, 26, 38, 12, REAR_LEG_COLOR),
    fillRect(140, 176, 31, 32, 13, LEG_FILL),
  ],
  torso: [fillEllipse(TORSO.cx, TORSO.cy, TORSO.rx, TORSO.ry, TORSO_FILL)],
  slot: [fillRect(104, 59, 40, 8, 4, PIGGY_DETAIL_COLOR)],
  rightEar: [
    fillPath("M146 74c10-18 30-28 38-25 7 6 7 30-4 48-10 2-29-10-34-23z", EAR_FILL),
    fillPath("M158 74c6-9 15-15 21-15 3 6 2 18-3 27-6 0-15-6-18-12z", INNER_EAR_COLOR),
  ],
  shading: [
    strokePath("M58 90c8-12 21-21 37-25", HIGHLIGHT, 6),
    fillEllipse(54, 137, 11, 8, "#FF6F9F66"),
    fillEllipse(148, 139, 13, 9, "#FF6F9F66"),
    fillEllipse(99, 140, 28, 20, "#D9538A4D"),
  ],
  snout: [fillEllipse(98, 136, 28, 20, createLinearGradient([0, 116], [0, 156], [PINK, "#F26A9B"]))],
  snoutHighlight: [strokePath("M84 123c7-4 17-4 24-2", HIGHLIGHT, 3)],
  nostrils: [88, 108].map((x) => fillEllipse(x, 136, 4.5, 7, PIGGY_DETAIL_COLOR)),
};

export const PIGGY_BODY = Object.values(PIGGY_PARTS).flat();
export const PIGGY_SHADOW = fillEllipse(122, 207, 76, 8, SHADOW);
export const PIGGY_COIN = transformShapes({ x: 124, y: 28 }, COIN);
export const PIGGY_PUPILS = [fillEllipse(71, 112, 7.5, 9.5, INK), fillEllipse(132, 113, 8, 10, INK)];
export const PIGGY_EYES = [
  ...PIGGY_PUPILS,
  fillCircle(68.5, 108, 3, WHITE),
  fillCircle(129.5, 109, 3.2, WHITE),
];
export const PIGGY_SMILE = strokePath("M90 167c7 6 20 6 28-2", PIGGY_DETAIL_COLOR, 4);

export const PIGGY_EXPRESSIONS: Record<PiggyMood, Shape[]> = {
  happy: [...PIGGY_EYES, PIGGY_SMILE],
  joyful: [
    strokePath("M62 114c3-11 15-11 18 0M123 115c3-12 16-12 19 0", INK, 5),
    fillRoundedPath("M87 164c10 3 23 2 33-3-1 24-29 27-33 3z", "#8E2453", 1.5),
    fillPath("M94 178c4-7 15-8 20-3-5 7-14 8-20 3z", "#FF7F9F"),
  ],
  sleeping: [
    strokePath("M62 110c3 8 14 8 17 0M123 111c3 9 16 9 19 0", INK, 4.5),
    fillEllipse(103, 170, 5.5, 4.5, PIGGY_DETAIL_COLOR),
    strokePath("M196 42h11l-11 12h11M212 14h16l-16 18h16", "#A585FF", 4.5),
  ],
  worried: [
    ...PIGGY_EYES,
    strokePath("M61 99c6-1 12-3 16-8M124 91c5 5 11 8 18 8", PIGGY_DETAIL_COLOR, 4),
    strokePath("M91 173c7-6 18-6 25 0", PIGGY_DETAIL_COLOR, 4),
    fillPath("M170 102c4 7 8 11 8 16 0 10-16 10-16 0 0-5 4-9 8-16z", LIGHT_BLUE),
    fillEllipse(167, 118, 1.8, 3, WHITE),
  ],
};

export function createPiggy(mood: PiggyMood): Shape[] {
  return [PIGGY_SHADOW, ...PIGGY_BODY, ...PIGGY_EXPRESSIONS[mood]];
}
