import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/layout";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const BACK_BUTTONS = {
  back: { icon: "chevron-back", accessibilityLabel: "Back" },
  close: { icon: "close", accessibilityLabel: "Close" },
} as const;

interface StackHeaderProps {
  title?: string;
  onBack(): void;
  backVariant?: keyof typeof BACK_BUTTONS;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  onBack,
  backVariant = "back",
  trailing,
}: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton {...BACK_BUTTONS[backVariant]} onPress={onBack} />
      </View>
      {title ? (
        <AppText role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACING.sm },
  side: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minWidth: 48, minHeight: 48 },
  title: { flex: 1 },
});
