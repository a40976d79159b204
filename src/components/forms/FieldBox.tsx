import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CONTROL_HEIGHT, RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "../common/Icon";
import { Surface, type SurfaceProps } from "../common/Surface";

interface FieldBoxProps extends Omit<SurfaceProps, "style"> {
  icon?: IconName;
  isFocused?: boolean;
  hasError?: boolean;
}

/** The outlined row that holds the value of a field. */
export function FieldBox({
  icon,
  isFocused,
  hasError,
  children,
  ...surfaceProps
}: FieldBoxProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Surface
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: colors.inset },
        isFocused && { borderColor: tones.violet.foreground },
        hasError && { borderColor: tones.error.foreground },
      ]}
      {...surfaceProps}
    >
      {icon && <Icon name={icon} color={isFocused ? "violet" : "muted"} />}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
});
