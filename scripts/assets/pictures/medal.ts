import {
  createLinearGradient,
  fillCircle,
  fillPath,
  fillRoundedPath,
  mirrorShapes,
  transformShapes,
  type Shape,
} from "../../../src/components/artwork/geometry/shape";

export interface MedalColors {
  light: string;
  base: string;
  dark: string;
}

const HEXAGON_PATH =
  "M-5-41.5c3-1.8 7-1.8 10 0l28.5 16.4c3 1.8 5 5.2 5 8.7v32.8c0 3.5-2 6.9-5 8.7L5 41.5c-3 1.8-7 1.8-10 0l-28.5-16.4c-3-1.8-5-5.2-5-8.7v-32.8c0-3.5 2-6.9 5-8.7z";

/** `emblem` is centred on the origin, within a radius of 24. */
export function createMedal({ light, base, dark }: MedalColors, emblem: Shape[]): Shape[] {
  return [
    ...mirrorShapes(50, [
      fillRoundedPath("M22 58 8 87l15-1.5L31 98l18-32z", base, 1.4),
      fillPath("M20.5 58 14.5 70.5 39 86.5 50 67z", dark),
    ]),
    transformShapes({ x: 50, y: 46 }, [fillPath(HEXAGON_PATH, dark)]),
    transformShapes({ x: 50, y: 43.5 }, [
      fillPath(HEXAGON_PATH, createLinearGradient([-24, -38], [20, 34], [light, base])),
      fillPath("M0 0V-42.8c-2 0-3.5.4-5 1.3l-28.5 16.4c-1.5.9-2.7 2.2-3.6 3.7z", "#FFFFFF33"),
      fillPath("M0 0V42.8c2 0 3.5-.4 5-1.3l28.5-16.4c1.5-.9 2.7-2.2 3.6-3.7z", "#1B134014"),
      fillCircle(0, 0, 31.5, light),
      fillCircle(0, 0, 29, createLinearGradient([0, -10], [0, 50], [dark, base])),
      ...emblem,
    ]),
  ];
}
