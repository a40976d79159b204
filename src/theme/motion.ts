import { cubicBezier, useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

const ENTRANCE_DURATION_MS = 360;
const ENTRANCE_EASING = cubicBezier(0.2, 0.9, 0.3, 1);

// Each animation ends on the view's own style, so a view whose animation never runs is visible.
const KEYFRAMES = {
  fade: { from: { opacity: 0 } },
  rise: { from: { opacity: 0, transform: [{ translateY: 16 }] } },
  drop: { from: { opacity: 0, transform: [{ translateY: -16 }] } },
  slide: { from: { transform: [{ translateY: 480 }] } },
};

/** A style for an `Animated.View` that plays on mount, or undefined under reduced motion. */
export function useEntranceStyle(
  name: keyof typeof KEYFRAMES,
  delayMs = 0,
): CSSAnimationProperties | undefined {
  if (useReducedMotion()) return undefined;
  return {
    animationName: KEYFRAMES[name],
    animationDuration: ENTRANCE_DURATION_MS,
    animationDelay: delayMs,
    animationTimingFunction: ENTRANCE_EASING,
    animationFillMode: "backwards",
  };
}
