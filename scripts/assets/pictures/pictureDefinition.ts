import type { Shape } from "../../../src/components/artwork/geometry/shape";
import { serializeShapes } from "../serializeSvg";

export const VIEW_BOX_SIZE = 100;

const PIXELS_PER_POINT = 3;

export interface PictureDefinition {
  /** The path in the output directory, without an extension. */
  name: string;
  sizePixels: number;
  /** From 0 to 1, which is lossless. */
  quality: number;
  /** The content of an `svg` element whose view box is `VIEW_BOX_SIZE` square. */
  markup: string;
}

/** `maxSize` is the largest size at which a phone shows the picture, in points. */
export function definePicture(name: string, maxSize: number, shapes: Shape[]): PictureDefinition {
  return { name, sizePixels: maxSize * PIXELS_PER_POINT, quality: 0.95, markup: serializeShapes(shapes) };
}
