import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ChildColor } from "../../domain/child";
import { roundToPercent } from "../../text/roundToPercent";
import type { Gradient } from "../../theme/colors";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { GradientFill } from "./GradientFill";

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** At least 0. The bar is full from 1. */
  ratio: number;
  accessibilityLabel: string;
  childColor?: ChildColor;
  isOnGradient?: boolean;
}

export function ProgressBar({
  ratio,
  accessibilityLabel,
  childColor = "violet",
  isOnGradient,
}: ProgressBarProps): ReactElement {
  const { colors, gradients, childColors } = useTheme();
  const percent = Math.round(roundToPercent(ratio) * 100);

  function getFillGradient(): Gradient {
    if (isOnGradient) return gradients.gold;
    if (ratio >= 1) return gradients.mint;
    return childColors[childColor].vividGradient;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: isOnGradient ? colors.raisedOnGradient : colors.inset }]}
    >
      {ratio > 0 && (
        <View style={[styles.fill, { width: `${percent}%` }]}>
          <GradientFill gradient={getFillGradient()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", height: BAR_HEIGHT, borderRadius: RADII.pill },
  fill: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.pill, overflow: "hidden" },
});
