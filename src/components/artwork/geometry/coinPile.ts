import { GOLD, SHADOW } from "./palette";
import { fillEllipse, fillPath, strokeCircle, transformShapes, type Shape } from "./shape";
import { fillStar } from "./symbols";

const MAX_COIN_COUNT = 30;
const CENTER_CAPACITY = 13;
const LEFT_CAPACITY = 10;
const COIN_THICKNESS = 5.8;
const COIN_STROKE = { color: "#C97706", width: 0.9 };

const FLAT_COIN: Shape[] = [
  { ...fillPath("M-16 0v5.8c0 9 32 9 32 0V0z", GOLD), stroke: COIN_STROKE },
  { ...fillEllipse(0, 0, 16, 6.8, "#FFDF78"), stroke: COIN_STROKE },
];
const TOP_EMBLEM = transformShapes({ scaleY: 0.42 }, [
  strokeCircle(0, 0, 12, "#FFF8DC", 1.8),
  fillStar(0, 0, 8, "#D98407"),
]);
const EMPTY_OUTLINE = transformShapes({ x: 50, y: 88, scaleY: 0.42 }, [
  strokeCircle(0, 0, 16, "#BDA6FFB3", 2.5),
]);

/** No stack shrinks as `coinCount` grows, so a larger count always looks larger. */
export function getStackCounts(coinCount: number): { left: number; center: number; right: number } {
  const totalCount = Math.min(Math.max(Math.floor(coinCount), 0), MAX_COIN_COUNT);
  const center = Math.ceil((totalCount * CENTER_CAPACITY) / MAX_COIN_COUNT);
  const left = Math.ceil(((totalCount - center) * LEFT_CAPACITY) / (MAX_COIN_COUNT - CENTER_CAPACITY));
  return { left, center, right: totalCount - center - left };
}

function createStack(x: number, baseY: number, coinCount: number): Shape[] {
  if (coinCount === 0) return [];
  const coins = Array.from({ length: coinCount }, (_, index) =>
    transformShapes(
      { x: x + Math.sin(index * 2.2 + x) * 0.8, y: baseY - (index + 1) * COIN_THICKNESS },
      index === coinCount - 1 ? [...FLAT_COIN, TOP_EMBLEM] : FLAT_COIN,
    ),
  );
  return [fillEllipse(x, baseY + 1.5, 19, 7.5, SHADOW), ...coins];
}

export function createCoinPile(coinCount: number): Shape[] {
  const { left, center, right } = getStackCounts(coinCount);
  if (center === 0) return [EMPTY_OUTLINE];
  return [...createStack(20, 83, left), ...createStack(80, 83, right), ...createStack(50, 90, center)];
}
