import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Gradient } from "../../theme/colors";

const START_POINT = { x: 0, y: 0.3 };
const END_POINT = { x: 1, y: 0.7 };

/** Fills its parent, which clips it with `overflow: "hidden"`. */
export function GradientFill({ gradient }: { gradient: Gradient }): ReactElement {
  return (
    <LinearGradient colors={gradient} start={START_POINT} end={END_POINT} style={StyleSheet.absoluteFill} />
  );
}
