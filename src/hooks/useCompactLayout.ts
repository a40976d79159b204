import { useWindowSize } from "./useWindowSize";

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 760;
/** The part of a typical screen's height that grows with the font scale. */
const TEXT_HEIGHT = 280;
const MIN_LARGE_FONT_SCALE = 1.5;

interface CompactLayout {
  /** A row has little width for text, because the window is narrow or the font scale is large. */
  isNarrow: boolean;
  /** A screen has little height for artwork, because the window is short or the font scale is large. */
  isShort: boolean;
  hasLargeText: boolean;
}

export function useCompactLayout(): CompactLayout {
  const { width, height, fontScale } = useWindowSize();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height - TEXT_HEIGHT * (fontScale - 1) < MIN_REGULAR_HEIGHT,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
