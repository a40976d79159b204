import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getColumnWidth, RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Lays the options out as a grid. */
  columnCount?: number;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  columnCount,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, shadows } = useTheme();
  const selectedStyle = { backgroundColor: colors.raised, boxShadow: shadows.card };
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, columnCount ? { width: getColumnWidth(columnCount) } : styles.growing]}
          >
            {/* Android loses the borderRadius of a collapsed view that later gains a background. */}
            <View collapsable={false} style={[styles.thumb, isSelected && selectedStyle]}>
              <AppText variant="captionStrong" color={isSelected ? "violet" : "muted"} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADII.control },
  growing: { flexGrow: 1 },
  segment: { maxWidth: "100%", padding: SPACING.xs },
  thumb: { flexGrow: 1, justifyContent: "center", padding: SPACING.xs, borderRadius: RADII.tile },
});
