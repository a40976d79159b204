import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ChildColor } from "../../domain/child";
import { getGlowShadow, type Gradient } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { PictureFill, type PictureSource } from "../artwork/Picture";
import { GradientFill } from "./GradientFill";
import { Surface, type SurfaceProps } from "./Surface";

const GLOW: PictureSource = require("../../../assets/pictures/backdrops/card-glow.webp");

interface GradientCardProps extends SurfaceProps {
  /** The brand gradient when absent. */
  childColor?: ChildColor;
  /** Starts the gradient from near black, for the teen view. */
  isDark?: boolean;
}

export function GradientCard({
  childColor,
  isDark,
  children,
  style,
  ...surfaceProps
}: GradientCardProps): ReactElement {
  const { colors, childColors, gradients } = useTheme();
  const baseGradient = childColor ? childColors[childColor].gradient : gradients.brand;
  const gradient: Gradient = isDark ? [colors.darkCard, baseGradient[0]] : baseGradient;
  const fillStyle = { backgroundColor: gradient[0], boxShadow: getGlowShadow(gradient) };
  return (
    <Surface style={[styles.card, fillStyle, style]} {...surfaceProps}>
      <View style={styles.background}>
        <GradientFill gradient={gradient} />
        <PictureFill source={GLOW} />
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.gutter, borderRadius: RADII.card },
  background: { position: "absolute", inset: 0, borderRadius: RADII.card, overflow: "hidden" },
});
