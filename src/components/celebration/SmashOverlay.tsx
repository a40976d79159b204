import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import deductionSmash from "../../../assets/animations/deduction-smash.json";
import depositSmash from "../../../assets/animations/deposit-smash.json";
import { useAdapters } from "../../hooks/useAdapters";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/layout";
import { Piggy } from "../artwork/Piggy";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { GuardedPressable } from "../common/GuardedPressable";
import { CelebrationLayout } from "./CelebrationLayout";
import { FRAME_RATE, SMASH_FRAMES } from "./smashTimeline";
import { useDismissal } from "./useDismissal";

const FRAME_DURATION_MS = 1000 / FRAME_RATE;
const LAST_FRAME_TIMEOUT_MS = 600;
/** Applies to the still image, and to a player that never calls `onFinish`. */
const FALLBACK_TIMEOUT_MS = 3500;
const STILL_IMAGE_RATIO = 0.75;
const HINT_AREA_HEIGHT = 88;

function useSmashHaptics(isStill: boolean): void {
  const { haptics } = useAdapters();
  useEffect(() => {
    if (isStill) return haptics.playPattern("success");
    const timeoutIds = [
      setTimeout(() => haptics.playPattern("impact"), SMASH_FRAMES.impact * FRAME_DURATION_MS),
      setTimeout(() => haptics.playPattern("success"), SMASH_FRAMES.rejoin * FRAME_DURATION_MS),
    ];
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [haptics, isStill]);
}

interface SmashOverlayProps {
  /** Positive for a deposit, negative for a deduction. */
  amountMinor: number;
  caption: string;
  /** Called once per mount, so each celebration needs its own `key`. */
  onDismiss(): void;
}

export function SmashOverlay({ amountMinor, caption, onDismiss }: SmashOverlayProps): ReactElement {
  const { LottiePlayer } = useAdapters();
  const formattedAmount = useFormatter().formatSignedMoney(amountMinor);
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);
  const dismissOverlay = useDismissal(onDismiss, isFinished ? LAST_FRAME_TIMEOUT_MS : FALLBACK_TIMEOUT_MS);
  const isDeposit = amountMinor >= 0;
  useSmashHaptics(isStill);

  return (
    <CelebrationLayout
      announcement={`${formattedAmount}. ${caption}`}
      renderArtwork={(size) => (
        <View testID="smash-animation" style={styles.artwork}>
          {isStill ? (
            <Piggy
              size={size * STILL_IMAGE_RATIO}
              mood={isDeposit ? "joyful" : "happy"}
              hasCoin={isDeposit}
            />
          ) : (
            <LottiePlayer
              source={isDeposit ? depositSmash : deductionSmash}
              size={size}
              onFinish={() => setIsFinished(true)}
            />
          )}
        </View>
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
  artwork: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  caption: { marginBottom: HINT_AREA_HEIGHT, opacity: 0.9 },
  button: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  hint: { opacity: 0.75 },
});
