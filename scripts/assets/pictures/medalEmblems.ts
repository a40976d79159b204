import type { BadgeKey } from "../../../src/domain/badge";
import {
  fillCircle,
  fillPath,
  fillRect,
  fillRoundedPath,
  mirrorShapes,
  strokeCircle,
  strokePath,
  type Shape,
} from "../../../src/components/artwork/geometry/shape";
import { fillHeart, fillSparkle, fillStar } from "../../../src/components/artwork/geometry/symbols";

export interface EmblemColors {
  highlight: string;
  accent: string;
  shade: string;
}

export const MEDAL_EMBLEMS: Record<BadgeKey, (colors: EmblemColors) => Shape[]> = {
  first_coin: ({ highlight, accent, shade }) => [
    fillCircle(0, 2, 19, shade),
    fillCircle(0, -0.5, 19, accent),
    strokeCircle(0, -0.5, 14.5, highlight, 2),
    fillStar(0, -0.5, 9.5, shade),
    fillSparkle(15, -15, 7, highlight),
  ],
  saver_10: ({ highlight, accent, shade }) => [
    strokePath("M0 4V-6", highlight, 3),
    fillPath("M0-3C-11-1-19-7-19-16-8-18 0-13 0-3z", highlight),
    fillPath("M0-6C-1-16 6-23 17-21 18-11 11-5 0-6z", highlight),
    fillCircle(0, 12, 11.5, accent),
    fillStar(0, 12, 6.5, shade),
  ],
  saver_50: ({ highlight, accent, shade }) => [
    fillRoundedPath("M-11-14h22l9 11L0 20-20-3z", highlight, 1.5),
    fillPath("M-20-3h12L0 20zM-11-14H0L-8-3zM11-14H0L8-3z", accent),
    fillPath("M20-3H8L0 20z", shade),
    strokePath("M-19-3h38", shade, 1),
    fillSparkle(17, 13, 4.5, highlight),
  ],
  saver_100: ({ highlight, accent, shade }) => [
    ...mirrorShapes(0, [strokePath("M-12-13h-7c0 9 3 13 10 14", shade, 3.2)]),
    fillRect(-3, 4, 6, 12, 0, shade),
    fillRoundedPath("M-12-17h24v9C12 1 7 7 0 7S-12 1-12-8z", accent, 1.2),
    fillRect(-11, 14, 22, 6.5, 2.5, highlight),
    fillStar(0, -6, 6.5, highlight),
  ],
  goal_getter: ({ highlight, accent, shade }) => [
    strokeCircle(-1, 1, 18, highlight, 4.2),
    strokeCircle(-1, 1, 10, highlight, 4),
    fillCircle(-1, 1, 4.2, accent),
    fillRoundedPath("M10-10v-6l6-6 1 5 5 1-6 6z", accent, 1.2),
    strokePath("M-1 1 14-14", shade, 3.2),
  ],
  helper: ({ highlight, accent, shade }) => [
    fillPath(
      "M-9-2c5-4 7-10 8-17 1-4 9-3 9 4 0 3-1 6-2 9h10c5 0 6 5 3 7 2 2 1 5-1 6 1 3 0 5-3 5 0 4-2 5-5 5H0c-4 0-6-1-9-2z",
      highlight,
    ),
    fillRect(-20, -4, 9.5, 22, 3, accent),
    fillCircle(-15.2, 12.5, 1.8, shade),
    fillSparkle(-11, -15, 5, accent),
  ],
  patient_pig: ({ highlight, accent, shade }) => [
    fillPath("M-12-18h24C12-7 8-4 3.5 0 8 4 12 7 12 18h-24C-12 7-8 4-3.5 0-8-4-12-7-12-18z", highlight),
    fillPath("M-7.5-10h15C6-6 3-4 0-1-3-4-6-6-7.5-10zM-9 17C-8 11-4 9 0 7 4 9 8 11 9 17z", shade),
    strokePath("M0-2V8", shade, 1.4),
    strokePath("M-13-18h26M-13 18h26", accent, 5),
  ],
  thoughtful: ({ highlight, accent, shade }) => [
    fillPath("M-6 11C-6 5-13 3-13-6-13-23 13-23 13-6 13 3 6 5 6 11z", accent),
    fillHeart(0, -5, 6.5, shade),
    strokePath("M-5 14H5M-3 19.5H3", highlight, 4),
    ...mirrorShapes(0, [strokePath("M-18-5h-4M-15-16l-2.5-2M-15 6l-3 2.5", highlight, 2.4)]),
  ],
};
