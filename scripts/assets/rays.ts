import type { Point } from "../../src/components/artwork/geometry/shape";

/** `angle` is in degrees, clockwise from straight up. */
export function getPolarPoint([centerX, centerY]: Point, angle: number, radius: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [Math.round(centerX + Math.sin(radians) * radius), Math.round(centerY - Math.cos(radians) * radius)];
}

/** Wedges that radiate from the origin, each as wide as the gap beside it. */
export function createRayPath(rayCount: number, radius: number): string {
  const wedgeAngle = 180 / rayCount;
  return Array.from({ length: rayCount }, (_, index) => {
    const startPoint = getPolarPoint([0, 0], (index * 2 - 0.5) * wedgeAngle, radius);
    const endPoint = getPolarPoint([0, 0], (index * 2 + 0.5) * wedgeAngle, radius);
    return `M0 0L${startPoint.join(" ")} ${endPoint.join(" ")}z`;
  }).join("");
}
