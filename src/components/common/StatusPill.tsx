import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface StatusPillProps {
  label: string;
  tone: Tone | "onGradient";
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = tone === "onGradient" ? colors.insetOnGradient : tones[tone].background;
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content width in a column without overriding the alignment of a row.
  container: { flexDirection: "row", flexShrink: 1, maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
  label: { flexShrink: 1 },
});
