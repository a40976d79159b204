import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../theme/layout";
import { AppText } from "../common/AppText";

export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" color="muted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
