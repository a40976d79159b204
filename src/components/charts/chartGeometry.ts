import type { BalancePoint } from "../../domain/transaction";

export const CHART_HEIGHT = 124;

/** Keeps the markers inside the view box. */
const CHART_PADDING = 8;
/** The projection's share of the width, so that a distant goal does not compress the history. */
const PROJECTION_WIDTH_RATIO = 0.28;

export interface ChartPoint extends BalancePoint {
  x: number;
  y: number;
}

export interface ChartGeometry {
  history: ChartPoint[];
  /** Starts with the last point of `history`. */
  projection: ChartPoint[];
}

function toChartPoints(points: BalancePoint[], startX: number, endX: number, maxMinor: number): ChartPoint[] {
  const timestamps = points.map((point) => Date.parse(point.date));
  const startTimestamp = Math.min(...timestamps);
  const duration = Math.max(...timestamps) - startTimestamp || 1;
  return points.map((point) => ({
    ...point,
    x: startX + ((Date.parse(point.date) - startTimestamp) / duration) * (endX - startX),
    y: CHART_PADDING + (1 - Math.max(point.balanceMinor, 0) / maxMinor) * (CHART_HEIGHT - 2 * CHART_PADDING),
  }));
}

export function computeChartGeometry(
  history: BalancePoint[],
  projection: BalancePoint[],
  width: number,
): ChartGeometry {
  const maxMinor = Math.max(1, ...[...history, ...projection].map((point) => point.balanceMinor));
  const endX = width - CHART_PADDING;
  const todayX = projection.length > 0 ? endX * (1 - PROJECTION_WIDTH_RATIO) : endX;
  return {
    history: toChartPoints(history, 0, todayX, maxMinor),
    projection: toChartPoints([...history.slice(-1), ...projection], todayX, endX, maxMinor),
  };
}

/** A balance holds its value until the next transaction, so the line moves in steps. */
export function buildStepPath(points: ChartPoint[]): string {
  return points.map(({ x, y }, index) => (index === 0 ? `M${x} ${y}` : `H${x}V${y}`)).join("");
}

export function findNearestPoint(points: ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
