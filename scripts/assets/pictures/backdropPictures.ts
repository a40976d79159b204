import { WHITE } from "../../../src/components/artwork/geometry/palette";
import { DARK_THEME, LIGHT_THEME, type Theme } from "../../../src/theme/colors";
import { createRayPath } from "../rays";
import { serializeElement } from "../serializeSvg";
import type { PictureDefinition } from "./pictureDefinition";

/** A gradient has no edges, so a small bitmap stretches over a whole screen. */
const GRADIENT_SIZE_PIXELS = 128;
const RAYS_SIZE_PIXELS = 1024;
const RAY_RADIUS = 500;

/** An element that fades from `color` at its centre to transparent. */
function serializeFade(tagName: string, attributes: Record<string, string | number>, color: string): string {
  const id = `fade-${color.slice(1)}`;
  const stops = [0, 1].map((offset) =>
    serializeElement("stop", { offset, "stop-color": color, "stop-opacity": 1 - offset }),
  );
  return (
    serializeElement("radialGradient", { id }, stops.join("")) +
    serializeElement(tagName, { ...attributes, fill: `url(#${id})` })
  );
}

function defineGradient(name: string, ...layers: string[]): PictureDefinition {
  return { name: `backdrops/${name}`, sizePixels: GRADIENT_SIZE_PIXELS, quality: 1, markup: layers.join("") };
}

function serializeBackground({ colors }: Theme): string {
  return serializeElement("rect", { width: "100%", height: "100%", fill: colors.background });
}

function defineScreenBackground(name: string, theme: Theme): PictureDefinition {
  return defineGradient(
    name,
    serializeBackground(theme),
    serializeFade("ellipse", { cx: 100, cy: 0, rx: 95, ry: 42 }, theme.colors.topTint),
    serializeFade("ellipse", { cx: 0, cy: 62, rx: 70, ry: 36 }, theme.colors.sideTint),
  );
}

const [DARK_BRAND_COLOR, LIGHT_BRAND_COLOR] = DARK_THEME.gradients.brand;
const RAYS = {
  d: createRayPath(18, RAY_RADIUS),
  transform: `translate(50 50) scale(${50 / RAY_RADIUS})`,
  opacity: 0.14,
};

export const BACKDROP_PICTURES: PictureDefinition[] = [
  defineScreenBackground("screen-light", LIGHT_THEME),
  defineScreenBackground("screen-dark", DARK_THEME),
  defineGradient(
    "card-glow",
    serializeFade("ellipse", { cx: 82, cy: 30, rx: 42, ry: 52, opacity: 0.18 }, WHITE),
  ),
  defineGradient(
    "celebration",
    serializeBackground(DARK_THEME),
    serializeFade("ellipse", { cx: 50, cy: 38, rx: 220, ry: 84 }, DARK_BRAND_COLOR),
  ),
  {
    name: "backdrops/rays",
    sizePixels: RAYS_SIZE_PIXELS,
    quality: 0.9,
    markup:
      serializeFade("circle", { cx: 50, cy: 50, r: 42 }, LIGHT_BRAND_COLOR) +
      serializeFade("path", RAYS, WHITE),
  },
];
