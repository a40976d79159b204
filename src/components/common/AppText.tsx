import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { getForegroundColor, type ForegroundColor } from "../../theme/colors";
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TYPOGRAPHY[variant], { color: getForegroundColor(theme, color), textAlign: align }, style]}
      {...textProps}
    />
  );
}
