import {
  BLUE,
  DARK_BLUE,
  DARK_RED,
  GOLD,
  HIGHLIGHT,
  INK,
  RED,
  WHITE,
  YELLOW,
} from "../../../src/components/artwork/geometry/palette";
import {
  PIGGY_DETAIL_COLOR,
  PIGGY_EYES,
  PIGGY_PARTS,
  TORSO,
  TORSO_FILL,
} from "../../../src/components/artwork/geometry/piggy";
import {
  fillEllipse,
  fillPath,
  fillRect,
  fillRoundedPath,
  strokePath,
  type Shape,
} from "../../../src/components/artwork/geometry/shape";
import { fillStar } from "../../../src/components/artwork/geometry/symbols";

/** The tangent length, per unit of radius, of a cubic Bézier curve that approximates a quarter ellipse. */
const ELLIPSE_TANGENT_RATIO = 0.5523;
/** From the top of the torso to its bottom, between the face and the right ear. */
const CRACK_PATH = "M120 53 134 74 125 86 158 104 151 116 174 136 148 160 153 172 120 195";
const INTERIOR_COLOR = "#C9477D";
const FRACTURE_EDGE = strokePath(CRACK_PATH, "#FFE3EE", 2.5);

function createHalfTorso(direction: -1 | 1): Shape {
  const { cx, cy, rx, ry } = TORSO;
  const sideX = cx + direction * rx;
  const tangentX = cx + direction * rx * ELLIPSE_TANGENT_RATIO;
  const tangentY = ry * ELLIPSE_TANGENT_RATIO;
  const lowerArc = `C${tangentX} ${cy + ry} ${sideX} ${cy + tangentY} ${sideX} ${cy}`;
  const upperArc = `C${sideX} ${cy - tangentY} ${tangentX} ${cy - ry} ${cx} ${cy - ry}`;
  return fillPath(`${CRACK_PATH}${lowerArc}${upperArc}z`, TORSO_FILL);
}

export const LEFT_HALF: Shape[] = [
  fillRoundedPath("M120 54 144 66 146 82 166 96 166 116 172 136 163 160 158 178 120 194z", INTERIOR_COLOR, 1),
  ...PIGGY_PARTS.leftLimbs,
  createHalfTorso(-1),
  strokePath("M108 63h14", PIGGY_DETAIL_COLOR, 8),
  FRACTURE_EDGE,
  ...PIGGY_PARTS.shading,
  ...PIGGY_PARTS.snout,
  ...PIGGY_PARTS.snoutHighlight,
  ...PIGGY_PARTS.nostrils,
];

export const RIGHT_HALF: Shape[] = [
  fillRoundedPath("M121 55 119 88 134 108 130 124 140 140 128 164 121 193 180 150V90z", INTERIOR_COLOR, 1),
  ...PIGGY_PARTS.rightLimbs,
  createHalfTorso(1),
  strokePath("M131 63h9", PIGGY_DETAIL_COLOR, 8),
  FRACTURE_EDGE,
  ...PIGGY_PARTS.rightEar,
];

export const CRACK: Shape[] = [
  strokePath(CRACK_PATH, PIGGY_DETAIL_COLOR, 4.5),
  strokePath("M125 86l-15 2-6-7M174 136l13 3 5 9", PIGGY_DETAIL_COLOR, 3),
];

export const SURPRISED_EXPRESSION: Shape[] = [
  ...PIGGY_EYES,
  strokePath("M63 95c4-5 11-5 15-2M122 96c4-3 9-3 13-1", PIGGY_DETAIL_COLOR, 3.5),
  fillEllipse(103, 172, 7, 8.5, PIGGY_DETAIL_COLOR),
];

export const WINCING_EXPRESSION: Shape[] = [
  strokePath("M64 104l14 8-14 6M140 105l-15 8 15 7", INK, 5),
  strokePath("M89 170l7-3 7 4 7-4 7 3", PIGGY_DETAIL_COLOR, 4),
];

/** The origin is the end of the handle, and the head is to its left. */
export const HAMMER: Shape[] = [
  fillRect(-110, -7, 110, 14, 7, YELLOW),
  fillRect(-106, -7, 14, 14, 0, GOLD),
  fillRect(-42, -10, 48, 20, 10, BLUE),
  strokePath("M-28-5V5M-18-5V5M-8-5V5", DARK_BLUE, 3),
  fillRect(-147, -32, 48, 64, 10, RED),
  strokePath("M-146-20h46M-146 20h46", DARK_RED, 5),
  fillRect(-151, -42, 56, 16, 8, YELLOW),
  fillRect(-151, 26, 56, 16, 8, YELLOW),
  strokePath("M-142-36h16", HIGHLIGHT, 3.5),
  fillStar(-123, 0, 12, WHITE),
];
