import pluralize from "pluralize";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";

interface PinDotsProps {
  filledCount: number;
  /** More dots appear when `filledCount` exceeds it. */
  minDotCount: number;
  hasError: boolean;
}

export function PinDots({ filledCount, minDotCount, hasError }: PinDotsProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground } = tones[hasError ? "error" : "violet"];
  const filledStyle = { backgroundColor: foreground, borderColor: foreground };
  const emptyStyle = { borderColor: hasError ? foreground : colors.placeholder };
  return (
    <View
      accessible
      role="img"
      aria-label={`${pluralize("digit", filledCount, true)} entered`}
      style={styles.row}
    >
      {Array.from({ length: Math.max(filledCount, minDotCount) }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount ? filledStyle : emptyStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: SPACING.lg, paddingVertical: SPACING.sm },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: RADII.pill },
});
