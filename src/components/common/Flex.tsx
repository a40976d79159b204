import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { SPACING } from "../../theme/layout";

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING | "none";
  /** Takes the free space of the parent. */
  isFilling?: boolean;
}

function getFlexStyle(gap: keyof typeof SPACING | "none", isFilling: boolean | undefined): ViewStyle {
  return { gap: gap === "none" ? 0 : SPACING[gap], flex: isFilling ? 1 : undefined };
}

export function Row({ gap = "md", isFilling, style, ...viewProps }: FlexProps): ReactElement {
  return <View style={[styles.row, getFlexStyle(gap, isFilling), style]} {...viewProps} />;
}

/** A row whose ends are pushed apart, and which wraps when they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, styles.split, style]} {...viewProps} />;
}

export function Column({ gap = "md", isFilling, style, ...viewProps }: FlexProps): ReactElement {
  return <View style={[getFlexStyle(gap, isFilling), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  split: { flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.sm, rowGap: SPACING.xs },
});
