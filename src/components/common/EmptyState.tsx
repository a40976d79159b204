import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { SPACING } from "../../theme/layout";
import { EmptyArtwork, type EmptySubject } from "../artwork/EmptyArtwork";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";

interface EmptyStateProps {
  subject: EmptySubject;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  subject,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { isShort } = useCompactLayout();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.artwork}>
        <EmptyArtwork subject={subject} size={isShort ? 132 : 220} />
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
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm, padding: SPACING.lg },
  artwork: { alignItems: "center", marginBottom: SPACING.sm },
  action: { alignSelf: "center", maxWidth: "100%", marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
