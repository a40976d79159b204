import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";
import { getForegroundColor, type ForegroundColor } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(theme, color)} />;
});
