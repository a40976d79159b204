import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { useAdapters } from "../../hooks/useAdapters";
import { Piggy } from "../artwork/Piggy";
import { StatusPill } from "../common/StatusPill";
import { Touchable } from "../common/Touchable";

const REACTION_DURATION_MS = 700;

const JUMP_ANIMATION: CSSAnimationProperties = {
  animationDuration: REACTION_DURATION_MS,
  animationName: {
    "15%": { transform: [{ translateY: 6 }, { rotate: "0deg" }, { scaleY: 0.9 }] },
    "45%": { transform: [{ translateY: -14 }, { rotate: "-8deg" }, { scaleY: 1.05 }] },
    "75%": { transform: [{ translateY: 2 }, { rotate: "5deg" }, { scaleY: 0.96 }] },
  },
};

/** Plays `JUMP_ANIMATION` when pressed. */
export function InteractivePiggy({ size }: { size: number }): ReactElement {
  const { haptics } = useAdapters();
  const isMotionReduced = useReducedMotion();
  const [isReacting, setIsReacting] = useState(false);

  useEffect(() => {
    if (!isReacting) return;
    const timeoutId = setTimeout(() => setIsReacting(false), REACTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isReacting]);

  function startReaction(): void {
    haptics.playPattern("impact");
    setIsReacting(true);
  }

  return (
    <Touchable aria-label="Tickle the piggy" onPress={startReaction}>
      <Animated.View style={isReacting && !isMotionReduced && JUMP_ANIMATION}>
        <Piggy size={size} mood={isReacting ? "joyful" : "happy"} hasCoin />
      </Animated.View>
      {isReacting && (
        <View style={styles.speech}>
          <StatusPill label="Oink!" tone="pink" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  speech: { position: "absolute", top: 0, left: 0 },
});
