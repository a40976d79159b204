import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { SPACING } from "../../theme/layout";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

interface FieldErrorProps {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  isCentered?: boolean;
}

export function FieldError({ message, isCentered }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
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
  row: { flexDirection: "row", gap: 6, paddingHorizontal: SPACING.xs },
  centered: { justifyContent: "center" },
  message: { flexShrink: 1 },
});
