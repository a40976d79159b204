import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { useTheme } from "../../theme/useTheme";
import { createRayPath } from "../artwork/geometry/rays";
import { RadialGradientFill } from "../common/RadialGradientFill";

const RADIUS = 500;
const RAY_PATH = createRayPath(18, RADIUS);

/** A glow and rays centred on a square parent, which they overflow. */
export function RayBackdrop(): ReactElement {
  const { colors, gradients } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <RadialGradientFill color={gradients.brand[1]} ellipse={{ cx: 50, cy: 50, rx: 42, ry: 42 }} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`${-RADIUS} ${-RADIUS} ${RADIUS * 2} ${RADIUS * 2}`}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.onGradient} stopOpacity={0.14} />
              <Stop offset={1} stopColor={colors.onGradient} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAY_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android rasterizes an SVG at its layout size, so a transform needs less memory than a larger view.
  backdrop: { position: "absolute", inset: 0, pointerEvents: "none", transform: [{ scale: 2.1 }] },
});
