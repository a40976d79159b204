import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useContentWidth } from "../../hooks/useContentWidth";
import type { ToastTone } from "../../hooks/useToast";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

export interface Toast {
  id: number;
  message: string;
  tone: ToastTone;
}

const ICON_BY_TONE: Record<ToastTone, IconName> = {
  mint: "checkmark-circle",
  error: "alert-circle",
};

export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { tones, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const anchorStyle = { width: useContentWidth(), height: insets.top };
  // gluestack wraps each toast in React Native's SafeAreaView, which applies insets on iOS only.
  const top = SPACING.xs + (Platform.OS === "ios" ? 0 : insets.top);
  return (
    <View style={anchorStyle}>
      <View style={[styles.overhang, { top }]}>
        <View
          accessible
          role="status"
          style={[
            styles.card,
            {
              backgroundColor: tones[toast.tone].background,
              borderColor: tones[toast.tone].foreground,
              boxShadow: shadows.floating,
            },
          ]}
        >
          <IconTile icon={ICON_BY_TONE[toast.tone]} tone={toast.tone} size={36} />
          <AppText variant="label" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of flow, so that gluestack's containers do not grow over the header and take its touches.
  overhang: { position: "absolute", left: 0, right: 0 },
  card: {
    minHeight: 56,
    borderWidth: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.gutter,
    borderRadius: RADII.control,
  },
  message: { flexShrink: 1 },
});
