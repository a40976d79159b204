import { GOLD } from "./palette";
import { createLinearGradient, fillCircle, strokeCircle, type Shape } from "./shape";
import { fillStar } from "./symbols";

export const COIN_RADIUS = 22;

/** Centred on the origin. */
export const COIN: Shape[] = [
  fillCircle(0, 0, COIN_RADIUS, createLinearGradient([-18, -18], [18, 18], ["#FFE58A", GOLD])),
  strokeCircle(0, 0, 16, "#FFF3C4", 2.5),
  fillStar(0, 0, 10, "#D98407"),
];
