import { fillPath, fillRoundedPath, transformShapes, type Shape } from "./shape";

const SYMBOL_RADIUS = 10;
const STAR_PATH = "M0-9.5l2.9 6 6.5.9-4.7 4.6 1.1 6.5-5.8-3.1-5.8 3.1 1.1-6.5-4.7-4.6 6.5-.9z";
const SPARKLE_PATH = "M0-10C1-3 3-1 10 0 3 1 1 3 0 10-1 3-3 1-10 0-3-1-1-3 0-10z";
const HEART_PATH = "M0 9C-5 5-10 2-10-3-10-9-2-10 0-4 2-10 10-9 10-3 10 2 5 5 0 9z";

function positionSymbol(x: number, y: number, radius: number, symbol: Shape): Shape {
  return transformShapes({ x, y, scale: radius / SYMBOL_RADIUS }, [symbol]);
}

export function fillStar(x: number, y: number, radius: number, color: string): Shape {
  return positionSymbol(x, y, radius, fillRoundedPath(STAR_PATH, color, 0.9));
}

export function fillSparkle(x: number, y: number, radius: number, color: string): Shape {
  return positionSymbol(x, y, radius, fillPath(SPARKLE_PATH, color));
}

export function fillHeart(x: number, y: number, radius: number, color: string): Shape {
  return positionSymbol(x, y, radius, fillPath(HEART_PATH, color));
}
