import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 760;

interface CompactLayout {
  /** A row has little room for text, because the window is narrow or the font scale is large. */
  isNarrow: boolean;
  isShort: boolean;
}

export function useCompactLayout(): CompactLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
