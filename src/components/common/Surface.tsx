import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Touchable } from "./Touchable";

export interface SurfaceProps {
  children: ReactNode;
  /** Makes the whole surface one button, so `children` must then contain no control. */
  onPress?(): void;
  /** The name of that button. Its text is read when this is absent. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Surface({ children, onPress, accessibilityLabel, style }: SurfaceProps): ReactElement {
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={style}>
      {children}
    </Touchable>
  );
}
