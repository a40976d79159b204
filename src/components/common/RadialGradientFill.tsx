import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";

interface RadialGradientFillProps {
  color: string;
  opacity?: number;
  /** The centre and radii, in percent of the parent's width and height. */
  ellipse: { cx: number; cy: number; rx: number; ry: number };
}

/** An ellipse behind its siblings that fades from `color` to transparent. */
export function RadialGradientFill({ color, opacity = 1, ellipse }: RadialGradientFillProps): ReactElement {
  // Hidden screens stay mounted, so a shared id could resolve to a gradient that is not rendered.
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.layer}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse {...ellipse} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
  // An SVG is rasterized at its layout size, about 10 MB for a screen. The extra 0.5% covers pixel rounding.
  canvas: { width: "25.5%", height: "25.5%", transform: [{ scale: 4 }] },
});
