import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** The side of the square. The icon and the corner radius scale with it. */
  size?: number;
}

export function IconTile({ icon, tone = "violet", size = 44 }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const shapeStyle = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, shapeStyle, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
