import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  cubicBezier,
  useReducedMotion,
  type CSSAnimationProperties,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import badgeUnlock from "../../../assets/animations/badge-unlock.json";
import type { BadgeKey } from "../../domain/badge";
import { useAdapters } from "../../hooks/useAdapters";
import { COLUMN_STYLE, SPACING } from "../../theme/layout";
import { BadgeMedal } from "../artwork/BadgeMedal";
import { YELLOW } from "../artwork/geometry/palette";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { CelebrationLayout } from "./CelebrationLayout";
import { useDismissal } from "./useDismissal";

const MEDAL_SIZE_RATIO = 0.52;

const MEDAL_ENTRANCE: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ scale: 0.2 }, { rotate: "-30deg" }] },
    to: { transform: [{ scale: 1 }, { rotate: "0deg" }] },
  },
  animationDuration: 600,
  animationTimingFunction: cubicBezier(0.3, 1.7, 0.5, 1),
};

interface BadgeOverlayProps {
  badgeKey: BadgeKey;
  name: string;
  description: string;
  /** Called once per mount, so each celebration needs its own `key`. */
  onDismiss(): void;
}

export function BadgeOverlay({ badgeKey, name, description, onDismiss }: BadgeOverlayProps): ReactElement {
  const { haptics, LottiePlayer } = useAdapters();
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const dismissOverlay = useDismissal(onDismiss);

  useEffect(() => {
    haptics.playPattern("success");
  }, [haptics]);

  return (
    <CelebrationLayout
      announcement={`New badge: ${name}. ${description}`}
      renderArtwork={(size) => (
        <View testID="badge-animation" style={styles.artwork}>
          {isAnimated && <LottiePlayer source={badgeUnlock} size={size} onFinish={() => undefined} />}
          <Animated.View style={[styles.medal, isAnimated && MEDAL_ENTRANCE]}>
            <BadgeMedal badgeKey={badgeKey} isUnlocked size={size * MEDAL_SIZE_RATIO} />
          </Animated.View>
        </View>
      )}
      action={
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gutter }]}>
          <Button label="Continue" onPress={dismissOverlay} />
        </View>
      }
    >
      <AppText variant="subheading" align="center" style={styles.overline}>
        New badge!
      </AppText>
      <AppText role="heading" variant="largeTitle" color="onGradient" align="center">
        {name}
      </AppText>
      <AppText color="onGradient" align="center">
        {description}
      </AppText>
    </CelebrationLayout>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1 },
  medal: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  overline: { color: YELLOW },
  footer: { ...COLUMN_STYLE, paddingHorizontal: SPACING.gutter },
});
