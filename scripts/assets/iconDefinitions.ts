import { DARK_VIOLET, VIOLET, WHITE } from "../../src/components/artwork/geometry/palette";
import {
  createPiggy,
  PIGGY_BODY,
  PIGGY_COIN,
  PIGGY_PARTS,
  PIGGY_PUPILS,
  PIGGY_SMILE,
} from "../../src/components/artwork/geometry/piggy";
import {
  createLinearGradient,
  fillRect,
  transformShapes,
  type Shape,
} from "../../src/components/artwork/geometry/shape";
import { serializeElement, serializeShapes } from "./serializeSvg";

export const ICON_VIEW_BOX_SIZE = 240;

const BLACK = "#000000";
const PIGGY_CENTER = { x: 124, y: 112 };
/** Fits the piggy in the adaptive icon's safe zone, a circle of 66/108 of its width. */
const SAFE_ZONE_SCALE = 0.6;

const BACKGROUND = fillRect(
  0,
  0,
  ICON_VIEW_BOX_SIZE,
  ICON_VIEW_BOX_SIZE,
  0,
  createLinearGradient([0, 0], [ICON_VIEW_BOX_SIZE, ICON_VIEW_BOX_SIZE], [DARK_VIOLET, VIOLET]),
);

function recolorShapes(shapes: Shape[], color: string): Shape[] {
  return shapes.map((shape) =>
    "shapes" in shape
      ? { ...shape, shapes: recolorShapes(shape.shapes, color) }
      : { ...shape, fill: shape.fill && color, stroke: shape.stroke && { ...shape.stroke, color } },
  );
}

function centerPiggy(shapes: Shape[], scale: number): Shape {
  const center = ICON_VIEW_BOX_SIZE / 2;
  return transformShapes(
    { x: center - PIGGY_CENTER.x * scale, y: center - PIGGY_CENTER.y * scale, scale },
    shapes,
  );
}

function createColorPiggy(scale: number): Shape {
  return centerPiggy([...createPiggy("happy"), PIGGY_COIN], scale);
}

/** Android reads only the alpha channel of these icons, so a mask cuts the face out of the body. */
function serializeSilhouette(scale: number): string {
  const maskShapes = [
    ...recolorShapes([...PIGGY_BODY, transformShapes({ y: -4 }, [PIGGY_COIN])], WHITE),
    ...recolorShapes([...PIGGY_PARTS.slot, ...PIGGY_PARTS.snout, ...PIGGY_PUPILS, PIGGY_SMILE], BLACK),
    ...recolorShapes(PIGGY_PARTS.nostrils, WHITE),
  ];
  const mask = serializeElement(
    "mask",
    { id: "silhouette" },
    serializeShapes([centerPiggy(maskShapes, scale)]),
  );
  return (
    mask + serializeElement("rect", { width: "100%", height: "100%", fill: WHITE, mask: "url(#silhouette)" })
  );
}

export const ICONS = [
  { fileName: "icon.png", size: 1024, markup: serializeShapes([BACKGROUND, createColorPiggy(0.9)]) },
  { fileName: "adaptive-icon.png", size: 1024, markup: serializeShapes([createColorPiggy(SAFE_ZONE_SCALE)]) },
  { fileName: "adaptive-icon-monochrome.png", size: 1024, markup: serializeSilhouette(SAFE_ZONE_SCALE) },
  { fileName: "splash-icon.png", size: 1024, markup: serializeShapes([createColorPiggy(0.9)]) },
  { fileName: "notification-icon.png", size: 96, markup: serializeSilhouette(1.04) },
];
