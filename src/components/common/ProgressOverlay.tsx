import { Overlay } from "@gluestack-ui/overlay";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { ProgressBar } from "./ProgressBar";

interface ProgressOverlayProps {
  label: string;
  /** Adds a bar. The spinner stays, because it also moves while the JavaScript thread is blocked. */
  ratio?: number;
}

/**
 * Blocks touches and Android Back while mounted. It is not a native modal, because on iOS
 * unmounting one would dismiss a share sheet or picker opened meanwhile.
 */
export function ProgressOverlay({ label, ratio }: ProgressOverlayProps): ReactElement {
  const { colors, tones } = useTheme();
  useAnnouncement(label);
  return (
    <Overlay isOpen>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <Card style={styles.card}>
          <ActivityIndicator aria-hidden size="large" color={tones.violet.foreground} />
          <AppText variant="subheading" align="center">
            {label}
          </AppText>
          {ratio !== undefined && <ProgressBar ratio={ratio} accessibilityLabel="Progress" />}
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center" },
  card: { width: 260, gap: SPACING.lg, padding: SPACING.xl },
});
