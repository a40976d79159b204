import {
  formatSvgTransform,
  getGradientRadius,
  type Gradient,
  type Shape,
} from "../../src/components/artwork/geometry/shape";

export function serializeElement(
  tagName: string,
  attributes: Record<string, string | number>,
  content = "",
): string {
  const attributeList = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<${tagName} ${attributeList.join(" ")}>${content}</${tagName}>`;
}

function serializeGradient(gradient: Gradient, id: string): string {
  const { type, start, end, colors } = gradient;
  const stops = colors.map((color, index) =>
    serializeElement("stop", { offset: index / (colors.length - 1), "stop-color": color }),
  );
  const coordinates: Record<string, number> =
    type === "linear"
      ? { x1: start[0], y1: start[1], x2: end[0], y2: end[1] }
      : { cx: start[0], cy: start[1], r: getGradientRadius(gradient) };
  return serializeElement(
    `${type}Gradient`,
    { id, gradientUnits: "userSpaceOnUse", ...coordinates },
    stops.join(""),
  );
}

function serializeShape(shape: Shape, id: string): string {
  if ("shapes" in shape) {
    return serializeElement(
      "g",
      { transform: formatSvgTransform(shape.transform) },
      serializeShapes(shape.shapes, id),
    );
  }
  const { outline, fill = "none", stroke } = shape;
  const { type, ...geometry } = outline;
  const attributes = {
    ...geometry,
    stroke: stroke?.color ?? "none",
    "stroke-width": stroke?.width ?? 0,
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
  };
  if (typeof fill === "string") return serializeElement(type, { ...attributes, fill });
  return serializeGradient(fill, id) + serializeElement(type, { ...attributes, fill: `url(#${id})` });
}

export function serializeShapes(shapes: Shape[], idPrefix = "shape"): string {
  return shapes.map((shape, index) => serializeShape(shape, `${idPrefix}-${index}`)).join("");
}
