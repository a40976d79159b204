import { useId, useRef, type ReactElement } from "react";
import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "../../theme/doubleTap";

const DOUBLE_TAP_RADIUS = 20;

/** Shared by all controls, because the two taps of a double tap can land on different ones. */
const lastTouch = { controlId: "", x: 0, y: 0, timestamp: -Infinity };

/** Returns whether this touch is the second half of a double tap that began on another control. */
function recordTouch(controlId: string, { nativeEvent }: GestureResponderEvent): boolean {
  const touch = { controlId, x: nativeEvent.pageX, y: nativeEvent.pageY, timestamp: nativeEvent.timestamp };
  const isSecondTap =
    controlId !== lastTouch.controlId &&
    touch.timestamp - lastTouch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(touch.x - lastTouch.x, touch.y - lastTouch.y) < DOUBLE_TAP_RADIUS;
  if (!isSecondTap) Object.assign(lastTouch, touch);
  return isSecondTap;
}

/** Ignores the second tap of a double tap whose first tap brought this control under the finger. */
export function GuardedPressable({ onPress, ...pressableProps }: PressableProps): ReactElement {
  const controlId = useId();
  const isPressIgnored = useRef(false);

  function handlePressIn(event: GestureResponderEvent): void {
    isPressIgnored.current = recordTouch(controlId, event);
  }

  function handlePress(event: GestureResponderEvent): void {
    if (!isPressIgnored.current) onPress?.(event);
    isPressIgnored.current = false;
  }

  return <Pressable {...pressableProps} onPressIn={handlePressIn} onPress={handlePress} />;
}
