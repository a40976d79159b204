import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import deductionSmash from "../../../assets/animations/deduction-smash.json";
import depositSmash from "../../../assets/animations/deposit-smash.json";
import { useAdapters } from "../../hooks/useAdapters";
import { Piggy } from "../artwork/Piggy";
import { FRAME_RATE, SMASH_FRAMES } from "./smashTimeline";

const FRAME_DURATION_MS = 1000 / FRAME_RATE;
const STILL_IMAGE_RATIO = 0.75;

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

interface SmashAnimationProps {
  isDeposit: boolean;
  size: number;
  onFinish(): void;
}

/** The animation and its haptics, or a still image under reduced motion. */
export function SmashAnimation({ isDeposit, size, onFinish }: SmashAnimationProps): ReactElement {
  const { LottiePlayer } = useAdapters();
  const isStill = useReducedMotion();
  useSmashHaptics(isStill);
  return (
    <View testID="smash-animation" style={styles.artwork}>
      {isStill ? (
        <Piggy size={size * STILL_IMAGE_RATIO} mood={isDeposit ? "joyful" : "happy"} hasCoin={isDeposit} />
      ) : (
        <LottiePlayer source={isDeposit ? depositSmash : deductionSmash} size={size} onFinish={onFinish} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
});
