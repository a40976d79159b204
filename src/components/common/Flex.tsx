import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../theme/layout";

const GAPS = { ...SPACING, none: 0 };

interface RowProps extends ViewProps {
  gap?: keyof typeof GAPS;
}

interface ColumnProps extends RowProps {
  /** Takes the free space of the parent. */
  isFilling?: boolean;
}

export function Row({ gap = "md", style, ...viewProps }: RowProps): ReactElement {
  return <View style={[styles.row, { gap: GAPS[gap] }, style]} {...viewProps} />;
}

/** A row whose ends are pushed apart, and which wraps when they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, styles.split, style]} {...viewProps} />;
}

export function Column({ gap = "md", isFilling, style, ...viewProps }: ColumnProps): ReactElement {
  return <View style={[{ gap: GAPS[gap], flex: isFilling ? 1 : undefined }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  split: { flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.sm, rowGap: SPACING.xs },
});
