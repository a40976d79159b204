import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Touchable } from "../common/Touchable";

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TRANSITION_DURATION_MS = 160;

interface ToggleProps {
  accessibilityLabel: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  /** Static content before the switch, inside the same touch target. */
  children?: ReactNode;
}

export function Toggle({
  accessibilityLabel,
  value,
  onChange,
  isDisabled,
  children,
}: ToggleProps): ReactElement {
  const { colors, gradients } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {children ? <View style={styles.content}>{children}</View> : null}
      <View style={[styles.track, { backgroundColor: value ? gradients.brand[1] : colors.placeholder }]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.onGradient, transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] },
            { transitionProperty: "transform", transitionDuration },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  content: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
