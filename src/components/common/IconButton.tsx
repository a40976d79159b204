import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../../theme/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** `round` for headers, `tonal` for a tinted square, `plain` for a bare icon that ends a row or field. */
  variant?: "round" | "tonal" | "plain";
  /** The colour of the tonal and plain variants. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "round",
  tone = "neutral",
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors, tones, shadows } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === "round" && [styles.round, { backgroundColor: colors.raised, boxShadow: shadows.card }],
        variant === "tonal" && { backgroundColor: tones[tone].background },
        variant === "plain" && styles.plain,
      ]}
    >
      <Icon name={icon} size={22} color={variant === "round" ? "text" : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
  },
  round: { width: 48, height: 48, borderRadius: RADII.pill },
  // Aligns the icon, rather than its touch target, with the end of the row.
  plain: { marginRight: -SPACING.md },
});
