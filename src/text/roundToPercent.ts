/** Rounds `ratio` to a whole percentage, but never up to 100%. */
export function roundToPercent(ratio: number): number {
  return ratio >= 1 ? 1 : Math.min(Math.round(ratio * 100), 99) / 100;
}
