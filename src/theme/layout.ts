import type { ViewStyle } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const RADII = { tile: 14, control: 18, card: 24, sheet: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 54;
export const MAX_COLUMN_WIDTH = 560;

/** The tab bar covers this much of a screen, so that content shows behind its rounded corners. */
export const TAB_BAR_OVERLAP = RADII.card;

export const COLUMN_STYLE = {
  width: "100%",
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: "center",
} satisfies ViewStyle;

/** The `contentContainerStyle` of a list that fills a non-scrolling `Screen`. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.gutter,
  paddingTop: SPACING.xs,
  // Clears the tab bar's overlap, the home indicator or Android's navigation buttons.
  paddingBottom: 60,
} satisfies ViewStyle;

/** Rounded down, so that `columnCount` columns always fit in one line. */
export function getColumnWidth(columnCount: number): `${number}%` {
  return `${Math.floor(1000 / columnCount) / 10}%`;
}
