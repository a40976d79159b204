import type { Point } from "../../../src/components/artwork/geometry/shape";

/** Lottie's Bézier path: the closed flag, vertices, and in and out tangents relative to each vertex. */
interface Contour {
  c: boolean;
  v: Point[];
  i: Point[];
  o: Point[];
}

const ARGUMENT_COUNTS: Record<string, number> = { M: 2, L: 2, H: 1, V: 1, C: 6, Z: 0 };

export function subtractPoints(point: Point, origin: Point): Point {
  return [point[0] - origin[0], point[1] - origin[1]];
}

function appendVertex(contour: Contour, vertex: Point, inControlPoint = vertex): void {
  contour.v.push(vertex);
  contour.i.push(subtractPoints(inControlPoint, vertex));
  contour.o.push([0, 0]);
}

/** Returns the absolute end point of the segment. */
function appendSegment(contour: Contour, command: string, values: number[], start: Point): Point {
  const type = command.toUpperCase();
  const [originX, originY] = command === type ? [0, 0] : start;
  const [firstValue = 0] = values;
  function getPoint(index: number): Point {
    const [x = 0, y = 0] = values.slice(index);
    return [originX + x, originY + y];
  }

  let end = getPoint(values.length - 2);
  if (type === "H") end = [originX + firstValue, start[1]];
  if (type === "V") end = [start[0], originY + firstValue];
  if (type === "C") contour.o[contour.o.length - 1] = subtractPoints(getPoint(0), start);
  appendVertex(contour, end, type === "C" ? getPoint(2) : end);
  return end;
}

/** Converts SVG path data with the commands M, L, H, V, C and Z, absolute or relative. */
export function parsePath(pathData: string): Contour[] {
  let currentPoint: Point = [0, 0];
  return pathData.split(/(?=m)/i).map((subpath) => {
    const contour: Contour = { c: false, v: [], i: [], o: [] };
    for (const segment of subpath.split(/(?=[a-z])/i)) {
      const command = segment.charAt(0);
      const argumentCount = ARGUMENT_COUNTS[command.toUpperCase()];
      if (argumentCount === undefined) {
        throw new Error(`Unsupported command ${command} in pathData ${pathData}`);
      }
      const values = segment.match(/-?\d*\.?\d+/g)?.map(Number) ?? [];
      if (argumentCount === 0) {
        contour.c = true;
        currentPoint = contour.v[0] ?? currentPoint;
        break;
      }
      while (values.length > 0) {
        currentPoint = appendSegment(contour, command, values.splice(0, argumentCount), currentPoint);
      }
    }
    return contour;
  });
}
