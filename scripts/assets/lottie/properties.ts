import type { Point } from "../../../src/components/artwork/geometry/shape";
import { subtractPoints } from "./parsePath";

/** The control points of a cubic Bézier timing function, under Lottie's keys. */
const EASINGS = {
  easeIn: { o: { x: 0.5, y: 0.05 }, i: { x: 0.85, y: 0.55 } },
  easeOut: { o: { x: 0.15, y: 0.6 }, i: { x: 0.4, y: 1 } },
  easeInOut: { o: { x: 0.4, y: 0 }, i: { x: 0.6, y: 1 } },
};

/** `easing` and `controlPoint`, which curves a motion path, apply from this keyframe to the next. */
type Keyframe<Value> = [frame: number, value: Value, easing?: keyof typeof EASINGS, controlPoint?: Point];

type Property<Value> = Value | { keyframes: Keyframe<Value>[] };

export interface Motion {
  anchor?: Point;
  position?: Property<Point>;
  /** In percent. */
  scale?: Property<Point>;
  /** In degrees, clockwise. */
  rotation?: Property<number>;
  /** In percent. */
  opacity?: Property<number>;
}

export function animateNumber(...keyframes: Keyframe<number>[]): Property<number> {
  return { keyframes };
}

export function animatePoint(...keyframes: Keyframe<Point>[]): Property<Point> {
  return { keyframes };
}

export function encodeConstant(value: unknown): object {
  return { a: 0, k: value };
}

function encodeSpatialTangents(
  [, start, , controlPoint]: Keyframe<number | Point>,
  end: number | Point,
): object {
  if (controlPoint === undefined || typeof start === "number" || typeof end === "number") return {};
  return { to: subtractPoints(controlPoint, start), ti: subtractPoints(controlPoint, end) };
}

function encodeProperty(property: Property<number | Point>): object {
  if (typeof property === "number" || Array.isArray(property)) return encodeConstant(property);
  const keyframes = property.keyframes.map((keyframe, index) => {
    const [frame, value, easing = "easeInOut"] = keyframe;
    const nextKeyframe = property.keyframes[index + 1];
    const interpolation = nextKeyframe && {
      ...EASINGS[easing],
      ...encodeSpatialTangents(keyframe, nextKeyframe[1]),
    };
    return { t: frame, s: [value].flat(), ...interpolation };
  });
  return { a: 1, k: keyframes };
}

export function encodeMotion(motion: Motion): object {
  const { anchor = [0, 0], position = [0, 0], scale = [100, 100], rotation = 0, opacity = 100 } = motion;
  return {
    a: encodeProperty(anchor),
    p: encodeProperty(position),
    s: encodeProperty(scale),
    r: encodeProperty(rotation),
    o: encodeProperty(opacity),
  };
}
