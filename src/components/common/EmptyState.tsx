import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/layout";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";

interface EmptyStateProps {
  artwork: ReactNode;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ artwork, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.artwork}>
        {artwork}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm, padding: SPACING.lg },
  artwork: { alignItems: "center", marginBottom: SPACING.sm },
  action: { alignSelf: "center", maxWidth: "100%", marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
