import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ForegroundColor } from "../../theme/colors";
import { CONTROL_HEIGHT, SPACING } from "../../theme/layout";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Surface, type SurfaceProps } from "./Surface";

interface ListRowProps extends Pick<SurfaceProps, "onPress" | "accessibilityLabel"> {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  leading?: ReactNode;
  /** Static content inside the pressable area, such as an amount. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Buttons, rendered outside the pressable area. */
  actions?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron,
  actions,
  ...surfaceProps
}: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Surface style={styles.content} {...surfaceProps}>
        {leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {hasChevron && <Icon name="chevron-forward" size={18} color="placeholder" />}
      </Surface>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  trailing: { alignItems: "flex-end", maxWidth: "42%" },
});
