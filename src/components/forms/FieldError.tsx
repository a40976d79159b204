import { useContext, useEffect, useEffectEvent, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/layout";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { ActiveToastContext } from "../common/OverlayHost";

interface FieldErrorProps {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  isCentered?: boolean;
}

export function FieldError({ message, isCentered }: FieldErrorProps): ReactElement | null {
  const toast = useContext(ActiveToastContext);
  // An error that belongs to no field also appears as a toast, which announces itself.
  const announceError = useEffectEvent(() => {
    if (message && message !== toast?.message) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceError(), [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={[styles.row, isCentered && styles.centered]}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="label" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: SPACING.xs },
  centered: { justifyContent: "center" },
  message: { flexShrink: 1 },
});
