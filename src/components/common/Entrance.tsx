import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { useEntranceStyle } from "../../theme/motion";

const STAGGER_MS = 50;
const MAX_STAGGERED_INDEX = 6;

interface EntranceProps {
  children: ReactNode;
  /** The position in the stagger order. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

export function Entrance({ children, index = 0, style }: EntranceProps): ReactElement {
  const entranceStyle = useEntranceStyle("rise", Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_MS);
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
