import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/useTheme";
import { RadialGradientFill } from "./RadialGradientFill";

const TOP_ELLIPSE = { cx: 100, cy: 0, rx: 95, ry: 42 };
const SIDE_ELLIPSE = { cx: 0, cy: 62, rx: 70, ry: 36 };

/** Fills its parent, behind the siblings that follow it. */
export const ScreenBackground = memo(function ScreenBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <RadialGradientFill color={colors.topTint} ellipse={TOP_ELLIPSE} />
      <RadialGradientFill color={colors.sideTint} ellipse={SIDE_ELLIPSE} />
    </View>
  );
});
