import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/layout";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { GuardedPressable } from "../common/GuardedPressable";
import { CelebrationLayout } from "./CelebrationLayout";
import { SmashAnimation } from "./SmashAnimation";
import { useDismissal } from "./useDismissal";

const LAST_FRAME_TIMEOUT_MS = 600;
/** Applies to the still image, and to a player that never calls `onFinish`. */
const FALLBACK_TIMEOUT_MS = 3500;
const HINT_AREA_HEIGHT = 88;

interface SmashOverlayProps {
  /** Positive for a deposit, negative for a deduction. */
  amountMinor: number;
  caption: string;
  /** Called once per mount, so each celebration needs its own `key`. */
  onDismiss(): void;
}

export function SmashOverlay({ amountMinor, caption, onDismiss }: SmashOverlayProps): ReactElement {
  const formattedAmount = useFormatter().formatSignedMoney(amountMinor);
  const insets = useSafeAreaInsets();
  const [isFinished, setIsFinished] = useState(false);
  const dismissOverlay = useDismissal(onDismiss, isFinished ? LAST_FRAME_TIMEOUT_MS : FALLBACK_TIMEOUT_MS);

  return (
    <CelebrationLayout
      announcement={`${formattedAmount}. ${caption}`}
      renderArtwork={(size) => (
        <SmashAnimation isDeposit={amountMinor >= 0} size={size} onFinish={() => setIsFinished(true)} />
      )}
      action={
        <GuardedPressable
          role="button"
          aria-label="Tap to continue"
          onPress={dismissOverlay}
          style={[styles.button, { paddingBottom: insets.bottom + SPACING.xxl }]}
        >
          <AppText variant="label" color="onGradient" align="center" style={styles.hint}>
            Tap to continue
          </AppText>
        </GuardedPressable>
      }
    >
      <AmountText variant="hero" color="onGradient" align="center">
        {formattedAmount}
      </AmountText>
      <AppText variant="bodyStrong" color="onGradient" align="center" style={styles.caption}>
        {caption}
      </AppText>
    </CelebrationLayout>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: HINT_AREA_HEIGHT, opacity: 0.9 },
  button: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  hint: { opacity: 0.75 },
});
