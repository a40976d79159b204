import type { Point, Shape } from "../../../src/components/artwork/geometry/shape";
import { FRAME_RATE } from "../../../src/components/celebration/smashTimeline";
import { encodeShapes } from "./encodeShapes";
import { encodeMotion, type Motion } from "./properties";

export const CANVAS_SIZE = 360;

const FRACTION_DIGITS = 3;
const LAYER_TYPES = { precomposition: 0, null: 3, shape: 4 };
const SPRITE_SIZE = 48;
const SPRITE_CENTER: Point = [SPRITE_SIZE / 2, SPRITE_SIZE / 2];

/** A precomposition, stored once. Its shapes are centred on the origin and clipped to `SPRITE_SIZE`. */
export interface Sprite {
  id: string;
  shapes: Shape[];
}

export interface Layer extends Motion {
  /** A layer without content only transforms its children. */
  content?: Shape[] | Sprite;
  parent?: Layer;
  startFrame?: number;
  /** Exclusive. */
  endFrame?: number;
}

export interface Animation {
  frameCount: number;
  /** In painting order. */
  layers: Layer[];
}

function encodeContent({ content, ...motion }: Layer): object {
  if (content === undefined) return { ty: LAYER_TYPES.null, ks: encodeMotion(motion) };
  if (Array.isArray(content)) {
    return { ty: LAYER_TYPES.shape, ks: encodeMotion(motion), shapes: encodeShapes(content) };
  }
  return {
    ty: LAYER_TYPES.precomposition,
    ks: encodeMotion({ ...motion, anchor: SPRITE_CENTER }),
    refId: content.id,
    w: SPRITE_SIZE,
    h: SPRITE_SIZE,
  };
}

function encodeLayers(layers: Layer[], frameCount: number): object[] {
  const encodedLayers = layers.map((layer, index) => ({
    ...encodeContent(layer),
    ind: index + 1,
    parent: layer.parent && layers.indexOf(layer.parent) + 1,
    // lottie-ios rejects a layer without ip, op and st.
    ip: layer.startFrame ?? 0,
    // A player can stop exactly on frameCount, where a layer with that op is already hidden.
    op: layer.endFrame ?? frameCount + 1,
    st: 0,
  }));
  return encodedLayers.reverse();
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === "number" ? Number(value.toFixed(FRACTION_DIGITS)) : value;
}

export function serializeAnimation({ frameCount, layers }: Animation): string {
  const sprites = new Set(layers.flatMap(({ content }) => (content && "id" in content ? [content] : [])));
  const assets = [...sprites].map(({ id, shapes }) => ({
    id,
    layers: encodeLayers([{ content: shapes, position: SPRITE_CENTER }], frameCount),
  }));
  const header = {
    v: "5.7.0",
    fr: FRAME_RATE,
    ip: 0,
    op: frameCount,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    ddd: 0,
  };
  return JSON.stringify({ ...header, assets, layers: encodeLayers(layers, frameCount) }, roundNumber);
}
