import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/layout";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    alignItems: "center",
    paddingTop: SPACING.sm,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, maxWidth: "100%" },
  // The touch target overhangs the row, so that headers are equally tall with and without an action.
  action: { marginVertical: -10, paddingHorizontal: 0 },
});
