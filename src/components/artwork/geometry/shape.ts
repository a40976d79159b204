// Drawings are plain data without React, so that the asset scripts can convert them to Lottie and PNG.

export type Point = [x: number, y: number];

export interface Gradient {
  type: "linear" | "radial";
  /** The centre of a radial gradient. */
  start: Point;
  /** Any point on the circumference of a radial gradient. */
  end: Point;
  /** Evenly spaced `#RRGGBB` stops. */
  colors: string[];
}

/** A string is `#RRGGBB` or `#RRGGBBAA`. */
export type Fill = string | Gradient;

export type Outline =
  | { type: "path"; d: string }
  | { type: "ellipse"; cx: number; cy: number; rx: number; ry: number }
  | { type: "rect"; x: number; y: number; width: number; height: number; rx: number };

export interface Primitive {
  outline: Outline;
  fill?: Fill;
  /** Caps and joins are always round. */
  stroke?: { color: string; width: number };
}

/** Scales, then rotates clockwise in degrees about the origin, then translates. */
interface Transform {
  x: number;
  y: number;
  rotation: number;
  scaleX: number;
  scaleY: number;
}

interface Group {
  shapes: Shape[];
  transform: Transform;
}

/** In a list, later shapes are painted over earlier ones. */
export type Shape = Primitive | Group;

export function fillPath(d: string, fill: Fill): Primitive {
  return { outline: { type: "path", d }, fill };
}

export function strokePath(d: string, color: string, width: number): Primitive {
  return { outline: { type: "path", d }, stroke: { color, width } };
}

/** Expands the path by `radius`, which rounds its corners. */
export function fillRoundedPath(d: string, color: string, radius: number): Primitive {
  return { ...strokePath(d, color, radius * 2), fill: color };
}

export function fillEllipse(cx: number, cy: number, rx: number, ry: number, fill: Fill): Primitive {
  return { outline: { type: "ellipse", cx, cy, rx, ry }, fill };
}

export function fillCircle(cx: number, cy: number, radius: number, fill: Fill): Primitive {
  return fillEllipse(cx, cy, radius, radius, fill);
}

export function strokeCircle(
  cx: number,
  cy: number,
  radius: number,
  color: string,
  width: number,
): Primitive {
  return { outline: { type: "ellipse", cx, cy, rx: radius, ry: radius }, stroke: { color, width } };
}

export function fillRect(
  x: number,
  y: number,
  width: number,
  height: number,
  rx: number,
  fill: Fill,
): Primitive {
  return { outline: { type: "rect", x, y, width, height, rx }, fill };
}

export function createLinearGradient(start: Point, end: Point, colors: string[]): Gradient {
  return { type: "linear", start, end, colors };
}

export function getGradientRadius({ start, end }: Gradient): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function transformShapes(options: Partial<Transform> & { scale?: number }, shapes: Shape[]): Group {
  const { x = 0, y = 0, rotation = 0, scale = 1, scaleX = scale, scaleY = scale } = options;
  return { shapes, transform: { x, y, rotation, scaleX, scaleY } };
}

/** Returns `shapes` followed by their reflection in the vertical line at `axisX`. */
export function mirrorShapes(axisX: number, shapes: Shape[]): Shape[] {
  return [...shapes, transformShapes({ x: axisX * 2, scaleX: -1 }, shapes)];
}

export function formatSvgTransform({ x, y, rotation, scaleX, scaleY }: Transform): string {
  return `translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scaleY})`;
}
