import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import type { Tone } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";

export interface ChipContent {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  /** The colour when selected. */
  tone?: Tone;
}

interface ChipProps {
  content: ChipContent;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function Chip({ content, role, isSelected, onPress, style }: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const { label, icon, leading, tone = "violet" } = content;
  const color = isSelected ? tone : "muted";
  const fillStyle = isSelected
    ? { backgroundColor: tones[tone].background, borderColor: tones[tone].foreground }
    : { backgroundColor: colors.card, borderColor: colors.inset };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, fillStyle, style]}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
    padding: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.tile,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
