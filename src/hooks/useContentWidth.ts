import { MAX_COLUMN_WIDTH, SPACING } from "../theme/layout";
import { useWindowSize } from "./useWindowSize";

/** The width between a screen's gutters. Measuring it would take a further render. */
export function useContentWidth(): number {
  return Math.min(useWindowSize().width, MAX_COLUMN_WIDTH) - 2 * SPACING.gutter;
}
