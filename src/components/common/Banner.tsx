import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  text: string;
  action?: ButtonAction;
  onDismiss?(): void;
}

export function Banner({ tone, icon, text, action, onDismiss }: BannerProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }]}>
      <View style={styles.content}>
        <Icon name={icon} color={tone} />
        <View style={styles.message}>
          <AppText variant="label" color={tone}>
            {text}
          </AppText>
          {action && (
            <Button
              {...action}
              variant="text"
              tone={tone}
              size="small"
              style={[styles.action, { backgroundColor: colors.card }]}
            />
          )}
        </View>
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          accessibilityLabel="Dismiss"
          variant="plain"
          tone={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  content: { flex: 1, flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.md },
  message: { flex: 1, gap: SPACING.sm },
  action: { alignSelf: "flex-start", maxWidth: "100%" },
});
