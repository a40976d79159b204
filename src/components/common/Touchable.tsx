import type { ReactElement } from "react";
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE } from "../../theme/layout";
import { GuardedPressable } from "./GuardedPressable";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum touch size, and pressed and disabled feedback. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const isDimmed = disabled && !pressableProps["aria-busy"];
  return (
    <GuardedPressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDimmed && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  dimmed: { opacity: 0.5 },
});
