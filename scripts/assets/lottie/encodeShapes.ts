import type { Fill, Outline, Primitive, Shape } from "../../../src/components/artwork/geometry/shape";
import { parsePath } from "./parsePath";
import { encodeConstant, encodeMotion, type Motion } from "./properties";

// lottie-android skips every key that precedes `ty`, so `ty` is the first key of each object here.

const ROUND_LINE_STYLE = 2;
const GRADIENT_TYPES = { linear: 1, radial: 2 };

function parseChannels(color: string): number[] {
  return [...Buffer.from(color.slice(1), "hex")].map((channel) => channel / 255);
}

function encodeColor(color: string): object {
  const [red, green, blue, alpha = 1] = parseChannels(color);
  return { c: encodeConstant([red, green, blue, 1]), o: encodeConstant(Math.round(alpha * 100)) };
}

function encodeFill(fill: Fill): object {
  if (typeof fill === "string") return { ty: "fl", ...encodeColor(fill) };
  const { type, start, end, colors } = fill;
  const stops = colors.flatMap((color, index) => [index / (colors.length - 1), ...parseChannels(color)]);
  return {
    ty: "gf",
    t: GRADIENT_TYPES[type],
    s: encodeConstant(start),
    e: encodeConstant(end),
    g: { p: colors.length, k: encodeConstant(stops) },
    o: encodeConstant(100),
  };
}

function encodeOutline(outline: Outline): object[] {
  switch (outline.type) {
    case "path":
      return parsePath(outline.d).map((contour) => ({ ty: "sh", ks: encodeConstant(contour) }));
    case "ellipse": {
      const { cx, cy, rx, ry } = outline;
      return [{ ty: "el", p: encodeConstant([cx, cy]), s: encodeConstant([rx * 2, ry * 2]) }];
    }
    case "rect": {
      const { x, y, width, height, rx } = outline;
      const center = [x + width / 2, y + height / 2];
      return [
        { ty: "rc", p: encodeConstant(center), s: encodeConstant([width, height]), r: encodeConstant(rx) },
      ];
    }
  }
}

function encodeGroup(items: object[], motion: Motion): object {
  return { ty: "gr", it: [...items, { ty: "tr", ...encodeMotion(motion) }] };
}

function encodePrimitive({ outline, fill, stroke }: Primitive): object {
  const items = encodeOutline(outline);
  if (stroke) {
    const lineStyle = { w: encodeConstant(stroke.width), lc: ROUND_LINE_STYLE, lj: ROUND_LINE_STYLE };
    items.push({ ty: "st", ...encodeColor(stroke.color), ...lineStyle });
  }
  if (fill) items.push(encodeFill(fill));
  return encodeGroup(items, {});
}

function encodeShape(shape: Shape): object {
  if ("outline" in shape) return encodePrimitive(shape);
  const { x, y, rotation, scaleX, scaleY } = shape.transform;
  return encodeGroup(encodeShapes(shape.shapes), {
    position: [x, y],
    scale: [scaleX * 100, scaleY * 100],
    rotation,
  });
}

/** Lottie paints the first item on top, the reverse of SVG. */
export function encodeShapes(shapes: Shape[]): object[] {
  return shapes.map(encodeShape).reverse();
}
