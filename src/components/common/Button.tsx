import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { getForegroundColor, type Tone } from "../../theme/colors";
import { CONTROL_HEIGHT, RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "./AppText";
import { GradientFill } from "./GradientFill";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ButtonAction {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  icon?: IconName;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: "primary" | "tonal" | "danger" | "text";
  /** The colour of the tonal and text variants. */
  tone?: Tone;
  size?: "regular" | "small";
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  variant = "primary",
  tone = "violet",
  size = "regular",
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const hasGradient = variant === "primary" || variant === "danger";
  const color = hasGradient ? "onGradient" : tone;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === "regular" && styles.regular,
        variant === "tonal" && { backgroundColor: theme.tones[tone].background },
        style,
      ]}
    >
      {hasGradient && <GradientFill gradient={theme.gradients[variant === "danger" ? "danger" : "brand"]} />}
      {isLoading && <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={size === "small" ? "smallButton" : "subheading"}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  regular: { minHeight: CONTROL_HEIGHT },
  label: { flexShrink: 1 },
});
